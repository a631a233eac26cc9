import { fireEvent, screen } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "./acceptDisclaimer";
import type { FakeServices } from "./createFakeServices";
import { createBlankImageFile } from "./fakeImageProcessor";
import { pressButton } from "./pressButton";
import { renderApp } from "./renderApp";
import { seedImage, seedProject } from "./seedProject";

export const IMAGE_FILE = createBlankImageFile({ widthPx: 300, heightPx: 200 });

/** Renders a right-limb project that has images with `imageNames`, and opens "Add image". */
export async function renderAddImageSheet(
  imageNames: string[] = [],
): Promise<ReturnType<typeof renderApp> & { projectId: string }> {
  const services = await createServicesWithAcceptedDisclaimer();
  const { id: projectId } = await seedProject(services, { limbSide: "right" });
  for (const name of imageNames) await seedImage(services, projectId, { name });
  const app = renderApp({ services, initialUrl: `/projects/${projectId}` });
  fireEvent.press((await screen.findAllByRole("button", { name: "Add image" }))[0]!);
  await screen.findByText("Take a photo");
  return Object.assign(app, { projectId });
}

export async function chooseLibraryFile(services: FakeServices, bytes = IMAGE_FILE): Promise<void> {
  services.imagePicker.setNextFile(bytes);
  await pressButton(/Choose from library/);
}
