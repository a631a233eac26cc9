import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { addTplo, seedGuidedImage } from "../../../../../dev/testing/guidedPlans";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";

async function renderProjectDetail(imageNames = ["Lateral"]) {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  const imageIds = [];
  for (const name of imageNames) {
    imageIds.push((await seedImage(services, project.id, { name })).image.id);
  }
  const app = renderApp({ services, initialUrl: `/projects/${project.id}` });
  await screen.findByText("Images");
  return { app, imageIds };
}

it.each(["Postop", "Right"])("tags an image as %s", async (tag) => {
  await renderProjectDetail();

  await pressButton("Options for Lateral");
  fireEvent.press(await screen.findByRole("radio", { name: tag }));
  await pressButton("Close");

  expect(await screen.findByRole("button", { name: tag })).toHaveTextContent(/Lateral/);
});

it("renames an image", async () => {
  await renderProjectDetail();
  await pressButton("Options for Lateral");
  await pressButton("Rename");

  fireEvent.changeText(await screen.findByLabelText("Name"), " Caudocranial ");
  await pressButton("Save");

  expect(await screen.findByLabelText("Options for Caudocranial")).toBeOnTheScreen();
});

it("hides the screen from screen readers while a sheet is open", async () => {
  await renderProjectDetail();

  await pressButton("Options for Lateral");

  expect(screen.queryByText("Images")).toBeNull();
});

it("rejects a blank image name", async () => {
  await renderProjectDetail();
  await pressButton("Options for Lateral");
  await pressButton("Rename");

  fireEvent.changeText(await screen.findByLabelText("Name"), "  ");
  await pressButton("Save");

  expect(await screen.findByText("Enter a name")).toBeOnTheScreen();
});

it("deletes an image after confirmation", async () => {
  await renderProjectDetail();

  await pressButton("Options for Lateral");
  await pressButton("Delete image");
  await pressButton("Delete");

  expect(await screen.findByText("No images yet")).toBeVisible();
});

it("disables sharing without an image", async () => {
  await renderProjectDetail([]);

  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

it("opens the project's share screen", async () => {
  const { app } = await renderProjectDetail();
  const projectPath = app.getPathname();

  await pressButton("Share");

  await waitFor(() => expect(app.getPathname()).toBe(`${projectPath}/share`));
});

it("disables Compare with a hint without a postop image", async () => {
  await renderProjectDetail(["Lateral", "Caudocranial"]);

  expect(screen.getByRole("button", { name: "Compare" })).toBeDisabled();
  expect(screen.getByText("Compare needs a preop and a postop image.")).toBeVisible();
});

it("reports an unreadable image", async () => {
  const { app, imageIds } = await renderProjectDetail();
  app.services.keyValueStore.setString(`image:${imageIds[0]}`, "{");

  app.restart(app.getPathname());

  expect(await screen.findByText(/1 image cannot be opened/)).toBeVisible();
});

it("deletes only the unreadable image after confirmation", async () => {
  const { app, imageIds } = await renderProjectDetail(["Lateral", "Caudocranial"]);
  app.services.keyValueStore.setString(`image:${imageIds[0]}`, "{");
  app.restart(app.getPathname());

  await pressButton("Delete…");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByText(/1 image cannot be opened/)).toBeNull());
  expect(screen.getByText("Caudocranial")).toBeOnTheScreen();
});

it("marks an uncalibrated image", async () => {
  await renderProjectDetail();

  expect(screen.getByRole("button", { name: "Not calibrated" })).toHaveTextContent(/Lateral/);
});

it("reports a project that does not exist", async () => {
  const services = await createServicesWithAcceptedDisclaimer();

  renderApp({ services, initialUrl: "/projects/unknown" });

  expect(await screen.findByText("Project not found")).toBeVisible();
});

it("shows the figures of a guided plan", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  await seedGuidedImage(services, project.id, addTplo);

  renderApp({ services, initialUrl: `/projects/${project.id}` });

  expect(await screen.findByLabelText("Chord: 6.2 mm")).toBeVisible();
});
