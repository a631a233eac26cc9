import { computeDraggedRect, startCropDrag } from "./cropDrag";

const BOUNDS = { widthPx: 1000, heightPx: 800 };
const RECT = { x: 100, y: 200, w: 400, h: 400 };

it("grabs the nearest handle", () => {
  expect(startCropDrag(RECT, BOUNDS, { x: 490, y: 410 }, 1)?.anchor).toEqual({ x: 1, y: 0.5 });
});

it("measures the touch radius in screen points", () => {
  const point = { x: 20, y: 200 };

  expect(startCropDrag(RECT, BOUNDS, point, 1)).toBeNull();
  expect(startCropDrag(RECT, BOUNDS, point, 0.25)?.anchor).toEqual({ x: 0, y: 0 });
});

it("does not move a handle to the finger when it is grabbed", () => {
  const point = { x: 110, y: 210 };
  const drag = startCropDrag(RECT, BOUNDS, point, 1);

  expect(drag && computeDraggedRect(drag, point, BOUNDS)).toEqual(RECT);
});

it("moves the frame from a touch inside it", () => {
  const drag = startCropDrag(RECT, BOUNDS, { x: 300, y: 400 }, 1);

  expect(drag && computeDraggedRect(drag, { x: 350, y: 380 }, BOUNDS)).toEqual({
    ...RECT,
    x: 150,
    y: 180,
  });
});

it("starts no drag inside a frame that has no room to move", () => {
  expect(startCropDrag({ x: 0, y: 0, w: 1000, h: 800 }, BOUNDS, { x: 300, y: 300 }, 1)).toBeNull();
});
