import { wrapText } from "./wrapText";

it("breaks between words", () => {
  expect(wrapText("111 222 333", 40, 10)).toEqual(["111 222", "333"]);
});

it("breaks inside a word that is wider than a line", () => {
  expect(wrapText("WWWWWWW", 35, 10)).toEqual(["WWW", "WWW", "W"]);
});

it("keeps line breaks and empty lines", () => {
  expect(wrapText("a\r\n\nb", 100, 10)).toEqual(["a", "", "b"]);
});

it("does not split a surrogate pair", () => {
  expect(wrapText("🐕🐕🐕", 30, 10)).toEqual(["🐕🐕", "🐕"]);
});
