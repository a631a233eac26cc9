import { buildExportFileName } from "./exportFileName";

it("joins words with hyphens and parts with underscores", () => {
  expect(buildExportFileName(["Bruno", "Left stifle", "2027-01-10"], "png")).toBe(
    "Bruno_Left-stifle_2027-01-10.png",
  );
});

it("keeps letters of any script and drops markup, quotes and emoji", () => {
  expect(buildExportFileName(['<b>Röntgen</b> / "左" 🐕'], "png")).toBe("b-Röntgen-b-左.png");
});

it("drops path separators and dots", () => {
  expect(buildExportFileName(["../..\\notes"], "png")).toBe("notes.png");
});

it("omits a part that has no letter or digit", () => {
  expect(buildExportFileName(["❤️ ?", "Preop"], "png")).toBe("Preop.png");
});

it("truncates a long part between characters", () => {
  expect(buildExportFileName(["𠮷".repeat(80)], "png")).toBe(`${"𠮷".repeat(26)}.png`);
});
