import { resetFragmentMotion } from "../fragments/fragmentMotion";
import type { Plan } from "./planSchema";

/** Returns the plan before surgery, for display: every cut is marked, no bone has moved, no implant. */
export function createUncutPlan({ image, annotations, fragments }: Plan): Plan {
  return {
    image,
    annotations: annotations
      .filter((annotation) => annotation.kind !== "implant")
      .map((annotation) =>
        annotation.kind === "wedgeCut" ? { ...annotation, correction: "none" } : annotation,
      ),
    fragments: fragments.map((fragment) => ({
      ...resetFragmentMotion(fragment),
      excisedPolygon: null,
    })),
  };
}
