import { fireEvent, screen } from "expo-router/testing-library";

import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { renderApp } from "../../../../../dev/testing/renderApp";

it("shows the disclaimer at first launch", async () => {
  renderApp({ services: createFakeServices() });

  expect(await screen.findByText(/Planning aids do not replace clinical judgement/)).toBeVisible();
});

it("skips the disclaimer at the launch after it was accepted", async () => {
  const app = renderApp({ services: createFakeServices() });
  fireEvent.press(await screen.findByRole("button", { name: "I understand" }));
  await screen.findByText("No projects yet");

  app.restart();

  expect(await screen.findByText("No projects yet")).toBeVisible();
});

it("opens the app when the acceptance cannot be stored", async () => {
  const app = renderApp({ services: createFakeServices() });
  const acceptButton = await screen.findByRole("button", { name: "I understand" });
  app.services.keyValueStore.faults.failWritesFrom(1);

  fireEvent.press(acceptButton);

  expect(await screen.findByText("No projects yet")).toBeVisible();
});
