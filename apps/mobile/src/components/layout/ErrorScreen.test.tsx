import { fireEvent, screen } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => undefined));
afterEach(() => void jest.mocked(console.error).mockRestore());

it("returns to the project list from a screen that throws", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services, { title: "Left stifle" });
  await seedImage(services, project.id);
  const getUri = jest.spyOn(services.fileSystem, "getUri").mockImplementation(() => {
    throw new Error("Injected getUri failure");
  });
  renderApp({ services, initialUrl: `/projects/${project.id}` });
  const backButton = await screen.findByRole("button", { name: "Back to projects" });
  getUri.mockRestore();

  fireEvent.press(backButton);

  expect(await screen.findByLabelText("Options for Left stifle")).toBeVisible();
});

it("retries after storage fails to open", async () => {
  const services = await createServicesWithAcceptedDisclaimer();
  jest
    .spyOn(services.fileSystem, "listDirectory")
    .mockRejectedValueOnce(new Error("Injected listDirectory failure"));
  renderApp({ services });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("No projects yet")).toBeVisible();
});
