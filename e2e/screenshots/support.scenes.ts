import { test } from "../support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "../support/flows";
import { connectToServer } from "../support/serverFixture";
import { captureMainState } from "./capture";
import { captureLargeText, captureWithKeyboard } from "./emulation";
import {
  captureText,
  fillField,
  LONG_TITLE,
  setWriteFailure,
  tapTab,
  waitForText,
} from "./sceneSteps";

const MESSAGE = "The tibia is narrow below the crest. Is a 24 mm blade too large for this dog?";

test("writing and following a message", async ({ page, context }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  await tapButton(page, "Back");
  await tapTab(page, "Support");
  await captureText(page, "support-empty", "Ask an engineer");

  await tapButton(page, "New message");
  await fillField(page, "Reply address", "surgeon");
  await tapButton(page, "Send");
  await captureText(page, "support-compose-invalid", "Write a message");
  await fillField(page, "Reply address", "surgeon@example.com");
  await fillField(page, "Message", MESSAGE);
  await captureWithKeyboard(page, "support-compose-keyboard");
  await tapButton(page, "No project");
  await captureText(page, "support-compose-projects", "Choose a project");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Left stifle/ })
    .tap();
  await waitForText(page, "Add an image to the project first.");
  await captureMainState(page, "support-compose");
  await captureLargeText(page, "support-compose-large-text");

  await context.setOffline(true);
  await tapButton(page, "Send");
  await captureText(page, "support-request-offline", /^No connection/);
  await context.setOffline(false);
  await waitForText(page, "will reply to surgeon@example.com");
  await captureMainState(page, "support-request");
  await captureLargeText(page, "support-request-large-text");

  await tapButton(page, "Back");
  await tapButton(page, "New message");
  await fillField(page, "Message", "Which plate suits a 4 kg cat?");
  await waitForText(page, "Draft saved");
  await tapButton(page, "Back");
  await waitForText(page, "Not sent yet.");
  await captureMainState(page, "support");
  await captureLargeText(page, "support-large-text");
  await page.getByRole("button", { name: "Delete message" }).first().tap();
  await captureText(page, "support-delete", "Delete this message?");
});

test("a long message that cannot be saved or sent", async ({ page, context, baseURL }) => {
  await connectToServer(context, `${baseURL}/api`);
  await page.route("**/api/**", (route) =>
    route.fulfill({ status: 400, json: { code: "invalidRequest", message: "Status 400" } }),
  );
  await acceptDisclaimer(page);
  await createProject(page, LONG_TITLE);
  await tapButton(page, "Contact support");
  await setWriteFailure(page, true);
  await fillField(page, "Message", `${MESSAGE} `.repeat(12));
  await captureText(page, "support-compose-error", "The draft could not be saved.");
  await setWriteFailure(page, false);
  await tapButton(page, "Send");
  await captureText(page, "support-request-error", "The server did not accept it.");
});
