import { orderCorners } from "./cornerOrder";

const TOP_LEFT = { x: 30, y: 20 };
const TOP_RIGHT = { x: 250, y: 40 };
const BOTTOM_RIGHT = { x: 280, y: 180 };
const BOTTOM_LEFT = { x: 10, y: 170 };
const CLOCKWISE = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];

it("keeps corners that run clockwise from the top left", () => {
  expect(orderCorners(CLOCKWISE)).toEqual(CLOCKWISE);
});

it("starts at the top left whichever corner was first", () => {
  expect(orderCorners([BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT])).toEqual(CLOCKWISE);
});

it("reverses anticlockwise corners, which would mirror the limb", () => {
  expect(orderCorners([TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT])).toEqual(CLOCKWISE);
});
