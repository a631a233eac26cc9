import { listUsualSizes } from "./bodyWeightBands";

it.each([
  [null, []],
  [4, ["2.0"]],
  [7.5, ["2.0", "2.4"]],
  [10, ["2.4"]],
  [18, ["2.7"]],
  [22, ["2.7", "3.5"]],
  [60, ["3.5"]],
])("gives a body weight of %j kg the sizes %j", (bodyWeightKg, expectedSizes) => {
  expect(listUsualSizes(bodyWeightKg)).toEqual(expectedSizes);
});
