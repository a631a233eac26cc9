import { getPaperSize } from "./paperSize";

it.each(["US", "CA", "MX"])("returns Letter for %s", (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ widthPt: 612, heightPt: 792 });
});

it.each(["GB", "DE", null])("returns A4 for %s", (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ widthPt: 595, heightPt: 842 });
});
