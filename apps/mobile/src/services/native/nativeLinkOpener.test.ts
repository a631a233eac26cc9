import { openSettings } from "expo-linking";

import { createNativeLinkOpener } from "./nativeLinkOpener";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

it("opens the app's system settings", async () => {
  await createNativeLinkOpener().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
