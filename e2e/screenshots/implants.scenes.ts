import { test } from "../support/fixtures";
import { acceptDisclaimer, tapButton } from "../support/flows";
import { captureMainState } from "./capture";
import { captureLargeText, captureWithKeyboard } from "./emulation";
import { captureText, tapRadio, tapTab, waitForText } from "./sceneSteps";

test("the catalogue and an implant", async ({ page }) => {
  await acceptDisclaimer(page);
  await tapTab(page, "Implants");
  await waitForText(page, "Generic templates with nominal dimensions.");
  await captureMainState(page, "implants");
  await captureLargeText(page, "implants-large-text");

  await page.getByRole("searchbox").fill("titanium");
  await captureText(page, "implants-no-results", "No matching implants");
  await tapRadio(page, "2.0");
  await page.getByRole("searchbox").fill("broad tplo");
  await captureText(page, "implants-filtered-out", "None in this size or type");
  await tapButton(page, "Search all implants");
  await waitForText(page, "Broad TPLO plate");
  await captureWithKeyboard(page, "implants-keyboard");

  await tapButton(page, /Broad TPLO plate/);
  await waitForText(page, "Dimensions in mm.");
  await captureMainState(page, "implant");
  await waitForText(page, "Usual body weight");
  await captureLargeText(page, "implant-large-text");
});
