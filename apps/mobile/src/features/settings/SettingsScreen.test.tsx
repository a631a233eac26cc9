import { fireEvent, screen } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { pressButton } from "../../../../../dev/testing/renderEditor";
import { openStorage } from "../../storage";
import { createEditorEnvironment } from "../editor/editorEnvironment";

async function renderSettings(bladeRadiiMm?: number[]) {
  const services = await createServicesWithAcceptedDisclaimer();
  if (bladeRadiiMm) (await openStorage(services)).setPreference("bladeRadiiMm", bladeRadiiMm);
  renderApp({ services, initialUrl: "/settings" });
  await screen.findByText("Saw sizes");
  const readEnvironment = async () => createEditorEnvironment(await openStorage(services));
  return { faults: services.keyValueStore.faults, readEnvironment };
}

async function addSawSize(text: string) {
  await pressButton("Add size");
  fireEvent.changeText(await screen.findByLabelText("Blade radius"), text);
  await pressButton("Add");
}

it("opens from the tab bar", async () => {
  renderApp({ services: await createServicesWithAcceptedDisclaimer() });

  fireEvent.press(await screen.findByRole("tab", { name: "Settings" }));

  expect(await screen.findByText(/do not replace clinical judgement/)).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
});

it("gives the chosen line colour to new measurements", async () => {
  const { readEnvironment } = await renderSettings();

  fireEvent.press(screen.getByRole("radio", { name: "Green" }));

  await screen.findByRole("radio", { name: "Green", checked: true });
  expect((await readEnvironment()).colors).toMatchObject({
    measurement: "#8BE28B",
    cut: "#FFC857",
  });
});

it("reports a line colour that was not saved", async () => {
  const { faults } = await renderSettings();
  faults.failWritesFrom(1);

  fireEvent.press(screen.getByRole("radio", { name: "Green" }));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Cyan" })).toBeChecked();
});

it("enables saw snapping", async () => {
  const { readEnvironment } = await renderSettings();

  fireEvent.press(screen.getByLabelText("Snap to saw sizes"));

  await screen.findByRole("switch", { checked: true });
  expect((await readEnvironment()).isSawSnappingEnabled).toBe(true);
});

it("adds a saw size typed with a decimal comma", async () => {
  const { readEnvironment } = await renderSettings([12, 15]);

  await addSawSize("13,5");

  expect((await readEnvironment()).bladeRadiiMm).toEqual([12, 13.5, 15]);
});

it("explains why a duplicate saw size is rejected", async () => {
  await renderSettings();

  await addSawSize("12");

  expect(screen.getByText("This size is already in the list")).toBeOnTheScreen();
});

it("keeps the typed saw size after a failed write", async () => {
  const { faults } = await renderSettings();
  faults.failWritesFrom(1);

  await addSawSize("33");

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("33")).toBeOnTheScreen();
});

it("removes a saw size after confirmation", async () => {
  const { readEnvironment } = await renderSettings([12, 15]);

  await pressButton("Remove 12 mm");
  await pressButton("Remove");

  expect((await readEnvironment()).bladeRadiiMm).toEqual([15]);
});

it("disables removal of the last saw size", async () => {
  await renderSettings([15]);

  expect(screen.getByRole("button", { name: "Remove 15 mm" })).toBeDisabled();
});

it("restores the default saw sizes", async () => {
  const { readEnvironment } = await renderSettings([15]);

  await pressButton("Restore defaults");
  await pressButton("Restore");

  expect((await readEnvironment()).bladeRadiiMm).toEqual([12, 15, 18, 21, 24, 27, 30]);
});

it("stores a changed target TPA", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  renderApp({ services, initialUrl: "/settings" });
  await screen.findByText("Target TPA");

  await pressButton("Increase Target TPA");

  expect((await openStorage(services)).getPreference("defaultTargetTpaDeg")).toBe(5.5);
});
