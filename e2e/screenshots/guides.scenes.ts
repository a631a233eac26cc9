import { FRACTURED_TIBIA } from "../../dev/radiographs/fracturedTibia";
import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import { expect, test } from "../support/fixtures";
import { tapButton } from "../support/flows";
import { captureMainState, captureState } from "./capture";
import { captureLargeText } from "./emulation";
import { createPatientProject, importCalibratedRadiograph } from "./radiographFlows";
import { expectText, tapRadio } from "./sceneSteps";

const WEDGE_APEX = { x: 490, y: 790 };
const PROXIMAL_CUT_END = { x: 253, y: 776 };
const CRANIAL_CORTEX_POINT = { x: 290, y: 890 };
const PROXIMAL_SHAFT_POINTS = [
  { x: 435, y: 900 },
  { x: 445, y: 1150 },
];
const DISTAL_SHAFT_POINTS = [
  { x: 520, y: 1525 },
  { x: 572, y: 1790 },
];
const CRANIAL_POINT = { x: 150, y: 1200 };

test("the CTWO and deformity guides, and the sound-limb template", async ({ page }) => {
  const { landmarks } = PREOP_TIBIA;
  await createPatientProject(page);
  const canvas = await importCalibratedRadiograph(page, PREOP_TIBIA);
  await tapButton(page, "Guides");
  await expectText(page, "The wedge for your target TPA");
  await captureState(page, "guides-list");
  await captureLargeText(page, "guides-list-large-text");

  await tapButton(page, /^CTWO plan/);
  await canvas.tap(
    landmarks.cranialPlateau,
    landmarks.caudalPlateau,
    landmarks.intercondylarEminence,
    landmarks.talusCentre,
    landmarks.patellarTendonInsertion,
    WEDGE_APEX,
    PROXIMAL_CUT_END,
    CRANIAL_CORTEX_POINT,
  );
  await expect(page.getByRole("button", { name: "Close wedge" })).toBeEnabled();
  await captureMainState(page, "ctwo-cut");
  await captureLargeText(page, "ctwo-cut-large-text");

  await page.goBack();
  await importCalibratedRadiograph(page, FRACTURED_TIBIA);
  await tapButton(page, "Sound-limb template");
  await tapButton(page, "Choose image");
  await page.getByRole("dialog").getByText("Radiograph 1").tap();
  await expectText(page, "Mirror template");
  await captureMainState(page, "planner-template");
  await captureLargeText(page, "planner-template-large-text");

  await tapButton(page, "Remove template");
  await tapButton(page, "Guides");
  await tapButton(page, /^Angular deformity/);
  await tapRadio(page, "Mediolateral");
  for (const question of ["Which view", "What gives the proximal", "What gives the distal"]) {
    await expectText(page, question);
    await tapButton(page, "Next");
  }
  await canvas.tap(...PROXIMAL_SHAFT_POINTS, ...DISTAL_SHAFT_POINTS, CRANIAL_POINT);
  await expectText(page, /° (procurvatum|recurvatum)/);
  await captureMainState(page, "deformity-axes");
  await captureLargeText(page, "deformity-axes-large-text");
});
