import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { addPreopTpa, seedGuidedImage } from "../../../../../dev/testing/guidedPlans";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";

async function renderProjectList() {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services, { title: "Left stifle", patientName: "Zoë" });
  await seedImage(services, project.id);
  await seedProject(services, { title: "Femur", patientName: "Miso", procedure: "fracture" });
  const app = renderApp({ services });
  await screen.findByText("Left stifle");
  return app;
}

it("shows the patient, species and date of the last edit", async () => {
  await renderProjectList();

  expect(screen.getByText("Zoë · Dog · Today")).toBeVisible();
});

it("marks a project that has an uncalibrated image", async () => {
  await renderProjectList();

  expect(screen.getByRole("button", { name: "Not calibrated" })).toHaveTextContent(/Left stifle/);
});

it("filters by the search text", async () => {
  await renderProjectList();

  fireEvent.changeText(screen.getByLabelText("Search by title or patient"), "ZOE");

  expect(screen.getByText("Left stifle")).toBeVisible();
  expect(screen.queryByText("Femur")).toBeNull();
});

it("filters by procedure", async () => {
  await renderProjectList();

  fireEvent.press(screen.getByRole("radio", { name: "Fracture" }));

  expect(screen.getByText("Femur")).toBeVisible();
  expect(screen.queryByText("Left stifle")).toBeNull();
});

it("clears a filter that matches nothing", async () => {
  await renderProjectList();
  fireEvent.press(screen.getByRole("radio", { name: "Arthrodesis" }));

  await pressButton("Show all projects");

  expect(screen.getByText("Femur")).toBeVisible();
});

it("duplicates a project", async () => {
  await renderProjectList();

  await pressButton("Options for Left stifle");
  await pressButton("Duplicate");

  expect(await screen.findByText("Left stifle (copy)")).toBeVisible();
});

it("makes one copy on a double tap", async () => {
  await renderProjectList();
  await pressButton("Options for Left stifle");
  const duplicateButton = await screen.findByRole("button", { name: "Duplicate" });

  fireEvent.press(duplicateButton);
  fireEvent.press(duplicateButton);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getAllByText("Left stifle (copy)")).toHaveLength(1);
});

it("reports a failed duplication", async () => {
  const app = await renderProjectList();
  app.services.fileSystem.faults.failWritesFrom(1);

  await pressButton("Options for Left stifle");
  await pressButton("Duplicate");

  expect(await screen.findByText(/could not be duplicated/)).toBeVisible();
});

it("deletes a project after confirmation", async () => {
  await renderProjectList();

  await pressButton("Options for Femur");
  await pressButton("Delete project");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByLabelText("Options for Femur")).toBeNull());
});

it("keeps a project when its deletion is cancelled", async () => {
  const app = await renderProjectList();

  await pressButton("Options for Femur");
  await pressButton("Delete project");
  await pressButton("Cancel");
  app.restart();

  expect(await screen.findByText("Femur")).toBeVisible();
});

it("reports a failed deletion", async () => {
  const app = await renderProjectList();
  app.services.fileSystem.faults.failWritesFrom(1);

  await pressButton("Options for Femur");
  await pressButton("Delete project");
  await pressButton("Delete");

  expect(await screen.findByText("Nothing was deleted. Try again.")).toBeOnTheScreen();
});

it("reports an unreadable project", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  services.keyValueStore.setString(`project:${project.id}`, "{");

  renderApp({ services });

  expect(await screen.findByText(/1 project cannot be opened/)).toBeVisible();
});

it("deletes an unreadable project after confirmation", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  services.keyValueStore.setString(`project:${project.id}`, "{");
  renderApp({ services });

  await pressButton("Delete…");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByText(/1 project cannot be opened/)).toBeNull());
  expect(services.keyValueStore.getString(`project:${project.id}`)).toBeUndefined();
});

it("returns to the list from an unknown link", async () => {
  renderApp({ services: await createServicesWithAcceptedDisclaimer(), initialUrl: "/unknown" });

  await pressButton("Back to projects");

  expect(await screen.findByText("No projects yet")).toBeVisible();
});

it.each([
  ["the project's limb", { limbSide: "left" }, 1],
  ["the opposite limb", { limbSide: "right" }, 0],
  ["a postop image", { phase: "postop" }, 0],
] as const)("for a TPA on %s (%j), shows %d badges", async (_, image, expectedCount) => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  await seedGuidedImage(services, project.id, addPreopTpa, image);

  renderApp({ services });

  await screen.findByText("Left TPLO");
  expect(screen.queryAllByText("TPA 24.9°")).toHaveLength(expectedCount);
});
