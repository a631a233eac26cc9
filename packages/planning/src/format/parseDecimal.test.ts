import { expect, it } from "vitest";

import { parseDecimal } from "./parseDecimal";

it.each(["25.4", "25,4", " 25.4 mm", "25,4MM ", "25, 4", "+25.40"])("reads %j as 25.4", (text) => {
  expect(parseDecimal(text, /mm/)).toBe(25.4);
});

it.each(["-3", "−3", "- 3"])("reads %j as -3", (text) => {
  expect(parseDecimal(text)).toBe(-3);
});

it.each(["", "mm", "2.5 cm", "2 5", "1,2,3", "1e3", "0x10", "Infinity"])("rejects %j", (text) => {
  expect(parseDecimal(text, /mm/)).toBeNull();
});
