import { setStringAsync } from "expo-clipboard";

import { createNativeClipboard } from "./nativeClipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

it("passes the text to the system clipboard", async () => {
  await createNativeClipboard().copyText("ABCD-EFGH");

  expect(setStringAsync).toHaveBeenCalledWith("ABCD-EFGH");
});
