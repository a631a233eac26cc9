import { createCopyTitle } from "./createCopyTitle";

it("truncates a title of the maximum length to fit the suffix", () => {
  expect(createCopyTitle("a".repeat(80))).toBe(`${"a".repeat(73)} (copy)`);
});

it("does not split a surrogate pair", () => {
  expect(createCopyTitle(`${"a".repeat(72)}🐕`)).toBe(`${"a".repeat(72)} (copy)`);
});
