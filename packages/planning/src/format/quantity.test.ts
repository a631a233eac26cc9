import { expect, it } from "vitest";

import { formatAngle, formatLength } from "./quantity";

it("formats a length to 0.1 mm", () => {
  expect(formatLength(400, 0.125)).toBe("50.0 mm");
});

it("formats a length in pixels when there is no scale", () => {
  expect(formatLength(400.4, null)).toBe("400 px");
});

it("keeps the sign of a negative angle", () => {
  expect(formatAngle(-2.26)).toBe("−2.3°");
});

it("drops the sign of a value that rounds to zero", () => {
  expect(formatAngle(-0.04)).toBe("0.0°");
});
