import { getDocumentAsync } from "expo-document-picker";

import { createNativeDocumentPicker } from "./nativeDocumentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("asks for a cached copy of a zip file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/a.zip" }] });
  await createNativeDocumentPicker().pickZipFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: expect.arrayContaining(["application/zip"]),
    copyToCacheDirectory: true,
  });
});

it("resolves to null on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createNativeDocumentPicker().pickZipFile()).toBeNull();
});
