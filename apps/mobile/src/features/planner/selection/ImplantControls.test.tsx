import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  CALIBRATED_IMAGE,
  pressButton,
  renderEditor,
} from "../../../../../../dev/testing/renderEditor";

async function placePlate(image = {}) {
  const editor = await renderEditor("", { ...CALIBRATED_IMAGE, ...image });
  await pressButton("Implant");
  fireEvent.changeText(screen.getByRole("searchbox"), "2.7 tplo 6 hole");
  await advanceTime(100);
  fireEvent.press(screen.getAllByRole("button", { name: /TPLO plate, 6 holes/ })[0]);
  await advanceTime(500);
  return editor;
}

function openTab(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

it("names a handed plate for the side that the surgeon gives", async () => {
  await placePlate({ limbSide: "none" });
  await pressButton("Right");
  expect(screen.getByText("2.7 TPLO plate, 6 holes, right")).toBeOnTheScreen();
});

it("steps to the next smaller size", async () => {
  await placePlate();
  openTab("Size");
  await pressButton("Decrease Size");
  expect(screen.getByText("2.4 TPLO plate, 6 holes, left")).toBeOnTheScreen();
});

it("stores the length of one hole's screw", async () => {
  const { readStoredPlan } = await placePlate();
  openTab("Screws");
  await pressButton("Increase Hole");
  await pressButton("Add screw");
  await pressButton("Increase Screw length");
  await advanceTime(2000);
  const [plate] = (await readStoredPlan()).annotations;
  expect(plate.screws).toEqual([null, { size: "2.7", lengthMm: 20 }, null, null, null, null]);
});

it("lists the plate and its screws on the project screen", async () => {
  const { app, readStoredPlan } = await placePlate();
  openTab("Screws");
  await pressButton("Fill all");
  await advanceTime(2000);
  app.restart(`/projects/${(await readStoredPlan()).image.projectId}`);
  expect(await screen.findByLabelText("6 × 2.7 Locking screw, 18 mm")).toBeOnTheScreen();
});
