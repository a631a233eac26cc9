import { createFakeFileSystem } from "../../../../../dev/testing/fakeFileSystem";
import {
  createBlankImageFile,
  createFakeImageProcessor,
  readImageFileSize,
} from "../../../../../dev/testing/fakeImageProcessor";
import { UnreadableImageError, writeSourceImage } from "./writeSourceImage";

const SMALL_FILE = createBlankImageFile({ widthPx: 300, heightPx: 200 });

function setUpImport(bytes: Uint8Array, mimeType: string | null = "image/jpeg") {
  const fileSystem = createFakeFileSystem();
  const imageProcessor = createFakeImageProcessor(fileSystem);
  const uri = fileSystem.createCacheFile(bytes, "jpeg");
  const writeSource = () => writeSourceImage({ fileSystem, imageProcessor }, { uri, mimeType });
  return { fileSystem, imageProcessor, uri, writeSource };
}

it("downscales the longest side to 4096 px", async () => {
  const { fileSystem, writeSource } = setUpImport(
    createBlankImageFile({ widthPx: 100, heightPx: 8192 }),
  );

  const source = await writeSource();

  expect(source.size).toEqual({ widthPx: 50, heightPx: 4096 });
  expect(readImageFileSize(await fileSystem.readBytes(source.path))).toEqual(source.size);
});

it("downscales an image that the decoder left too large", async () => {
  const { imageProcessor, writeSource } = setUpImport(
    createBlankImageFile({ widthPx: 8192, heightPx: 100 }),
  );
  imageProcessor.decodeDownsampledImage = imageProcessor.decodeImage;

  expect((await writeSource()).size).toEqual({ widthPx: 4096, heightPx: 50 });
});

it("does not enlarge a small image", async () => {
  expect((await setUpImport(SMALL_FILE).writeSource()).size).toEqual({
    widthPx: 300,
    heightPx: 200,
  });
});

it.each([
  ["image/png", /\.png$/],
  ["image/heic", /\.jpg$/],
  [null, /\.jpg$/],
])("stores %p in a file that matches %p", async (mimeType, expectedPattern) => {
  expect((await setUpImport(SMALL_FILE, mimeType).writeSource()).path).toMatch(expectedPattern);
});

it("deletes the picked file and keeps only the source", async () => {
  const { fileSystem, uri, writeSource } = setUpImport(SMALL_FILE);

  const source = await writeSource();

  expect(() => fileSystem.readUri(uri)).toThrow();
  expect(fileSystem.listFilePaths()).toEqual([source.path]);
});

it("leaves no file when the image is unreadable", async () => {
  const { fileSystem, uri, writeSource } = setUpImport(Uint8Array.of(1, 2, 3));

  await expect(writeSource()).rejects.toBeInstanceOf(UnreadableImageError);

  expect(() => fileSystem.readUri(uri)).toThrow();
  expect(fileSystem.listFilePaths()).toEqual([]);
});

it.each([1, 2, 3, 4])("leaves no file when write %d fails", async (writeNumber) => {
  const { fileSystem, writeSource } = setUpImport(SMALL_FILE);
  fileSystem.faults.failNthWrite(writeNumber);

  await expect(writeSource()).rejects.toThrow("Injected failure");

  expect(fileSystem.listFilePaths()).toEqual([]);
});
