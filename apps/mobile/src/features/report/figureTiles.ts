import { formatQuantity } from "@kerf/planning";

import type { KeyFigure } from "../keyFigures/keyFigureTypes";
import { createBlock, renderBox, renderText } from "./markup";
import type { Block } from "./reportTypes";

const TILES_HEIGHT_PT = 76;

/** One row of up to four figures in large type. */
export function createFigureTiles(figures: readonly KeyFigure[]): Block {
  return createBlock(
    "tiles",
    TILES_HEIGHT_PT,
    figures.map(({ caption, quantity }) =>
      renderBox("tile", [
        renderText("tile-caption", caption),
        renderText("tile-value", formatQuantity(quantity)),
      ]),
    ),
  );
}
