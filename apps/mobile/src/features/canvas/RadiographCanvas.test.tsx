import { type DisplayItem, IDENTITY_MATRIX } from "@kerf/planning";
import { Skia } from "@shopify/react-native-skia";
import { fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { type ComponentProps, Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import {
  fireCanvasTouch,
  flushCanvasFrames,
  layoutCanvas,
} from "../../../../../dev/testing/canvasTouch";
import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import "../../i18n";
import { ServicesContext } from "../../services/ServicesContext";
import { RadiographCanvas } from "./RadiographCanvas";
import { useViewport } from "./useViewport";

type CanvasProps = Partial<ComponentProps<typeof RadiographCanvas>>;

const pngBytes = Skia.Surface.Make(4, 4)!.makeImageSnapshot().encodeToBytes();
const layers = [{ id: "image", matrix: IDENTITY_MATRIX, includePolygons: [], excludePolygons: [] }];
const lineItem: DisplayItem = {
  id: "line",
  shapes: [
    {
      primitives: [
        {
          kind: "polyline",
          points: [
            { x: 0, y: 0 },
            { x: 400, y: 400 },
          ],
          isClosed: false,
        },
      ],
      color: "cyan",
      strokeWidthPt: 1.5,
      isDashed: false,
      fillOpacity: 0,
    },
  ],
  labels: [{ text: "56.6 mm", color: "cyan", anchor: { x: 200, y: 200 }, directionDeg: 0 }],
};
const FITTED_VIEWPORT = { scale: 0.5, offsetX: 16, offsetY: 66 };

/** An 800 × 1000 px image in a 432 × 632 pt canvas, which fits at `FITTED_VIEWPORT`. */
async function renderCanvas(initialProps: CanvasProps = {}) {
  const services = createFakeServices();
  await services.fileSystem.writeBytes("image.png", pngBytes);
  const viewport = renderHook(useViewport).result.current;
  const onRender = jest.fn();
  const createElement = (props: CanvasProps) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Profiler id="canvas" onRender={onRender}>
          <RadiographCanvas
            viewport={viewport}
            imagePath="image.png"
            imageSize={{ width: 800, height: 1000 }}
            layers={layers}
            items={[lineItem]}
            handles={[{ id: "end", role: "rotation", point: { x: 400, y: 400 }, color: "cyan" }]}
            mmPerPx={0.1}
            {...initialProps}
            {...props}
          />
        </Profiler>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(createElement({}));
  await layoutCanvas(432, 632);

  async function updateProps(props: CanvasProps) {
    screen.rerender(createElement(props));
    await flushCanvasFrames();
  }
  return { services, viewport, onRender, updateProps };
}

function createPointerHandler(result: "edit" | "pan") {
  const onPointerEvent = jest.fn().mockReturnValue(result);
  const getEventTypes = () => onPointerEvent.mock.calls.map(([event]) => event.type);
  return { onPointerEvent, getEventTypes };
}

async function dragFinger() {
  await fireCanvasTouch("down", { x: 116, y: 166 });
  await fireCanvasTouch("move", { x: 146, y: 206 });
  await fireCanvasTouch("up", { x: 146, y: 206 });
}

async function tapCanvas() {
  await fireCanvasTouch("down", { x: 116, y: 166 });
  await fireCanvasTouch("move", { x: 118, y: 166 });
  await fireCanvasTouch("up", { x: 118, y: 166 });
}

/** Doubles the zoom about (216, 316), the centre of the canvas, and leaves both fingers down. */
async function startPinch() {
  await fireCanvasTouch("down", { x: 166, y: 316 });
  await fireCanvasTouch("down", { x: 166, y: 316 }, { x: 266, y: 316 });
  await fireCanvasTouch("move", { x: 116, y: 316 }, { x: 316, y: 316 });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("fitting", () => {
  it("fits the image once the canvas is measured", async () => {
    const { viewport } = await renderCanvas();
    expect(viewport.sharedViewport.get()).toEqual(FITTED_VIEWPORT);
  });

  it("waits for the bottom inset and fits above it", async () => {
    const { viewport, updateProps } = await renderCanvas({ bottomInset: null });
    await updateProps({ bottomInset: 350 });
    expect(viewport.getScale()).toBe(0.25);
  });

  it("leaves the viewport unchanged until it is measured", async () => {
    const { viewport } = await renderCanvas({ bottomInset: null });
    expect(viewport.sharedViewport.get()).toEqual({ scale: 1, offsetX: 0, offsetY: 0 });
  });

  it("draws its first frame fitted when the image is decoded before it is measured", async () => {
    const { updateProps } = await renderCanvas({ bottomInset: null });
    await updateProps({ bottomInset: 0 });
    // `d` is the value at mount. Later values bypass React.
    expect(screen.getByTestId("radiograph-frame").props.d).toMatch(/^M16 66L416 66/);
  });

  it("does not move the image when the bottom inset changes", async () => {
    const { viewport, updateProps } = await renderCanvas();
    await updateProps({ bottomInset: 350 });
    expect(viewport.sharedViewport.get()).toEqual(FITTED_VIEWPORT);
  });

  it("reports the centre of the area above the bottom inset", async () => {
    const { viewport, updateProps } = await renderCanvas();
    await updateProps({ bottomInset: 200 });
    expect(viewport.getVisibleCentre()).toEqual({ x: 400, y: 300 });
  });

  it("fits again when the image size changes", async () => {
    const { viewport, updateProps } = await renderCanvas();
    await updateProps({ imageSize: { width: 1000, height: 800 } });
    expect(viewport.getScale()).toBe(0.4);
  });

  it("fits on a double tap", async () => {
    const { viewport } = await renderCanvas({ canDoubleTapFit: true });
    await dragFinger();
    await tapCanvas();
    await tapCanvas();
    expect(viewport.sharedViewport.get()).toEqual(FITTED_VIEWPORT);
  });
});

describe("one finger", () => {
  it("sends an edit in image pixels from touch down", async () => {
    const { onPointerEvent } = createPointerHandler("edit");
    await renderCanvas({ onPointerEvent });
    await dragFinger();
    expect(onPointerEvent.mock.calls.flat()).toEqual([
      { type: "down", point: { x: 200, y: 200 }, scale: 0.5 },
      { type: "move", point: { x: 260, y: 280 }, scale: 0.5 },
      { type: "up", point: { x: 260, y: 280 }, scale: 0.5 },
    ]);
  });

  it("does not move the image during an edit", async () => {
    const { viewport } = await renderCanvas({ onPointerEvent: () => "edit" });
    await dragFinger();
    expect(viewport.sharedViewport.get()).toEqual(FITTED_VIEWPORT);
  });

  it("edits again after a pan", async () => {
    const { onPointerEvent, getEventTypes } = createPointerHandler("edit");
    await renderCanvas({ onPointerEvent: onPointerEvent.mockReturnValueOnce("pan") });
    await dragFinger();
    await dragFinger();
    expect(getEventTypes()).toEqual(["down", "cancel", "down", "move", "up"]);
  });

  it("ends a pan that was only a tap with up", async () => {
    const { onPointerEvent, getEventTypes } = createPointerHandler("pan");
    await renderCanvas({ onPointerEvent });
    await tapCanvas();
    expect(getEventTypes()).toEqual(["down", "up"]);
  });

  it("cancels an edit when the system takes the touch", async () => {
    const { onPointerEvent, getEventTypes } = createPointerHandler("edit");
    await renderCanvas({ onPointerEvent });
    await fireCanvasTouch("down", { x: 116, y: 166 });
    await fireCanvasTouch("cancel", { x: 116, y: 166 });
    expect(getEventTypes()).toEqual(["down", "cancel"]);
  });

  it("pans without a React render", async () => {
    const { viewport, onRender } = await renderCanvas({ onPointerEvent: () => "pan" });
    onRender.mockClear();
    await dragFinger();
    expect(viewport.sharedViewport.get()).toEqual({ scale: 0.5, offsetX: 46, offsetY: 106 });
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe("two fingers", () => {
  it("cancel the first finger's edit", async () => {
    const { onPointerEvent, getEventTypes } = createPointerHandler("edit");
    await renderCanvas({ onPointerEvent });
    await startPinch();
    expect(getEventTypes()).toEqual(["down", "cancel"]);
  });

  it("zoom without a React render", async () => {
    const { viewport, onRender } = await renderCanvas({ onPointerEvent: () => "edit" });
    onRender.mockClear();
    await startPinch();
    expect(viewport.sharedViewport.get()).toEqual({ scale: 1, offsetX: -184, offsetY: -184 });
    expect(onRender).not.toHaveBeenCalled();
  });

  it("leave a remaining finger that neither edits nor pans", async () => {
    const { onPointerEvent, getEventTypes } = createPointerHandler("pan");
    const { viewport } = await renderCanvas({ onPointerEvent });
    await startPinch();
    await fireCanvasTouch("up", { x: 116, y: 316 }, { x: 316, y: 316 });
    await fireCanvasTouch("move", { x: 50, y: 50 });
    await fireCanvasTouch("up", { x: 50, y: 50 });
    expect(getEventTypes()).toEqual(["down", "cancel"]);
    expect(viewport.sharedViewport.get()).toEqual({ scale: 1, offsetX: -184, offsetY: -184 });
  });
});

describe("scale bar", () => {
  const queryLength = (lengthMm: number) =>
    screen.queryByTestId(`scale-bar-${lengthMm}`, { includeHiddenElements: true });

  it("changes its length with the zoom", async () => {
    await renderCanvas();
    await startPinch();
    expect(queryLength(10)).toHaveAnimatedStyle({ opacity: 0 });
    expect(queryLength(5)).toHaveAnimatedStyle({ opacity: 1 });
  });

  it("is absent from an image without a scale", async () => {
    await renderCanvas({ mmPerPx: null });
    expect(queryLength(10)).toBeNull();
  });
});

describe("loading", () => {
  it("reports a file that is not an image", async () => {
    const { services, updateProps } = await renderCanvas();
    await services.fileSystem.writeText("notes.png", "not an image");
    await updateProps({ imagePath: "notes.png" });
    expect(screen.getByText("Cannot open image")).toBeOnTheScreen();
  });

  it("shows the plan when a retry succeeds", async () => {
    const { services } = await renderCanvas({ imagePath: "missing.png" });
    await services.fileSystem.writeBytes("missing.png", pngBytes);
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    await flushCanvasFrames();
    expect(screen.getByText("56.6 mm")).toBeOnTheScreen();
  });
});
