import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { PixelRatio } from "react-native";

import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { enableSkiaOffscreen } from "../../../../../dev/testing/enableSkiaOffscreen";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";
import { openStorage } from "../../storage";

async function createSeededServices() {
  const services = createFakeServices();
  (await openStorage(services)).setPreference("isDisclaimerAccepted", true);
  const project = await seedProject(services, { title: "Left TPLO", patientName: "Bella" });
  const { image } = await seedImage(services, project.id);
  const shareUrl = `/projects/${project.id}/share`;
  return { services, project, image, shareUrl, initialUrl: `${shareUrl}?imageId=${image.id}` };
}

const getShareButton = () => screen.getByRole("button", { name: "Share PNG" });

async function openDisplayedPreview() {
  const app = renderApp(await createSeededServices());
  fireEvent(await screen.findByTestId("export-radiograph"), "display");
  return app;
}

const pressShare = () => act(async () => fireEvent.press(getShareButton()));

beforeAll(enableSkiaOffscreen);

it("shows progress while the picture is prepared", async () => {
  const options = await createSeededServices();
  jest
    .spyOn(options.services.fileSystem, "readBytes")
    .mockReturnValue(new Promise(() => undefined));

  renderApp(options);

  expect(await screen.findByText("Preparing the picture")).toBeOnTheScreen();
});

it("cannot share before the radiograph is displayed", async () => {
  renderApp(await createSeededServices());

  await screen.findByTestId("export-radiograph");

  expect(getShareButton()).toBeDisabled();
});

it("lays out the picture in physical pixels", async () => {
  await openDisplayedPreview();

  expect(screen.getByTestId("export-view")).toHaveStyle({ width: 1216 / PixelRatio.get() });
});

it("keeps the system font scale out of the caption", async () => {
  await openDisplayedPreview();

  expect(screen.getByText("Bella")).toHaveProp("allowFontScaling", false);
});

it("shares a file that is named after the plan", async () => {
  const { services } = await openDisplayedPreview();

  await pressShare();

  expect(services.shareSheet.requests[0]?.path).toMatch(
    /^exports\/[\w-]+\/Bella_Left-TPLO_Preop_\d{4}-\d\d-\d\d\.png$/,
  );
});

it("shares the captured bytes", async () => {
  const { services } = await openDisplayedPreview();
  jest.spyOn(services.viewCapture, "capturePng").mockResolvedValue(Uint8Array.of(1, 2, 3));

  await pressShare();

  const path = services.shareSheet.requests[0]?.path ?? "";
  expect(await services.fileSystem.readBytes(path)).toEqual(Uint8Array.of(1, 2, 3));
});

it("opens one share sheet on a double tap", async () => {
  const { services } = await openDisplayedPreview();

  await act(async () => {
    fireEvent.press(getShareButton());
    fireEvent.press(getShareButton());
  });

  expect(services.shareSheet.requests).toHaveLength(1);
});

