import { shareAsync } from "expo-sharing";

import { createNativeShareSheet } from "./nativeShareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("passes the file URI, the MIME type and the anchor", async () => {
  const shareSheet = createNativeShareSheet({ getUri: (path) => `file:///documents/${path}` });

  await shareSheet.shareFile({
    path: "exports/plan.png",
    mimeType: "image/png",
    anchor: { x: 195, y: 760 },
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///documents/exports/plan.png", {
    mimeType: "image/png",
    anchor: { x: 195, y: 760 },
  });
});
