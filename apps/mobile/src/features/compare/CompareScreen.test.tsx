import { fireEvent, screen } from "@testing-library/react-native";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { flushCanvasFrames, layoutCanvas } from "../../../../../dev/testing/canvasTouch";
import { addPostopTpa, addTplo, seedGuidedImage } from "../../../../../dev/testing/guidedPlans";
import { mockHardwareBack } from "../../../../../dev/testing/mockHardwareBack";
import { renderApp } from "../../../../../dev/testing/renderApp";
import {
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
} from "../../../../../dev/testing/renderEditor";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";
import { openStorage } from "../../storage";

const IMAGE = { widthPx: 400, heightPx: 500, ...CALIBRATED_IMAGE };

async function renderCompare(postopNames = ["Day 0"]) {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  const preopId = (await seedImage(services, project.id, IMAGE)).image.id;
  const postopIds = [];
  for (const name of postopNames) {
    const plan = await seedImage(services, project.id, { ...IMAGE, name, phase: "postop" });
    postopIds.push(plan.image.id);
  }
  const app = renderApp({ services, initialUrl: `/projects/${project.id}/compare` });
  await screen.findByText(/^(Compare|Nothing to compare yet)$/);
  const readPostop = async () => (await openStorage(services)).getPlan(postopIds[0]).value.image;
  return { app, preopId, postopIds, readPostop };
}

/** Places landmarks at y = 100 and at `secondY`, on the image of the current step. */
async function placeLandmarks(secondY) {
  const layout = { width: 400, height: 100 };
  fireEvent(screen.getByTestId("bottom-panel"), "layout", { nativeEvent: { layout } });
  await layoutCanvas(400, 700);
  for (const y of [100, secondY]) await dragOnImage({ x: 100, y }, { x: 100, y });
}

async function placeAllLandmarks(postopSecondY = 400) {
  await pressButton("Align");
  await placeLandmarks(400);
  await pressButton("Next: postop");
  await placeLandmarks(postopSecondY);
}

it("says what is missing without a postop image", async () => {
  await renderCompare([]);
  expect(screen.getByText("Compare needs a preop and a postop image.")).toBeOnTheScreen();
});

it("shows two canvases side by side", async () => {
  await renderCompare();
  fireEvent.press(screen.getByRole("radio", { name: "Side by side" }));
  await flushCanvasFrames();
  expect(screen.getAllByTestId("radiograph-canvas")).toHaveLength(2);
});

it("shares the chosen pair as it is shown", async () => {
  const { app, preopId, postopIds } = await renderCompare(["Day 0", "Week 6"]);
  await pressButton("Choose images");
  await pressButton(/Day 0/);
  await pressButton("Done");
  fireEvent(screen.getByLabelText("Postop opacity"), "valueChange", 30);
  fireEvent.press(screen.getByRole("radio", { name: "Uncut" }));

  await pressButton("Share comparison");

  expect(app.getSearchParams()).toMatchObject({
    format: "png",
    preopId,
    postopId: postopIds[0],
    mode: "overlay",
    opacity: "30",
    preopView: "uncut",
  });
});

it("stores the registration on the postop image", async () => {
  const { preopId, readPostop } = await renderCompare();
  await placeAllLandmarks();
  fireEvent.press(screen.getByLabelText("Postop is mirrored"));

  await pressButton("Align images");

  expect((await readPostop()).registrations).toMatchObject([
    {
      preopImageId: preopId,
      postopPoints: [{ y: expect.closeTo(100) }, { y: expect.closeTo(400) }],
      isMirrored: true,
    },
  ]);
});

it("refuses landmarks that are too close together", async () => {
  await renderCompare();
  await pressButton("Align");
  await placeLandmarks(130);
  expect(screen.getByText(/too close together/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next: postop" })).toBeDisabled();
});

it("warns when the registration disagrees with the calibrations", async () => {
  await renderCompare();
  await placeAllLandmarks(350);
  await pressButton("Align images");
  expect(await screen.findByText("The scales disagree by 20.0%")).toBeOnTheScreen();
});

it("asks before discarding landmarks", async () => {
  await renderCompare();
  await pressButton("Align");
  await placeLandmarks(400);
  await pressButton("Cancel");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("returns to the preop landmarks on Android's back button", async () => {
  const pressHardwareBack = mockHardwareBack();
  await renderCompare();
  await placeAllLandmarks();

  await pressHardwareBack();

  expect(screen.getByRole("button", { name: "Next: postop" })).toBeEnabled();
});

it("removes a registration after confirmation", async () => {
  const { readPostop } = await renderCompare();
  await placeAllLandmarks();
  await pressButton("Align images");
  await pressButton("Edit alignment");

  await pressButton("Remove alignment");
  await pressButton("Remove");

  expect((await readPostop()).registrations).toEqual([]);
});

it("marks an uncorrected photo", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  await seedImage(services, project.id, IMAGE);
  await seedImage(services, project.id, { ...IMAGE, phase: "postop", isUncorrectedPhoto: true });

  renderApp({ services, initialUrl: `/projects/${project.id}/compare` });

  expect(await screen.findByText("Uncorrected photo")).toBeOnTheScreen();
});

it("shows the achieved TPA", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  await seedGuidedImage(services, project.id, addTplo);
  await seedGuidedImage(services, project.id, addPostopTpa, { phase: "postop" });

  renderApp({ services, initialUrl: `/projects/${project.id}/compare` });

  expect(await screen.findByLabelText("Achieved TPA: 5.7°")).toBeOnTheScreen();
});
