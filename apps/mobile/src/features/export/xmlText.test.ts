import { escapeXmlText, unescapeXmlText } from "./xmlText";

it("escapes markup characters", () => {
  expect(escapeXmlText('<b>"A" & B</b>')).toBe("&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;");
});

it("restores text that itself contains an entity", () => {
  expect(unescapeXmlText(escapeXmlText("&lt; <"))).toBe("&lt; <");
});
