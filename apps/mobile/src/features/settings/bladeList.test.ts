import { addBladeRadius } from "./bladeList";

it.each([
  ["13,5", [12, 13.5, 15]],
  [" 9 MM ", [9, 12, 15]],
  ["5", [5, 12, 15]],
  ["50", [12, 15, 50]],
])("inserts %p in ascending order", (text, expectedRadiiMm) => {
  expect(addBladeRadius([12, 15], text)).toEqual({
    status: "added",
    bladeRadiiMm: expectedRadiiMm,
  });
});

it.each([
  ["", "outOfRange"],
  ["large", "outOfRange"],
  ["4.9", "outOfRange"],
  ["50.1", "outOfRange"],
  ["13.25", "tooPrecise"],
  ["12,0", "duplicate"],
])("rejects %p as %s", (text, expectedError) => {
  expect(addBladeRadius([12, 15], text)).toEqual({ status: "rejected", error: expectedError });
});
