import {
  computeCrossProduct,
  computeDotProduct,
  convertRadiansToDegrees,
  type Point,
  subtractPoints,
} from "@kerf/planning";
import { describe, expect, it } from "vitest";
import type { TibialLandmarks } from "./anatomy/bones";
import { FRACTURED_TIBIA } from "./fracturedTibia";
import { POSTOP_TIBIA } from "./postopTibia";
import { PREOP_TIBIA } from "./preopTibia";
import type { LuminanceImage } from "./rendering/detector";

const preopImage = PREOP_TIBIA.render();

function getLuminance({ luminance, widthPx }: LuminanceImage, { x, y }: Point) {
  return luminance[Math.floor(y) * widthPx + Math.floor(x)]!;
}

function computeTibialPlateauAngleDeg(landmarks: TibialLandmarks) {
  const axis = subtractPoints(landmarks.intercondylarEminence, landmarks.talusCentre);
  const plateau = subtractPoints(landmarks.cranialPlateau, landmarks.caudalPlateau);
  return convertRadiansToDegrees(
    Math.atan2(computeDotProduct(plateau, axis), Math.abs(computeCrossProduct(plateau, axis))),
  );
}

/** Integrates the marker's coverage over a square around it and returns the equivalent diameter. */
function measureMarkerDiameterPx(image: LuminanceImage, centre: Point) {
  const airLuminance = 8;
  const markerLuminance = getLuminance(image, centre);
  let areaPx = 0;
  for (let y = centre.y - 105; y < centre.y + 105; y++) {
    for (let x = centre.x - 105; x < centre.x + 105; x++) {
      areaPx += (getLuminance(image, { x, y }) - airLuminance) / (markerLuminance - airLuminance);
    }
  }
  return 2 * Math.sqrt(areaPx / Math.PI);
}

describe("synthetic radiographs", { timeout: 60_000 }, () => {
  it("draws the 25 mm ball 200 px wide", () => {
    expect(measureMarkerDiameterPx(preopImage, PREOP_TIBIA.marker.centre)).toBeCloseTo(200, 1);
  });

  it("has a tibial plateau angle of 26° before surgery", () => {
    expect(computeTibialPlateauAngleDeg(PREOP_TIBIA.landmarks)).toBeCloseTo(26, 1);
  });

  it("has a tibial plateau angle of 5° after TPLO", () => {
    expect(computeTibialPlateauAngleDeg(POSTOP_TIBIA.landmarks)).toBeCloseTo(5, 1);
  });

  it("moves the plateau's pixels with its landmarks after TPLO", () => {
    const { x, y } = POSTOP_TIBIA.landmarks.caudalPlateau;
    const insideRotatedPlateau = { x: x - 8, y: y + 2 };

    expect(getLuminance(preopImage, insideRotatedPlateau)).toBeLessThan(130);
    expect(getLuminance(POSTOP_TIBIA.render(), insideRotatedPlateau)).toBeGreaterThan(160);
  });

  it("moves the talus's pixels with its landmark after the fracture", () => {
    const { talusCentre } = FRACTURED_TIBIA.landmarks;

    expect(getLuminance(preopImage, talusCentre)).toBeLessThan(100);
    expect(getLuminance(FRACTURED_TIBIA.render(), talusCentre)).toBeGreaterThan(160);
  });

  it("renders the same pixels on every call", () => {
    expect(Buffer.compare(PREOP_TIBIA.render().luminance, preopImage.luminance)).toBe(0);
  });
});
