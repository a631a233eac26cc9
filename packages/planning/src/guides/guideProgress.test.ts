import { expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";
import { PREVIOUS_STEP_ACTION, PLATEAU, runGuide } from "../testing/tibialPlans";
import { getGuidePrompt } from "./guideRegistry";

it("resumes at the next landmark after leaving", () => {
  const { plan } = runGuide("tpa", PLATEAU.slice(0, 2)).dispatch({ type: "leaveGuide" });
  const editor = new EditorDriver(plan).dispatch({ type: "openGuide", name: "tpa" });
  expect(getGuidePrompt(editor.plan).landmark).toBe("intercondylarEminence");
});

it("asks for the last landmark again on going back", () => {
  expect(
    getGuidePrompt(runGuide("tpa", PLATEAU.slice(0, 2)).dispatch(PREVIOUS_STEP_ACTION).plan)
      .landmark,
  ).toBe("caudalPlateau");
});

it("stays on reversed landmarks", () => {
  const [cranial, caudal, ...axis] = PLATEAU;
  expect(runGuide("tplo", [caudal, cranial, ...axis]).plan.guide.stepName).toBe("plateau");
});

it("reuses a TPA that is already measured", () => {
  const editor = runGuide("tpa", PLATEAU)
    .dispatch({ type: "finishGuide" })
    .dispatch({ type: "openGuide", name: "tplo" });
  expect(getGuidePrompt(editor.plan).landmark).toBe("tendonInsertion");
});
