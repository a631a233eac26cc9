import { printToFileAsync } from "expo-print";

import { createNativePdfPrinter } from "./nativePdfPrinter";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(() => Promise.resolve({ uri: "file:///cache/Print/1.pdf" })),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "CA" }, { regionCode: "FR" }],
}));

const importFile = jest.fn();
const printer = createNativePdfPrinter({ importFile });
const paperSize = { widthPt: 595, heightPt: 842 };

beforeEach(() => jest.clearAllMocks());

it("returns the region of the first locale", () => {
  expect(printer.getRegionCode()).toBe("CA");
});

it("prints at the paper size, without the system's font scale", async () => {
  await printer.printToFile("<p>Plan</p>", paperSize, "exports/plan.pdf");

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Plan</p>",
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it("moves the printed file to the target path", async () => {
  await printer.printToFile("<p>Plan</p>", paperSize, "exports/plan.pdf");

  expect(importFile).toHaveBeenCalledWith("file:///cache/Print/1.pdf", "exports/plan.pdf");
});
