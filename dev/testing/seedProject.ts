import { DEFAULT_IMAGE_ADJUSTMENTS, type Plan } from "@kerf/planning";
import { PNG } from "pngjs";

import type { StorageServices } from "../../apps/mobile/src/storage/database";
import { openStorage } from "../../apps/mobile/src/storage/openStorage";
import { createTemporaryPath } from "../../apps/mobile/src/storage/paths";
import type { Project, ProjectFields } from "../../apps/mobile/src/storage/projectSchema";
import type { NewImage, NewImageFiles } from "../../apps/mobile/src/storage/storageTypes";

export function buildProjectFields(overrides: Partial<ProjectFields> = {}): ProjectFields {
  return {
    title: "Left TPLO",
    patientName: "Bella",
    species: "dog",
    limbSide: "left",
    procedure: "TPLO",
    bodyWeightKg: null,
    notes: null,
    ...overrides,
  };
}

/** An uncalibrated preop image, 64 × 96 px unless `overrides` gives `widthPx` and `heightPx`. */
export function buildNewImage(projectId: string, overrides: Partial<NewImage> = {}): NewImage {
  const { widthPx = 64, heightPx = 96 } = overrides;
  return {
    projectId,
    name: "Lateral",
    phase: "preop",
    limbSide: "left",
    sourceWidthPx: widthPx,
    sourceHeightPx: heightPx,
    widthPx,
    heightPx,
    mirrored: false,
    rotationDeg: 0,
    cropRect: { x: 0, y: 0, w: widthPx, h: heightPx },
    ...DEFAULT_IMAGE_ADJUSTMENTS,
    mmPerPx: null,
    calibrationLine: null,
    ...overrides,
  };
}

/** Returns a PNG that is black in its top row and white in its bottom row. */
function encodeGradientPng(width: number, height: number): Uint8Array {
  const png = new PNG({ width, height });
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const luminance = Math.round((255 * rowIndex) / Math.max(height - 1, 1));
    const pixel = Uint8Array.of(luminance, luminance, luminance, 255);
    png.data.fill(pixel, rowIndex * width * 4, (rowIndex + 1) * width * 4);
  }
  return Uint8Array.from(PNG.sync.write(png, { filterType: 0 }));
}

/** Writes the three temporary files that `addImage` takes. */
export async function writeImageFiles(
  { fileSystem }: StorageServices,
  { widthPx, heightPx }: NewImage,
): Promise<NewImageFiles> {
  const bytes = encodeGradientPng(widthPx, heightPx);
  const files = {
    sourcePath: createTemporaryPath("png"),
    processedPath: createTemporaryPath("png"),
    thumbnailPath: createTemporaryPath("png"),
  };
  for (const path of Object.values(files)) await fileSystem.writeBytes(path, bytes);
  return files;
}

// Each helper below opens its own storage, so call it before the app is rendered.

export async function seedProject(
  services: StorageServices,
  overrides: Partial<ProjectFields> = {},
): Promise<Project> {
  return (await openStorage(services)).createProject(buildProjectFields(overrides));
}

export async function seedImage(
  services: StorageServices,
  projectId: string,
  overrides: Partial<NewImage> = {},
): Promise<Plan> {
  const storage = await openStorage(services);
  const image = buildNewImage(projectId, overrides);
  const files = await writeImageFiles(services, image);
  const plan = await storage.addImage(image, files);
  for (const path of Object.values(files)) await services.fileSystem.deleteFile(path);
  return plan;
}
