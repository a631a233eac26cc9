import type { Plan } from "@kerf/planning";
import { useEffect, useState } from "react";

import { useServices } from "../../services/ServicesContext";
import { renderPlanFigure, type PlanFigure } from "./renderPlanFigure";

type FigureResult = { status: "loading" | "failed" } | { status: "ready"; figure: PlanFigure };

const LOADING: FigureResult = { status: "loading" };

/** Renders `plan` whenever it changes. A figure of an earlier plan is never returned. */
export function usePlanFigure(plan: Plan): FigureResult {
  const { fileSystem } = useServices();
  const [rendered, setRendered] = useState<{ plan: Plan; result: FigureResult } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: FigureResult): void => {
      if (isCurrent) setRendered({ plan, result });
    };
    renderPlanFigure(plan, fileSystem).then(
      (figure) => storeResult({ status: "ready", figure }),
      () => storeResult({ status: "failed" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, plan]);

  return rendered?.plan === plan ? rendered.result : LOADING;
}
