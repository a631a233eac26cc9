import { fireEvent, screen } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../dev/testing/acceptDisclaimer";
import { renderApp } from "../../../dev/testing/renderApp";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

async function openLink(initialUrl: string) {
  renderApp({ services: await createServicesWithAcceptedDisclaimer(), initialUrl });
}

it.each(["edit", "share", "compare", "align", "import"])(
  "says that the project of a link to %s is missing",
  async (route) => {
    await openLink(`/projects/${UNKNOWN_ID}/${route}`);
    expect(await screen.findByText("Project not found")).toBeVisible();
  },
);

it.each(["", "/calibrate", "/crop"])(
  "says that the image of a link %j is missing",
  async (path) => {
    await openLink(`/images/${UNKNOWN_ID}${path}`);
    expect(await screen.findByText("Image not found")).toBeVisible();
  },
);

it("leads from a missing image to the project list", async () => {
  await openLink(`/images/${UNKNOWN_ID}`);
  fireEvent.press(await screen.findByRole("button", { name: "Back" }));
  expect(await screen.findByText("No projects yet")).toBeVisible();
});
