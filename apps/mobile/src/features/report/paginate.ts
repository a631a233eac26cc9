import { i18n } from "../../i18n";
import { createBlock, renderText, sumHeights } from "./markup";
import type { Block, Page } from "./reportTypes";

const SECTION_HEADING_HEIGHT_PT = 30;

export interface Section {
  heading: string;
  hint?: string;
  /** A section without rows is left out. */
  rows: readonly Block[];
}

interface PageFlow {
  heightPt: number;
  /** Starts every page. */
  repeatedBlocks?: readonly Block[];
  /** Follows `repeatedBlocks` on the first page. */
  leadingBlocks?: readonly Block[];
  sections: readonly Section[];
}

function createHeading({ heading, hint = "" }: Section, isContinued: boolean): Block {
  return createBlock("section-heading", SECTION_HEADING_HEIGHT_PT, [
    renderText("section-title", isContinued ? i18n.t("report.continued", { heading }) : heading),
    renderText("caption", hint),
  ]);
}

export function computeSectionsHeight(sections: readonly Section[]): number {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .reduce((sum, { rows }) => sum + SECTION_HEADING_HEIGHT_PT + sumHeights(rows), 0);
}

/** Fills pages in order. A heading stays with its first row and is repeated after a page break. */
export function paginateSections({
  heightPt,
  repeatedBlocks = [],
  leadingBlocks = [],
  sections,
}: PageFlow): Page[] {
  let page = [...repeatedBlocks, ...leadingBlocks];
  const pages = [page];
  for (const section of sections) {
    for (const [rowIndex, row] of section.rows.entries()) {
      const blocks = rowIndex === 0 ? [createHeading(section, false), row] : [row];
      if (sumHeights(page) + sumHeights(blocks) <= heightPt) {
        page.push(...blocks);
      } else {
        page = [...repeatedBlocks, createHeading(section, rowIndex > 0), row];
        pages.push(page);
      }
    }
  }
  return pages;
}
