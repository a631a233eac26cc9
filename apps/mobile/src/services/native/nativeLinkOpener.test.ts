import { Linking } from "react-native";

import { createNativeLinkOpener } from "./nativeLinkOpener";

it("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

  await createNativeLinkOpener().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("rejects if no app handles the URL", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No mail app"));

  await expect(createNativeLinkOpener().openUrl("mailto:a@kerf.example")).rejects.toThrow(
    "No mail app",
  );
});
