import type { Implant } from "@kerf/shared";

import { DEFAULT_BLADE_RADII_MM } from "../annotations/sawBlades";
import type { EditorEnvironment } from "../editor/editorState";
import { DEFAULT_IMAGE_ADJUSTMENTS, type PlanImage } from "../plan/imageSchema";
import { createEmptyPlan, type Plan } from "../plan/planSchema";

export const PROPERTY_TEST_PARAMETERS = { seed: 20270110, numRuns: 100 };

const TIMESTAMP = "2027-01-10T09:00:00.000Z";

function formatSequentialId(index: number): string {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, "0")}`;
}

/** A 1000 × 1000 px image at 0.1 mm per pixel. */
export function createTestPlan(overrides: Partial<PlanImage> = {}): Plan {
  return createEmptyPlan({
    id: formatSequentialId(1),
    projectId: formatSequentialId(2),
    name: "Mediolateral",
    phase: "preop",
    limbSide: "left",
    sourceUri: "source.jpg",
    processedUri: "processed.jpg",
    thumbnailUri: "thumbnail.jpg",
    sourceWidthPx: 1000,
    sourceHeightPx: 1000,
    widthPx: 1000,
    heightPx: 1000,
    mirrored: false,
    rotationDeg: 0,
    cropRect: { x: 0, y: 0, w: 1000, h: 1000 },
    ...DEFAULT_IMAGE_ADJUSTMENTS,
    mmPerPx: 0.1,
    calibrationLine: { x1: 0, y1: 0, x2: 250, y2: 0 },
    registrations: [],
    createdAt: TIMESTAMP,
    ...overrides,
  });
}

export function createTestEnvironment(
  overrides: Partial<EditorEnvironment> = {},
): EditorEnvironment {
  let idCount = 100;
  return {
    createId: () => formatSequentialId(idCount++),
    getTimestamp: () => TIMESTAMP,
    colors: { measurement: "#00FFFF", cut: "#FFCC00", implant: "#008080" },
    bladeRadiiMm: DEFAULT_BLADE_RADII_MM,
    isSawSnappingEnabled: false,
    defaultTargetTpaDeg: 5,
    minTuberosityWidthMm: 10,
    ...overrides,
  };
}

/** A 10 × 50 mm rectangle with one hole in its upper right quarter. */
export const TEST_PLATE: Implant = {
  id: "test-plate",
  type: "multiHole",
  series: "multiHole",
  size: "3.5",
  name: "Test plate",
  holes: 1,
  lengthMm: 50,
  widthMm: 10,
  thicknessMm: 3,
  outline: [
    { x: -5, y: -25 },
    { x: 5, y: -25 },
    { x: 5, y: 25 },
    { x: -5, y: 25 },
  ],
  holeCentres: [{ x: 2, y: -15 }],
  holeDiametersMm: [4],
  anchorHoleIndex: 0,
  isHanded: false,
  isScrew: false,
  screwLengthMm: null,
};
