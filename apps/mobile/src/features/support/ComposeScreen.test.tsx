import { act, fireEvent, screen } from "expo-router/testing-library";

import { createServicesWithAcceptedDisclaimer } from "../../../../../dev/testing/acceptDisclaimer";
import { enableSkiaOffscreen } from "../../../../../dev/testing/enableSkiaOffscreen";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";

const MESSAGE = "Which plate?";

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function composeMessage(message = MESSAGE) {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services, { patientName: "Bella" });
  await seedImage(services, project.id);
  const initialUrl = `/support/compose?projectId=${project.id}`;
  const app = renderApp({ services, initialUrl });
  await enterText("Message", message);
  return { ...services, restart: app.restart, initialUrl };
}

function attachSnapshot() {
  fireEvent.press(screen.getByLabelText("Attach a picture of the plan"));
  return screen.findByTestId("export-radiograph");
}

beforeAll(enableSkiaOffscreen);

it.each([
  ["blank", " ", "Write a message"],
  ["too long", "a".repeat(2001), "Shorten the message to 2000 characters"],
])("rejects a message that is %s", async (_description, message, expectedError) => {
  await composeMessage(message);

  await pressButton("Send");

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it("rejects an invalid reply address", async () => {
  await composeMessage();
  await enterText("Reply address", "vet@clinic");

  await pressButton("Send");

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
});

it("restores the project's draft after a restart", async () => {
  const { restart, initialUrl } = await composeMessage();

  restart(initialUrl);

  expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

it("warns when the draft cannot be stored", async () => {
  const { keyValueStore } = await composeMessage();
  keyValueStore.faults.failNthWrite(1);

  await enterText("Message", "Which screw?");

  expect(screen.getByText(/^The draft could not be saved/)).toBeOnTheScreen();
});

it("remembers the trimmed reply address", async () => {
  const { restart } = await composeMessage();
  await enterText("Reply address", " vet@clinic.example ");
  await pressButton("Send");

  restart("/support/compose");

  expect(await screen.findByLabelText("Reply address")).toHaveProp("value", "vet@clinic.example");
});

it("omits the patient's name from the snapshot by default", async () => {
  await composeMessage();

  await attachSnapshot();

  expect(screen.getByTestId("export-view")).not.toHaveTextContent(/Bella/);
});

it("cannot send before the snapshot is displayed", async () => {
  await composeMessage();

  await attachSnapshot();

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("uploads the captured snapshot", async () => {
  const { server, viewCapture } = await composeMessage();
  jest.spyOn(viewCapture, "capturePng").mockResolvedValue(Uint8Array.of(1, 2, 3));
  fireEvent(await attachSnapshot(), "display");

  await pressButton("Send");
  await screen.findByText("Sent");

  expect(server.supportRequests[0]?.snapshot).toEqual(Uint8Array.of(1, 2, 3));
});

it("sends one request on a double tap", async () => {
  const { server } = await composeMessage();
  const sendButton = screen.getByRole("button", { name: "Send" });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(server.supportRequests).toHaveLength(1);
});

it("shows the reason for a refusal", async () => {
  const { server } = await composeMessage();
  server.fail(429, "rateLimited");

  await pressButton("Send");

  expect(await screen.findByText("The server is busy.")).toBeOnTheScreen();
});

it("sends at once on Retry after a server error", async () => {
  const { server } = await composeMessage();
  server.fail(503);
  await pressButton("Send");
  await screen.findByText(/Kerf tries again at/);
  server.answer();

  await pressButton("Retry");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

it("keeps a mail request queued until it is confirmed", async () => {
  await composeMessage();
  await pressButton("Use my mail app instead");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();

  await pressButton("I sent it");

  expect(screen.getByText("Sent")).toBeOnTheScreen();
});

it("names the support channel when no mail app opens", async () => {
  const { linkOpener } = await composeMessage();
  linkOpener.canOpenUrls = false;

  await pressButton("Use my mail app instead");

  expect(screen.getByText(/^No mail app opened.*support@kerf\.example/)).toBeOnTheScreen();
});

it("deletes a draft from the Support tab", async () => {
  const { restart } = await composeMessage();
  restart("/support");
  await screen.findByText("Draft");

  await pressButton("Delete message");
  await pressButton("Delete");

  expect(screen.getByText("Ask an engineer")).toBeOnTheScreen();
});
