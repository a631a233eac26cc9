import { describe, expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";
import { createTestPlan } from "../testing/fixtures";
import {
  assessCalibration,
  calibratePlan,
  getCalibration,
  hasImplausibleScale,
} from "./calibration";

const IMAGE_SIZE = { widthPx: 1000, heightPx: 2000 };

function createCalibration(lineLengthPx, lengthMm) {
  return { start: { x: 0, y: 0 }, end: { x: 0, y: lineLengthPx }, lengthMm };
}

describe("assessCalibration", () => {
  it.each([
    ["mmPerPx", 0.125],
    ["onePixelErrorPercent", 0.5],
    ["imageHeightCm", 25],
    ["isPlausible", true],
  ])("derives %s from 25 mm over 200 px", (name, expectedValue) => {
    expect(assessCalibration(createCalibration(200, 25), IMAGE_SIZE)[name]).toBe(expectedValue);
  });

  it.each([2, 100])("finds %d mm over 200 px implausible for a radiograph", (lengthMm) => {
    expect(assessCalibration(createCalibration(200, lengthMm), IMAGE_SIZE).isPlausible).toBe(false);
  });

  it("rejects a line under 20 px", () => {
    expect(() => assessCalibration(createCalibration(19, 25), IMAGE_SIZE)).toThrow(
      "lineLengthPx must be at least 20, received 19",
    );
  });

  it.each([0.9, 501])("rejects a length of %d mm", (lengthMm) => {
    expect(() => assessCalibration(createCalibration(200, lengthMm), IMAGE_SIZE)).toThrow(
      `lengthMm must be between 1 and 500, received ${lengthMm}`,
    );
  });
});

describe("calibratePlan", () => {
  function recalibrate(editor) {
    const plan = calibratePlan(editor.plan, createCalibration(200, 25));
    return editor.dispatch({ type: "replacePlan", plan });
  }

  it("changes the length of an existing line", () => {
    const editor = new EditorDriver().draw("line", [100, 100], [500, 100]);
    expect(recalibrate(editor).getValues()).toEqual({ length: "50.0 mm" });
  });

  it("keeps the blade of a snapped cut", () => {
    const editor = new EditorDriver(createTestPlan(), {
      bladeRadiiMm: [24],
      isSawSnappingEnabled: true,
    });
    editor.draw("circularCut", [500, 500], [500, 700]);
    expect(recalibrate(editor).getValues().radius).toBe("24.0 mm");
  });

  it("keeps an unsnapped cut on the same pixels", () => {
    const editor = new EditorDriver().draw("circularCut", [500, 500], [500, 700]);
    expect(recalibrate(editor).getValues().radius).toBe("25.0 mm");
  });

  it("keeps the typed length for the next calibration", () => {
    const plan = calibratePlan(createTestPlan(), createCalibration(183.3, 25.4));
    expect(getCalibration(plan.image).lengthMm).toBe(25.4);
  });
});

it("finds the scale of a 90 cm image implausible", () => {
  expect(hasImplausibleScale(createTestPlan({ mmPerPx: 0.9 }).image)).toBe(true);
});

it("accepts a 3 cm crop of a 10 cm image", () => {
  const cropRect = { x: 0, y: 0, w: 300, h: 300 };
  expect(hasImplausibleScale(createTestPlan({ cropRect, widthPx: 300, heightPx: 300 }).image)).toBe(
    false,
  );
});
