import type { Quantity } from "@kerf/planning";

import { i18n } from "../../i18n";
import type translation from "../../i18n/en.json";
import type { ExplainedFigure, KeyFigure } from "./keyFigureTypes";

type FigureName = keyof typeof translation.keyFigures.figure;
type DetailName = keyof typeof translation.keyFigures.detail;

export function createFigure(name: FigureName, quantity: Quantity): KeyFigure {
  return { caption: i18n.t(`keyFigures.figure.${name}`), quantity };
}

/** Leaves out the entries whose quantity is null. */
export function listDetails(entries: readonly [DetailName, Quantity | null][]): ExplainedFigure[] {
  return entries.flatMap(([name, quantity]) =>
    quantity === null
      ? []
      : {
          caption: i18n.t(`keyFigures.detail.${name}.caption`),
          explanation: i18n.t(`keyFigures.detail.${name}.explanation`),
          quantity,
        },
  );
}
