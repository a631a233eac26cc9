import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "./support/flows";

test("acceptance 10: a support message is queued offline and sent after reconnecting", async ({
  page,
  context,
}) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle");
  await context.setOffline(true);

  await tapButton(page, "Contact support");
  await page.getByRole("textbox", { name: "Message" }).fill("Is a 24 mm blade too large?");
  await tapButton(page, "Send");
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();
  await expect(page.getByText(/^No connection/)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
});
