import { buildPictureSvg } from "./pictureSvg";

const FIGURE = {
  size: { width: 450, height: 675 },
  overlay: { svg: '<svg viewBox="0 0 450 675"></svg>', omittedLabels: [] },
};
const CAPTION = {
  heading: "Bruno",
  subheading: "Left stifle",
  date: "10 Jan 2027",
  badges: [
    { label: "Left limb", isWarning: false },
    { label: "Mirrored", isWarning: true },
  ],
  notes: [],
};

const buildSvg = (heading = "Bruno") =>
  buildPictureSvg(FIGURE, "data:image/jpeg;base64,AAAA", { ...CAPTION, heading });

it("embeds the radiograph", () => {
  expect(buildSvg()).toContain('xlink:href="data:image/jpeg;base64,AAAA"');
});

it("says Mirrored beside the side", () => {
  expect(buildSvg()).toContain(">Left limb · Mirrored</text>");
});

it("keeps markup in a name as text", () => {
  expect(buildSvg("<b>左</b> 🐕")).toContain(">&lt;b&gt;左&lt;/b&gt; 🐕</text>");
});

it("drops a character that XML forbids", () => {
  expect(buildSvg("Bru\u0008no")).toContain(">Bruno</text>");
});

it("wraps a word that is wider than the picture", () => {
  expect(buildSvg("左".repeat(30)).match(/左+/g)).toEqual(["左".repeat(20), "左".repeat(10)]);
});
