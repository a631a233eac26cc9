import { describe, expect, it } from "vitest";

import { listImplants } from "../plan/implantList";
import { planSchema } from "../plan/planSchema";
import { EditorDriver } from "../testing/editorDriver";
import { TEST_PLATE } from "../testing/fixtures";
import {
  findAdjacentLength,
  findAdjacentSize,
  listHoleScrews,
  replaceImplant,
} from "./implantEdits";

function createScrew(size, lengthMm) {
  const noHoles = { holes: null, holeCentres: [], holeDiametersMm: [] };
  return {
    ...TEST_PLATE,
    ...noHoles,
    id: `${size}-${lengthMm}`,
    series: "screw",
    size,
    lengthMm,
    screwLengthMm: lengthMm,
    isScrew: true,
  };
}

const LONG_PLATE = { ...TEST_PLATE, id: "long", lengthMm: 70, holeCentres: [{ x: 2, y: -25 }] };
const SMALL_PLATE = { ...TEST_PLATE, id: "small", size: "2.4" };
const SCREWS = [
  createScrew("3.5", 20),
  createScrew("3.5", 50),
  createScrew("2.7", 20),
  createScrew("2.4", 40),
];
const CATALOGUE = [LONG_PLATE, TEST_PLATE, SMALL_PLATE, ...SCREWS];

function placeImplant(implant, editor = new EditorDriver()) {
  return editor.dispatch({ type: "placeImplant", implant, centre: { x: 500, y: 500 } });
}

function placePlateWithScrew(lengthMm) {
  return placeImplant(TEST_PLATE).dispatch({
    type: "editSelection",
    createEdit: (placed) => ({ annotation: { ...placed, screws: [{ size: "3.5", lengthMm }] } }),
  });
}

function replaceWith(editor, implant) {
  const createEdit = (placed, context) => replaceImplant(placed, implant, CATALOGUE, context);
  return editor.dispatch({ type: "editSelection", createEdit }).selected;
}

describe("stepping", () => {
  it("finds the next length in the series", () => {
    expect(findAdjacentLength(CATALOGUE, TEST_PLATE, 1)).toBe(LONG_PLATE);
  });

  it("finds nothing past the end of the series", () => {
    expect(findAdjacentLength(CATALOGUE, TEST_PLATE, -1)).toBeUndefined();
  });

  it("passes over a size that the series lacks", () => {
    expect(findAdjacentSize(CATALOGUE, TEST_PLATE, -1)).toBe(SMALL_PLATE);
  });

  it("keeps a plate's anchor hole where it is", () => {
    expect(replaceWith(placeImplant(TEST_PLATE), LONG_PLATE).transform).toEqual({
      dx: 500,
      dy: 600,
      rotDeg: 0,
    });
  });

  it("keeps a screw in the anchor hole when a hole is added before it", () => {
    const holeCentres = [
      { x: 2, y: -25 },
      { x: 2, y: -15 },
    ];
    const plate = { ...LONG_PLATE, holeCentres, holeDiametersMm: [4, 4], anchorHoleIndex: 1 };
    expect(replaceWith(placePlateWithScrew(20), plate).screws).toEqual([
      null,
      { size: "3.5", lengthMm: 20 },
    ]);
  });

  it("keeps a screw's head where it is", () => {
    expect(replaceWith(placeImplant(SCREWS[0]), SCREWS[1]).transform.dx).toBe(650);
  });

  it("gives a filled hole the nearest screw of the new size", () => {
    expect(replaceWith(placePlateWithScrew(50), SMALL_PLATE).screws).toEqual([
      { size: "2.4", lengthMm: 40 },
    ]);
  });
});

describe("holes", () => {
  it("offers smaller screws for a narrower hole", () => {
    const plate = { ...TEST_PLATE, holeDiametersMm: [5, 4] };
    expect(listHoleScrews(CATALOGUE, plate, 1)).toEqual([{ size: "2.7", lengthMm: 20 }]);
  });

  it("selects a hole on a tap", () => {
    expect(placeImplant(TEST_PLATE).tap([520, 350]).state.selection.holeIndex).toBe(0);
  });

  it("drags the plate from a hole", () => {
    expect(placeImplant(TEST_PLATE).drag([520, 350], [550, 350]).selected.transform.dx).toBe(530);
  });
});

describe("implant list", () => {
  it("counts a duplicate with its screws", () => {
    const { plan } = placePlateWithScrew(20).dispatch({ type: "duplicateImplant" });
    expect(listImplants(plan)).toMatchObject([
      { kind: "plate", quantity: 2 },
      { kind: "screw", lengthMm: 20, quantity: 2 },
    ]);
  });

  it("counts a screw in side view with the same screw in a hole", () => {
    const { plan } = placeImplant(SCREWS[0], placePlateWithScrew(20));
    expect(listImplants(plan)[1]).toEqual({
      kind: "screw",
      size: "3.5",
      lengthMm: 20,
      quantity: 2,
    });
  });
});

it("keeps a saved plan unchanged when its catalogue entry changes", () => {
  const catalogueEntry = structuredClone(TEST_PLATE);
  const savedText = JSON.stringify(placeImplant(catalogueEntry).plan);
  Object.assign(catalogueEntry, { lengthMm: 99, outline: [] });
  expect(planSchema.parse(JSON.parse(savedText)).annotations[0].implant).toEqual(TEST_PLATE);
});

it("has no next length for an implant that has left the catalogue", () => {
  expect(findAdjacentLength(SCREWS, TEST_PLATE, 1)).toBeUndefined();
});
