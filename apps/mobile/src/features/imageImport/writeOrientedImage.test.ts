import type { ImageOrientation } from "@kerf/planning";

import { createFakeFileSystem } from "../../../../../dev/testing/fakeFileSystem";
import {
  createBlankImageFile,
  createFakeImageProcessor,
  readImageFileSize,
} from "../../../../../dev/testing/fakeImageProcessor";
import { createDefaultOrientation } from "./cropOrientation";
import { writeOrientedImage } from "./writeOrientedImage";

const QUARTER_TURN = { mirrored: true, rotationDeg: 90, cropRect: { x: 0, y: 0, w: 200, h: 300 } };

async function setUpSource(size = { widthPx: 300, heightPx: 200 }) {
  const fileSystem = createFakeFileSystem();
  const imageProcessor = createFakeImageProcessor(fileSystem);
  const source = { path: "source.jpg", size };
  await fileSystem.writeBytes(source.path, createBlankImageFile(size));
  const writeImage = (orientation: ImageOrientation) =>
    writeOrientedImage({ fileSystem, imageProcessor }, source, orientation);
  return { fileSystem, imageProcessor, source, writeImage };
}

it("mirrors, then rotates, then crops", async () => {
  const { imageProcessor, writeImage } = await setUpSource();

  await writeImage({ ...QUARTER_TURN, cropRect: { x: 10, y: 20, w: 100, h: 150 } });

  expect(imageProcessor.appliedOperations).toEqual([
    { kind: "mirror" },
    { kind: "rotate", rotationDeg: 90 },
    { kind: "crop", rect: { x: 10, y: 20, w: 100, h: 150 } },
  ]);
});

it("clamps the crop when the platform rounds the rotated size down", async () => {
  const { imageProcessor, writeImage } = await setUpSource();
  imageProcessor.rotationErrorPx = -1;

  expect(await writeImage(QUARTER_TURN)).toMatchObject({
    cropRect: { x: 0, y: 0, w: 199, h: 299 },
    size: { widthPx: 199, heightPx: 299 },
  });
});

it("scales a crop that exceeds 4096 px uniformly", async () => {
  const { writeImage } = await setUpSource({ widthPx: 4096, heightPx: 1000 });

  const { size } = await writeImage({
    mirrored: false,
    rotationDeg: 10,
    cropRect: { x: 0, y: 0, w: 4200, h: 1050 },
  });

  expect(size).toEqual({ widthPx: 4096, heightPx: 1024 });
});

it("writes a thumbnail of at most 640 px", async () => {
  const { fileSystem, source, writeImage } = await setUpSource({ widthPx: 1280, heightPx: 400 });

  const { thumbnailPath } = await writeImage(createDefaultOrientation(source.size));

  expect(readImageFileSize(await fileSystem.readBytes(thumbnailPath))).toEqual({
    widthPx: 640,
    heightPx: 200,
  });
});

it("copies an unchanged source instead of compressing it again", async () => {
  const { fileSystem, source, writeImage } = await setUpSource();
  const copyFile = jest.spyOn(fileSystem, "copyFile");

  const { processedPath } = await writeImage(createDefaultOrientation(source.size));

  expect(copyFile).toHaveBeenCalledWith("source.jpg", processedPath);
});

it("releases every decoded image", async () => {
  const { imageProcessor, writeImage } = await setUpSource();

  await writeImage(QUARTER_TURN);

  expect(imageProcessor.unreleasedImageCount).toBe(0);
});

it.each([1, 2, 3, 4])("leaves no file or image when write %d fails", async (writeNumber) => {
  const { fileSystem, imageProcessor, writeImage } = await setUpSource();
  fileSystem.faults.failNthWrite(writeNumber);

  await expect(writeImage(QUARTER_TURN)).rejects.toThrow("Injected failure");

  expect(fileSystem.listFilePaths()).toEqual(["source.jpg"]);
  expect(imageProcessor.unreleasedImageCount).toBe(0);
});
