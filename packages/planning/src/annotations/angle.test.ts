import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";

it("measures an angle and both arms", () => {
  const editor = new EditorDriver().draw("angle", [100, 100], [100, 400], [500, 400]);
  expect(editor.getValues()).toEqual({ angle: "90.0°", firstArm: "30.0 mm", secondArm: "40.0 mm" });
});

describe("triangle", () => {
  it("measures its three angles", () => {
    const editor = new EditorDriver().draw("triangle", [100, 100], [100, 400], [500, 400]);
    expect(Object.values(editor.getValues())).toEqual(["53.1°", "90.0°", "36.9°"]);
  });

  it("shows angles that sum to exactly 180.0°", () => {
    const position = fc.tuple(fc.nat(1000), fc.nat(1000));
    fc.assert(
      fc.property(position, position, (second, third) => {
        const editor = new EditorDriver().draw("triangle", [0, 0], [2000, 0], [0, 2000]);
        const values = editor.dragHandle("1", second).dragHandle("2", third).getValues();
        const tenths = Object.values(values).map((text) => Number(text.replace(/\D/g, "")));
        expect(tenths[0] + tenths[1] + tenths[2]).toBe(1800);
      }),
      PROPERTY_TEST_PARAMETERS,
    );
  });
});

describe("two lines", () => {
  it("measures the acute angle and its supplement, whichever way they were drawn", () => {
    const editor = new EditorDriver().draw("lineAngle", [0, 0], [400, 0], [500, 500], [100, 200]);
    expect(editor.getValues()).toEqual({ angle: "36.9°", supplement: "143.1°" });
  });

  it("measures 0° between parallel lines", () => {
    const editor = new EditorDriver().draw("lineAngle", [0, 0], [400, 0], [0, 90], [400, 90]);
    expect(editor.getValues().angle).toBe("0.0°");
  });
});
