import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedProject } from "../../../../../dev/testing/seedProject";

async function renderNewProjectForm() {
  const app = renderApp({ services: await createServicesWithAcceptedDisclaimer() });
  await pressButton("New project");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Test");
  return app;
}

it("opens the new project after saving", async () => {
  await renderNewProjectForm();

  await pressButton("Save");

  expect(await screen.findByText("No images yet")).toBeVisible();
});

it("returns from the new project to the list, which shows it", async () => {
  await renderNewProjectForm();
  await pressButton("Save");
  await screen.findByText("No images yet");

  await pressButton("Back");

  expect(await screen.findByLabelText("Options for Test")).toBeVisible();
});

it("creates one project on a double tap", async () => {
  const app = await renderNewProjectForm();
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText("No images yet");

  const keys = app.services.keyValueStore.listKeys();
  expect(keys.filter((key) => key.startsWith("project:"))).toHaveLength(1);
});

it.each([
  ["Title", "   ", "Enter a title"],
  ["Title", "a".repeat(81), "Use at most 80 characters"],
  ["Patient name", "a".repeat(81), "Use at most 80 characters"],
  ["Body weight", "heavy", "Enter a weight between 0.1 and 200 kg"],
  ["Body weight", "0", "Enter a weight between 0.1 and 200 kg"],
])("rejects the %s %j", async (label, text, expectedMessage) => {
  await renderNewProjectForm();

  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it.each(["22,5", " 22.5 KG "])("reads the body weight %j as 22.5 kg", async (text) => {
  await renderNewProjectForm();

  fireEvent.changeText(screen.getByLabelText("Body weight"), text);
  await pressButton("Save");

  expect(await screen.findByText("22.5 kg")).toBeVisible();
});

it("keeps the entries when saving fails", async () => {
  const app = await renderNewProjectForm();
  app.services.fileSystem.faults.failWritesFrom(1);

  await pressButton("Save");

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Test");
});

it("stays on a changed form when discarding is declined", async () => {
  const app = await renderNewProjectForm();

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(app.getPathname()).toBe("/projects/new");
});

it("leaves a changed form when discarding is confirmed", async () => {
  const app = await renderNewProjectForm();

  await pressButton("Back");
  await pressButton("Discard");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

it("shows an edit on the detail screen", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  renderApp({ services, initialUrl: `/projects/${project.id}` });
  await pressButton("Edit project");

  fireEvent.changeText(await screen.findByLabelText("Patient name"), "Bruno");
  await pressButton("Save");

  expect(await screen.findByText("Bruno")).toBeVisible();
});
