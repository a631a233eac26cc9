import { readFileSync } from "node:fs";
import { join } from "node:path";

import { formatQuantity, measureAnnotation, type Plan } from "@kerf/planning";
import { unzipSync } from "fflate";

import type { StorageServices } from "../../apps/mobile/src/storage/database";

// The files stand for data that is already on phones. Never regenerate them: see docs/formats.md.
function readFixtureFile(name: string): Uint8Array {
  return Uint8Array.from(readFileSync(join(__dirname, "formatVersion1", name)));
}

/** What the app showed for each annotation when it wrote the files, by image name. */
export const VERSION_1_FIGURES = {
  TPLO: [
    "tpa, tpa 24.9°, plannedTpa 5.0°",
    "circularCut, radius 18.0 mm, rotation 19.9°, chord 6.2 mm",
    "tploGuide, d1 12.9 mm, d2 15.0 mm, d3 12.3 mm",
  ],
  CTWO: [
    "tpa, tpa 24.9°, plannedTpa 5.0°",
    "wedgeCut, wedgeAngle 24.4°, base 10.6 mm, rotation 24.4°, displacement 0.2 mm",
    "ctwoGuide, insertionToCut 26.7 mm, proximalCut 25.0 mm, distalCut 25.2 mm",
  ],
  Deformity: [
    "deformity, deformity 14.0°",
    "wedgeCut, wedgeAngle 14.0°, base 3.4 mm, rotation 14.0°, displacement 0.0 mm",
  ],
  Fracture: [
    "freeCut, rotation 0.0°, displacement 5.0 mm",
    "line, length 50.0 mm",
    "circle, radius 10.0 mm, diameter 20.0 mm",
    "angle, angle 90.0°, firstArm 10.0 mm, secondArm 10.0 mm",
    "lineAngle, angle 45.0°, supplement 135.0°",
    "freeDraw, length 22.3 mm",
    "implant, length 50.0 mm",
  ],
  Postop: ["tpa, tpa 5.7°"],
};

export function readVersion1Bundle(): Uint8Array {
  return readFixtureFile("bundle.zip");
}

export function readVersion1Keys(): Record<string, string> {
  return JSON.parse(new TextDecoder().decode(readFixtureFile("keys.json")));
}

/** Writes the keys and the document directory of a phone that has one project. */
export async function writeVersion1Data(services: StorageServices): Promise<void> {
  for (const [key, text] of Object.entries(readVersion1Keys())) {
    services.keyValueStore.setString(key, text);
  }
  for (const [path, bytes] of Object.entries(unzipSync(readFixtureFile("documents.zip")))) {
    await services.fileSystem.writeBytes(path, bytes);
  }
}

/** Returns the figures of `plans` in the form of `VERSION_1_FIGURES`. */
export function describeFigures(plans: Plan[]): Record<string, string[]> {
  return Object.fromEntries(plans.map((plan) => [plan.image.name, describeAnnotations(plan)]));
}

function describeAnnotations(plan: Plan): string[] {
  return plan.annotations.map((annotation) => {
    const figures = measureAnnotation(plan, annotation).map(
      (measurement) => `${measurement.name} ${formatQuantity(measurement)}`,
    );
    return [annotation.kind, ...figures].join(", ");
  });
}
