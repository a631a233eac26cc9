import { useEffect, useRef, useState } from "react";

import type { PlanFigure } from "../export/renderFigure";

type RenderFunction = () => Promise<PlanFigure>;
type FigureResult = { status: "loading" | "failed" } | { status: "ready"; figure: PlanFigure };

const LOADING: FigureResult = { status: "loading" };

/**
 * Calls `render` whenever it changes, and never returns the figure of an earlier one. Calls run
 * one after another, since each decodes a full-size bitmap.
 */
export function useFigure(render: RenderFunction): FigureResult {
  const queueRef = useRef(Promise.resolve());
  const [rendered, setRendered] = useState<{ render: RenderFunction; result: FigureResult } | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: FigureResult): void => {
      if (isCurrent) setRendered({ render, result });
    };
    queueRef.current = queueRef.current
      .then(async () => {
        if (isCurrent) storeResult({ status: "ready", figure: await render() });
      })
      .catch(() => storeResult({ status: "failed" }));
    return () => {
      isCurrent = false;
    };
  }, [render]);

  return rendered?.render === render ? rendered.result : LOADING;
}
