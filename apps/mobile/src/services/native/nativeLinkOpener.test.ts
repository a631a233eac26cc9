import { Linking } from "react-native";

import { createNativeLinkOpener } from "./nativeLinkOpener";

it("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

  await createNativeLinkOpener().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
