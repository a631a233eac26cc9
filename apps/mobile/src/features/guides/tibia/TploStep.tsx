import { assessTplo, confirmTploExits, findAnnotation, type TploGuide } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BladeStepper } from "../../planner/selection/BladeControls";
import { FragmentRotationControl } from "../../planner/selection/FragmentControls";
import { AdjustHint } from "../shell/AdjustHint";
import { FigureRow } from "../shell/FigureRow";
import { GuideFrame } from "../shell/GuideFrame";
import { GuideNote } from "../shell/GuideNote";
import { buildTploFigures } from "./figures";
import { OverrideNotice } from "./OverrideNotice";
import { PlateStep } from "./PlateStep";
import { PlateSummary } from "./PlateSummary";
import { SafePointNote } from "./SafePointNote";
import type { TibialStepProps } from "./stepProps";
import { TargetTpaStepper } from "./TargetTpaStepper";
import { usePlateAction } from "./usePlateAction";
import { WarningList } from "./WarningList";
import { listPlateWarnings, listTploWarnings } from "./warningMessages";

/** The steps of the TPLO guide once its cut exists. */
export function TploStep(props: TibialStepProps<TploGuide>): ReactElement {
  const { t } = useTranslation();
  const { store, plan, guide, stepName } = props;
  const { minTuberosityWidthMm } = store.getEnvironment();
  const assessment = assessTplo(plan, guide, minTuberosityWidthMm);
  const plateAction = usePlateAction(props, assessment.radius.value);
  const { tpa, plannedTpa, blade, rotation, chord, safeChord, d1, d2, d3 } = buildTploFigures(
    assessment,
    t,
  );
  const warnings = listTploWarnings(assessment, minTuberosityWidthMm, t);
  const cut = findAnnotation(plan, guide.cutId);

  function confirmExits(): void {
    store.dispatch({ type: "editPlan", editPlan: (current) => confirmTploExits(current, guide) });
  }

  switch (stepName) {
    case "tuberosity":
      return (
        <GuideFrame store={store}>
          <FigureRow figures={[tpa, d1]} />
          <WarningList messages={warnings} />
          <AdjustHint store={store} message={t("guides.adjustHint")} />
        </GuideFrame>
      );
    case "blade":
      return (
        <GuideFrame
          store={store}
          action={guide.exits ? undefined : { label: t("guides.tplo.bladeAction") }}
        >
          <FigureRow figures={[d1, rotation, chord, plannedTpa]} />
          <WarningList messages={warnings} />
          {cut?.kind === "circularCut" && (
            <BladeStepper store={store} plan={plan} annotation={cut} />
          )}
          <AdjustHint store={store} message={t("guides.tplo.bladeHint")} />
        </GuideFrame>
      );
    case "exits": {
      const isConfirmed = assessment.exitStatus === "confirmed";
      const action = isConfirmed
        ? { label: t("guides.tplo.rotationAction") }
        : { label: t("guides.tplo.confirmExits"), onPress: confirmExits };
      return (
        <GuideFrame store={store} action={action}>
          <FigureRow figures={[d1, d2, d3]} />
          {!isConfirmed && <GuideNote tone="warning" message={t("guides.tplo.exitsMoved")} />}
          <AdjustHint store={store} message={t("guides.adjustHint")} />
        </GuideFrame>
      );
    }
    case "rotation":
      return (
        <GuideFrame store={store} action={plateAction}>
          <FigureRow figures={[tpa, rotation, chord, plannedTpa]} />
          <WarningList messages={warnings} />
          <SafePointNote assessment={assessment} />
          {assessment.isOverridden ? (
            <OverrideNotice store={store} guide={guide} />
          ) : (
            <TargetTpaStepper store={store} guide={guide} />
          )}
          {cut && <FragmentRotationControl store={store} plan={plan} annotation={cut} />}
        </GuideFrame>
      );
    case "plate":
      return <PlateStep {...props} warnings={listPlateWarnings(assessment, t)} />;
    default:
      return (
        <GuideFrame store={store}>
          {assessment.isOverridden && <OverrideNotice store={store} guide={guide} />}
          <WarningList messages={[...warnings, ...listPlateWarnings(assessment, t)]} />
          <FigureRow figures={[tpa, plannedTpa, rotation]} />
          <FigureRow figures={[blade, chord, safeChord]} />
          <FigureRow figures={[d1, d2, d3]} />
          <PlateSummary plan={plan} guide={guide} />
          <SafePointNote assessment={assessment} />
        </GuideFrame>
      );
  }
}
