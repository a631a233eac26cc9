import { expect, type Locator, type Page } from "@playwright/test";

import { captureState } from "./capture";

export const LONG_TITLE = "Comminuted mid-diaphyseal fracture of the left tibia, second revision";
export const LONG_PATIENT_NAME = "Sir Bartholomew Featherstonehaugh of Kirkcudbrightshire";

function findVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

/** Waits for `text`, which identifies the state, and scrolls it into view. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expectText(page, text);
  await findVisibleText(page, text).scrollIntoViewIfNeeded();
}

/** Like `waitForText`, without scrolling. Screens under the topmost stay in the document, hidden. */
export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(findVisibleText(page, text)).toBeVisible();
}

export async function captureText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await waitForText(page, text);
  await captureState(page, name);
}

export async function fillField(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole("textbox", { name }).fill(value);
}

export async function tapRadio(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).last().tap();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).tap();
}

export async function tapDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name, exact: true }).tap();
  await expect(page.getByRole("alertdialog")).toBeHidden();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).tap();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** While `shouldFailWrites` is true, the preview's storage behaves like a full disk. */
export async function setWriteFailure(page: Page, shouldFailWrites: boolean): Promise<void> {
  await page.evaluate(`kerfStorage.shouldFailWrites = ${shouldFailWrites}`);
}
