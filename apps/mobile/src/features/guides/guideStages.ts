import type { GuideName, GuideProgress } from "@kerf/planning";
import type { TFunction } from "i18next";

import type translation from "../../i18n/en.json";

type StageName = keyof typeof translation.guides.stage;

/** A stage is what the surgeon counts as a step. The review follows the last one. */
const GUIDE_STAGES: Record<GuideName, readonly { name: StageName; stepNames: string[] }[]> = {
  tpa: [{ name: "landmarks", stepNames: ["plateau"] }],
  tplo: [
    { name: "landmarks", stepNames: ["plateau", "tuberosity"] },
    { name: "blade", stepNames: ["blade", "exits"] },
    { name: "rotation", stepNames: ["rotation"] },
    { name: "plate", stepNames: ["plate"] },
  ],
  ctwo: [
    { name: "landmarks", stepNames: ["plateau"] },
    { name: "cut", stepNames: ["cut"] },
    { name: "closure", stepNames: ["closure"] },
    { name: "plate", stepNames: ["plate"] },
  ],
  deformity: [
    { name: "setup", stepNames: ["view", "proximal", "distal"] },
    { name: "axes", stepNames: ["axes"] },
    { name: "cut", stepNames: ["cut"] },
  ],
};

interface GuideStage {
  name: StageName;
  /** The review has the index of the last stage. */
  index: number;
  count: number;
  isFirstStep: boolean;
}

export function getGuideStage({ name, stepName }: GuideProgress): GuideStage {
  const stages = GUIDE_STAGES[name];
  const stage = stages.find(({ stepNames }) => stepNames.includes(stepName));
  return {
    name: stage?.name ?? "review",
    index: stage ? stages.indexOf(stage) : stages.length - 1,
    count: stages.length,
    isFirstStep: stages[0]?.stepNames[0] === stepName,
  };
}

export function formatGuideStage(progress: GuideProgress, t: TFunction): string {
  const { name, index, count } = getGuideStage(progress);
  const stage = t(`guides.stage.${name}`);
  if (name === "review" || count === 1) return stage;
  return t("guides.stepCount", { number: index + 1, total: count, stage });
}
