import { formatRelativeDate } from "./formatRelativeDate";

const now = new Date(2027, 0, 10, 0, 30);

it.each([
  [new Date(2027, 0, 10, 0, 5), "Today"],
  [new Date(2027, 0, 9, 23, 55), "Yesterday"],
  [new Date(2027, 0, 4), "4 Jan"],
  [new Date(2026, 11, 18), "18 Dec 2026"],
])("formats %s as %s", (date, expectedText) => {
  expect(formatRelativeDate(date.toISOString(), now)).toBe(expectedText);
});
