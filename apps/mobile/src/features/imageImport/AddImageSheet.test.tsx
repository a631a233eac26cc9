import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import {
  chooseLibraryFile,
  IMAGE_FILE,
  renderAddImageSheet,
} from "../../../../../dev/testing/importFixture";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { openStorage } from "../../storage";

async function openCameraFirstTime() {
  await pressButton(/Take a photo/);
  await pressButton("Open camera");
}

it.each([
  ["camera", /Take a photo/, "Camera access is off"],
  ["library", /Choose from library/, "Photo access is off"],
] as const)(
  "explains denied %s access and links to settings",
  async (origin, name, expectedTitle) => {
    const { services } = await renderAddImageSheet();
    services.imagePicker.deniedOrigins.add(origin);

    await pressButton(name);
    await pressButton("Open settings");

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await waitFor(() => expect(services.linkOpener.settingsOpenCount).toBe(1));
    expect(services.imagePicker.openedOrigins).toEqual([]);
  },
);

it("keeps the library available when the camera is denied", async () => {
  const { services } = await renderAddImageSheet();
  services.imagePicker.deniedOrigins.add("camera");
  await pressButton(/Take a photo/);
  await screen.findByText("Camera access is off");

  await chooseLibraryFile(services);

  expect(await screen.findByText("Use image")).toBeOnTheScreen();
});

it("reports a camera that fails to open", async () => {
  const { services } = await renderAddImageSheet();
  jest.spyOn(services.imagePicker, "pickImage").mockRejectedValue(new Error("No camera"));

  await openCameraFirstTime();

  expect(await screen.findByText("Cannot use the camera")).toBeOnTheScreen();
});

it("opens one picker for a double tap", async () => {
  const { services } = await renderAddImageSheet();
  const button = screen.getByRole("button", { name: /Choose from library/ });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(button).toBeEnabled());
  expect(services.imagePicker.openedOrigins).toEqual(["library"]);
});

it("clears the pending capture when the picker is cancelled", async () => {
  const { services } = await renderAddImageSheet();

  await openCameraFirstTime();

  await waitFor(() => expect(screen.getByRole("button", { name: /Take a photo/ })).toBeEnabled());
  expect((await openStorage(services)).getPreference("pendingCapture")).toBeNull();
});

describe("the camera tip", () => {
  it("is shown before the camera first opens", async () => {
    const { services } = await renderAddImageSheet();

    await pressButton(/Take a photo/);

    expect(screen.getByText("Hold the phone parallel")).toBeOnTheScreen();
    expect(services.imagePicker.openedOrigins).toEqual([]);
  });

  it("is not shown a second time", async () => {
    const { services } = await renderAddImageSheet();
    await openCameraFirstTime();

    await pressButton(/Take a photo/);

    expect(services.imagePicker.openedOrigins).toEqual(["camera", "camera"]);
  });
});

describe("when the app is destroyed during a capture", () => {
  async function startPostopCapture() {
    const app = await renderAddImageSheet();
    const pickImage = jest
      .spyOn(app.services.imagePicker, "pickImage")
      .mockReturnValue(new Promise(() => {}));
    fireEvent.press(screen.getByRole("radio", { name: "Postop" }));
    await openCameraFirstTime();
    await waitFor(() => expect(pickImage).toHaveBeenCalled());
    return app;
  }

  it("resumes the import for the same project and phase", async () => {
    const { services, projectId, restart } = await startPostopCapture();
    services.imagePicker.setNextFile(IMAGE_FILE);

    const app = restart();
    await pressButton("Skip");
    await pressButton("Use image");

    await waitFor(() => expect(app.getPathname()).toMatch(/calibrate$/));
    expect((await openStorage(services)).getProjectPlans(projectId)).toMatchObject({
      value: { plans: [{ image: { phase: "postop" } }] },
    });
  });

  it("reports a photo that was lost", async () => {
    const { services, restart } = await startPostopCapture();
    jest.spyOn(services.imagePicker, "getPendingImage").mockRejectedValue(new Error("No file"));

    restart();

    expect(await screen.findByText("The image was not added")).toBeOnTheScreen();
  });
});