it("opens no share sheet when the screen is left during the capture", async () => {
  const { services, unmount } = await openDisplayedPreview();

  fireEvent.press(getShareButton());
  unmount();

  await waitFor(() => expect(services.fileSystem.listFilePaths()[0]).toMatch(/^exports\//));
  expect(services.shareSheet.requests).toEqual([]);
});

it("shows a failed capture", async () => {
  const { services } = await openDisplayedPreview();
  jest.spyOn(services.viewCapture, "capturePng").mockRejectedValue(new Error("Out of memory"));

  await pressShare();

  expect(screen.getByText("Cannot share the picture")).toBeOnTheScreen();
});

it("prepares the picture again after a failed read", async () => {
  const options = await createSeededServices();
  const readBytes = jest.spyOn(options.services.fileSystem, "readBytes");
  readBytes.mockRejectedValue(new Error("I/O error"));
  renderApp(options);
  await screen.findByText("Cannot prepare the picture");
  readBytes.mockRestore();

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByTestId("export-view")).toBeOnTheScreen();
});

it("shows a failure when the flattened picture cannot be displayed", async () => {
  renderApp(await createSeededServices());

  fireEvent(await screen.findByTestId("export-radiograph"), "error", { nativeEvent: {} });

  expect(screen.getByText("Cannot prepare the picture")).toBeOnTheScreen();
});

it("says when the image no longer exists", async () => {
  const { services, shareUrl } = await createSeededServices();

  renderApp({ services, initialUrl: `${shareUrl}?imageId=deleted` });

  expect(await screen.findByText("Image not found")).toBeOnTheScreen();
});

const chooseOption = (name: string) => fireEvent.press(screen.getByRole("radio", { name }));
const getAnonymitySwitch = () => screen.getByLabelText("Hide patient details");

async function hidePatientDetails() {
  fireEvent.press(getAnonymitySwitch());
  fireEvent(await screen.findByTestId("export-radiograph"), "display");
}

async function openFormat(name: string) {
  const app = await openDisplayedPreview();
  chooseOption(name);
  return app;
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

it("leaves names out of an anonymous picture", async () => {
  await openDisplayedPreview();

  await hidePatientDetails();

  expect(screen.queryByText(/Bella|Left TPLO|Lateral/)).toBeNull();
});

it("leaves names out of an anonymous file name", async () => {
  const { services } = await openDisplayedPreview();
  await hidePatientDetails();

  await pressShare();

  expect(services.shareSheet.requests[0]?.path).toMatch(/\/TPLO-plan_Preop_[\d-]+\.png$/);
});

it("previews the chosen image", async () => {
  const options = await createSeededServices();
  await seedImage(options.services, options.project.id, { phase: "postop", name: "Recheck" });
  renderApp(options);
  await screen.findByTestId("export-view");

  chooseOption("Postop · Recheck");

  expect(await screen.findByText("Left TPLO · Recheck")).toBeOnTheScreen();
});

it("previews the comparison that it was opened for", async () => {
  const { services, project, image, shareUrl } = await createSeededServices();
  const postop = await seedImage(services, project.id, { phase: "postop", mirrored: true });

  renderApp({
    services,
    initialUrl: `${shareUrl}?preopId=${image.id}&postopId=${postop.image.id}`,
  });

  expect(await screen.findByText("Postop · Mirrored")).toBeOnTheScreen();
});

it("says when the project has no image", async () => {
  const { services } = await createSeededServices();
  const project = await seedProject(services);

  renderApp({ services, initialUrl: `/projects/${project.id}/share` });

  expect(await screen.findByText("No image to share")).toBeOnTheScreen();
});

it("says that an unreadable image is left out of a report", async () => {
  const options = await createSeededServices();
  const { image } = await seedImage(options.services, options.project.id);
  options.services.keyValueStore.setString(`image:${image.id}`, "{");

  renderApp({ ...options, initialUrl: `${options.shareUrl}?format=pdf` });

  expect(await screen.findByText("1 image cannot be opened and is left out.")).toBeOnTheScreen();
});

it("cannot hide the patient's details in a bundle", async () => {
  await openFormat("Bundle");

  expect(getAnonymitySwitch()).toBeDisabled();
});

it("shows progress while a report is written", async () => {
  const { services } = await openFormat("PDF");
  jest.spyOn(services.fileSystem, "readBytes").mockReturnValue(new Promise(() => undefined));

  await pressButton("Share PDF");

  expect(screen.getByRole("progressbar", { name: "Preparing the report" })).toBeOnTheScreen();
});

it("shows a failed report", async () => {
  const { services } = await openFormat("PDF");
  jest.spyOn(services.fileSystem, "readBytes").mockRejectedValue(new Error("I/O error"));

  await pressButton("Share PDF");

  expect(await screen.findByText("Cannot share the report")).toBeOnTheScreen();
});
