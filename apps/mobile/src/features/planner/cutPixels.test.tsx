import { buildPixelLayers, updateWedge } from "@kerf/planning";
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import {
  drawOffscreen,
  makeOffscreenSurface,
} from "@shopify/react-native-skia/lib/module/headless";

import { EditorDriver } from "../../../../../packages/planning/src/testing/editorDriver";
import { createTestPlan } from "../../../../../packages/planning/src/testing/fixtures";
import { RadiographLayers } from "../canvas/RadiographLayers";

const SIDE_PX = 250;
const IMAGE_INFO = {
  width: SIDE_PX,
  height: SIDE_PX,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/** Each pixel holds its own position: red is x and green is y. */
const SOURCE_PIXELS = Uint8Array.from(
  Array.from({ length: SIDE_PX ** 2 }, (_, index) => [
    index % SIDE_PX,
    Math.floor(index / SIDE_PX),
    0,
    255,
  ]).flat(),
);

/** Returns a function from a planned pixel to the source pixel drawn there, or null for a gap. */
async function drawLayers({ plan }, layerIndices) {
  const image = Skia.Image.MakeImage(IMAGE_INFO, Skia.Data.fromBytes(SOURCE_PIXELS), SIDE_PX * 4);
  const layers = buildPixelLayers(plan).filter((_, index) => layerIndices?.includes(index) ?? true);
  const snapshot = await drawOffscreen(
    makeOffscreenSurface(SIDE_PX, SIDE_PX),
    <RadiographLayers image={image} layers={layers} adjustments={plan.image} />,
  );
  const pixels = snapshot.readPixels(0, 0, IMAGE_INFO);
  return (x, y) => {
    const offset = (y * SIDE_PX + x) * 4;
    return pixels[offset + 3] === 0 ? null : [pixels[offset], pixels[offset + 1]];
  };
}

function createEditor() {
  return new EditorDriver(createTestPlan({ widthPx: SIDE_PX, heightPx: SIDE_PX }));
}

function cutRectangle(editor, left, top, right, bottom) {
  editor.draw("freeCut", [left, top], [right, top], [right, bottom], [left, bottom]);
  return editor.dispatch({ type: "finishOutline", scale: 1 });
}

function moveCut(editor, annotationIndex, x, y) {
  return editor
    .selectAnnotation(annotationIndex)
    .dispatch({ type: "nudgeSelection", offset: { x, y } });
}

/** Closes a 36.9° wedge about (200, 100), with a sloping proximal arm. */
function closeWedge(editor) {
  return editor.draw("wedgeCut", [200, 100], [120, 90], [130, 140]).dispatch({
    type: "editSelection",
    createEdit: (wedge, context) => updateWedge(wedge, { correction: "closing" }, context),
  });
}

// drawOffscreen awaits its own React root, which `act` would hold back until the await ended.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

it("closes a wedge with no gap and no overlap along the cut", async () => {
  const editor = closeWedge(createEditor());
  const readers = [await drawLayers(editor, [0]), await drawLayers(editor, [1])];
  const layerCounts = new Set();
  for (let x = 60; x < 200; x++) {
    for (let y = 60; y < 140; y++)
      layerCounts.add(readers.filter((read) => read(x, y) !== null).length);
  }
  expect(layerCounts).toEqual(new Set([1]));
});

describe.each([
  [
    "large one first",
    [
      [20, 20, 120, 120],
      [70, 40, 150, 100],
    ],
  ],
  [
    "small one first",
    [
      [70, 40, 150, 100],
      [20, 20, 120, 120],
    ],
  ],
])("overlapping free cuts, %s", (_order, rectangles) => {
  function cutAndSeparate() {
    const editor = createEditor();
    for (const rectangle of rectangles) cutRectangle(editor, ...rectangle);
    return moveCut(moveCut(editor, 0, 0, 120), 1, 100, 0);
  }

  it("both keep the shared bone", async () => {
    const read = await drawLayers(cutAndSeparate());
    expect([read(90, 190), read(190, 70)]).toEqual([
      [90, 70],
      [90, 70],
    ]);
  });

  it("leave none of it behind", async () => {
    expect((await drawLayers(cutAndSeparate()))(90, 70)).toBeNull();
  });
});

describe("a free cut inside a moved fragment", () => {
  function cutNested() {
    const editor = moveCut(cutRectangle(createEditor(), 20, 20, 120, 120), 0, 100, 0);
    return moveCut(cutRectangle(editor, 150, 50, 190, 90), 1, 0, 120);
  }

  it("carries the bone that was drawn under it", async () => {
    expect((await drawLayers(cutNested()))(170, 190)).toEqual([70, 70]);
  });

  it("takes that bone out of the fragment", async () => {
    expect((await drawLayers(cutNested(), [1]))(170, 70)).toBeNull();
  });
});

describe.each([
  ["before", (editor) => closeWedge(cutRectangle(editor, 150, 170, 200, 220)), 1, 2],
  // (123, 161) is where the closed wedge puts the bone from (175, 195).
  ["after", (editor) => cutRectangle(closeWedge(editor), 103, 141, 143, 181), 2, 1],
])("a distal free cut made %s the wedge", (_order, cutBoth, freeCutLayer, wedgeLayer) => {
  it("holds its bone in the corrected position", async () => {
    const read = await drawLayers(cutBoth(createEditor()), [freeCutLayer]);
    expect(read(123, 161)).toEqual([expect.closeTo(175, -0.5), expect.closeTo(195, -0.5)]);
  });

  it("shares none of it with the wedge's fragment", async () => {
    expect((await drawLayers(cutBoth(createEditor()), [wedgeLayer]))(123, 161)).toBeNull();
  });
});
