import { expect, it } from "vitest";

import { isNewerCatalogue } from "./isNewerCatalogue";

it.each([
  ["1.0.1", "1.0.0", true],
  ["1.10.0", "1.9.3", true],
  ["1.0.1", "1.0", true],
  ["1.0.0", "1.0.0", false],
  ["1.0.0", "1.0", false],
  ["1.9.9", "2.0.0", false],
  ["latest", "1.0.0", false],
])("reports %s newer than %s as %s", (candidate, current, expected) => {
  expect(isNewerCatalogue({ version: candidate }, { version: current })).toBe(expected);
});
