import { paginateSections } from "./paginate";

const createRow = (html: string, heightPt = 30) => ({ html, heightPt });

/** A page holds a heading and two rows. */
function getPageTexts(flow: Omit<Parameters<typeof paginateSections>[0], "heightPt">) {
  return paginateSections({ heightPt: 90, ...flow }).map((page) =>
    page.map(({ html }) => html.replace(/<[^>]+>/g, "")),
  );
}

it("repeats a heading after a page break", () => {
  const rows = [createRow("1"), createRow("2"), createRow("3")];

  expect(getPageTexts({ sections: [{ heading: "Cuts", rows }] })).toEqual([
    ["Cuts", "1", "2"],
    ["Cuts (continued)", "3"],
  ]);
});

it("keeps a heading with its first row", () => {
  const sections = [{ heading: "Cuts", rows: [createRow("1")] }];

  expect(getPageTexts({ leadingBlocks: [createRow("figure", 50)], sections })).toEqual([
    ["figure"],
    ["Cuts", "1"],
  ]);
});

it("starts every page with the repeated blocks", () => {
  const sections = [{ heading: "Cuts", rows: [createRow("1"), createRow("2")] }];

  const pages = getPageTexts({ repeatedBlocks: [createRow("image")], sections });

  expect(pages.map((page) => page[0])).toEqual(["image", "image"]);
});

it("leaves out a section without rows", () => {
  expect(getPageTexts({ sections: [{ heading: "Cuts", rows: [] }] })).toEqual([[]]);
});
