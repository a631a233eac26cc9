import { assessCtwo, confirmCtwoCortexPoint, formatAngle, type CtwoGuide } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";
import { AdjustHint } from "../shell/AdjustHint";
import { FigureRow } from "../shell/FigureRow";
import { GuideFrame } from "../shell/GuideFrame";
import { GuideNote } from "../shell/GuideNote";
import { CortexAlignmentControl } from "./CortexAlignmentControl";
import { buildCtwoFigures } from "./figures";
import { OverrideNotice } from "./OverrideNotice";
import { PlateStep } from "./PlateStep";
import { PlateSummary } from "./PlateSummary";
import type { TibialStepProps } from "./stepProps";
import { TargetTpaStepper } from "./TargetTpaStepper";
import { usePlateAction } from "./usePlateAction";
import { WarningList } from "./WarningList";
import { listCtwoWarnings } from "./warningMessages";

/** The steps of the CTWO guide once its wedge exists. */
export function CtwoStep(props: TibialStepProps<CtwoGuide>): ReactElement {
  const { t } = useTranslation();
  const { store, plan, guide, stepName } = props;
  const assessment = assessCtwo(plan, guide);
  const plateAction = usePlateAction(props, assessment.proximalCut.value);
  const figures = buildCtwoFigures(assessment, t);
  const { tpa, plannedTpa, wedge, subtractionRule, base, lengthChange } = figures;
  const warnings = listCtwoWarnings(assessment, t);
  const isCortexPointUnconfirmed =
    assessment.noSolutionReason === null && assessment.warnings.includes("cortexPointUnconfirmed");
  const laterWarnings = isCortexPointUnconfirmed
    ? [...warnings, t("guides.ctwo.cortexPointUnconfirmed")]
    : warnings;

  function confirmCortexPoint(): void {
    store.dispatch({
      type: "editPlan",
      editPlan: (current) => confirmCtwoCortexPoint(current, guide),
    });
  }

  switch (stepName) {
    case "cut":
      return (
        <GuideFrame store={store} action={{ label: t("guides.ctwo.cutAction") }}>
          <FigureRow figures={[wedge, subtractionRule, base, plannedTpa]} />
          <WarningList messages={warnings} />
          {isCortexPointUnconfirmed && (
            <Notice
              tone="warning"
              message={t("guides.ctwo.cortexPoint.message")}
              action={{ label: t("guides.ctwo.cortexPoint.action"), onPress: confirmCortexPoint }}
            />
          )}
          <AdjustHint store={store} message={t("guides.ctwo.cutHint")} />
        </GuideFrame>
      );
    case "closure":
      return (
        <GuideFrame store={store} action={plateAction}>
          <FigureRow figures={[wedge, subtractionRule, lengthChange, plannedTpa]} />
          <WarningList messages={laterWarnings} />
          {assessment.isOverridden ? (
            <OverrideNotice store={store} guide={guide} />
          ) : (
            <TargetTpaStepper store={store} guide={guide} />
          )}
          <CortexAlignmentControl store={store} plan={plan} guide={guide} />
        </GuideFrame>
      );
    case "plate":
      return <PlateStep {...props} warnings={[]} />;
    default:
      return (
        <GuideFrame store={store}>
          {assessment.isOverridden && <OverrideNotice store={store} guide={guide} />}
          <WarningList messages={laterWarnings} />
          <FigureRow figures={[tpa, plannedTpa, lengthChange]} />
          <FigureRow figures={[wedge, subtractionRule, base]} />
          <FigureRow figures={[figures.insertionToCut, figures.proximalCut, figures.distalCut]} />
          <PlateSummary plan={plan} guide={guide} />
          {assessment.degreesPerBaseMm !== null && (
            <GuideNote
              message={t("guides.ctwo.sensitivity", {
                angle: formatAngle(assessment.degreesPerBaseMm),
              })}
            />
          )}
        </GuideFrame>
      );
  }
}
