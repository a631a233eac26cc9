import type { Quantity } from "@kerf/planning";

import { i18n } from "../../i18n";
import type keyFigures from "../../i18n/en/keyFigures.json";
import type { ExplainedFigure, KeyFigure } from "./keyFigureTypes";

type FigureName = keyof typeof keyFigures.figure;
type DetailName = keyof typeof keyFigures.detail;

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
