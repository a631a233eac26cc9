import { escapeXmlText, serialiseElement } from "../export/xmlText";
import type { Block } from "./reportTypes";

export const LIST_SEPARATOR = " · ";

/** `children` are markup. Text goes through `renderText`. */
export function renderBox(className: string, children: readonly string[], style?: string): string {
  return serialiseElement("div", { class: className, ...(style && { style }) }, children.join(""));
}

export function renderText(className: string, text: string): string {
  return renderBox(className, [escapeXmlText(text)]);
}

export function createBlock(
  className: string,
  heightPt: number,
  children: readonly string[],
): Block {
  return { heightPt, html: renderBox(className, children, `height:${heightPt}pt`) };
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.heightPt, 0);
}
