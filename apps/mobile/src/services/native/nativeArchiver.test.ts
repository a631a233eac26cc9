import { listContents, unzip, zip } from "react-native-zip-archive";

import { createNativeArchiver } from "./nativeArchiver";

jest.mock("react-native-zip-archive", () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const archiver = createNativeArchiver({ getUri: (path) => `file:///My%20App/${path}` });

it("zips between percent-decoded paths", async () => {
  await archiver.zipDirectory("source", "a.zip");
  expect(zip).toHaveBeenCalledWith("file:///My App/source", "file:///My App/a.zip", 1);
});

it("lists each entry with its unpacked size", async () => {
  listContents.mockResolvedValue([
    { path: "a.json", size: 9, compressedSize: 4, isDirectory: false },
  ]);
  expect(await archiver.listEntries("a.zip")).toEqual([
    { path: "a.json", sizeBytes: 9, isDirectory: false },
  ]);
});

it("extracts only the named entries", async () => {
  await archiver.extractEntries("a.zip", ["a.json"], "target");
  expect(unzip).toHaveBeenCalledWith("file:///My App/a.zip", "file:///My App/target", {
    entries: ["a.json"],
  });
});
