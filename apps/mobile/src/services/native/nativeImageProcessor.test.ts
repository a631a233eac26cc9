import { createNativeImageProcessor } from "./nativeImageProcessor";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const { loadAsync, clearDiskCache } = jest.requireMock("expo-image").Image;
const { manipulate } = jest.requireMock("expo-image-manipulator").ImageManipulator;
const processor = createNativeImageProcessor();
const URI = "file:///cache/a.jpg";

function mockLibraries() {
  const calls: unknown[][] = [];
  const recordCall = (name: string) => (argument: unknown) => calls.push([name, argument]);
  const loadedImage = { release: jest.fn() };
  const imageRef = {
    width: 300,
    height: 200,
    saveAsync: jest.fn().mockResolvedValue({ uri: "file:///cache/saved" }),
    release: jest.fn(),
  };
  const context = {
    flip: recordCall("flip"),
    rotate: recordCall("rotate"),
    crop: recordCall("crop"),
    resize: recordCall("resize"),
    renderAsync: jest.fn().mockResolvedValue(imageRef),
    release: jest.fn(),
  };
  loadAsync.mockResolvedValue(loadedImage);
  manipulate.mockReturnValue(context);
  return { calls, loadedImage, imageRef, context };
}

it("decodes a URI and reports the rendered size", async () => {
  mockLibraries();

  const image = await processor.decodeImage(URI);

  expect(manipulate).toHaveBeenLastCalledWith(URI);
  expect(image.size).toEqual({ widthPx: 300, heightPx: 200 });
});

it("downsamples through expo-image and passes its reference to the manipulator", async () => {
  const { loadedImage } = mockLibraries();

  await processor.decodeDownsampledImage(URI, 4096);

  expect(loadAsync).toHaveBeenLastCalledWith(URI, { maxWidth: 4096, maxHeight: 4096 });
  expect(manipulate).toHaveBeenLastCalledWith(loadedImage);
});

it("releases the loaded image and the context when rendering fails", async () => {
  const { loadedImage, context } = mockLibraries();
  context.renderAsync.mockRejectedValue(new Error("Out of memory"));

  await expect(processor.decodeDownsampledImage(URI, 4096)).rejects.toThrow("Out of memory");

  expect(loadedImage.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it("passes operations to the manipulator in order", async () => {
  const { calls } = mockLibraries();
  const image = await processor.decodeImage(URI);

  await image.applyOperations([
    { kind: "mirror" },
    { kind: "rotate", rotationDeg: -30 },
    { kind: "crop", rect: { x: 1, y: 2, w: 30, h: 40 } },
    { kind: "resize", size: { widthPx: 15, heightPx: 20 } },
  ]);

  expect(calls).toEqual([
    ["flip", "horizontal"],
    ["rotate", -30],
    ["crop", { originX: 1, originY: 2, width: 30, height: 40 }],
    ["resize", { width: 15, height: 20 }],
  ]);
});

it.each(["jpeg", "png"] as const)("saves as %s and returns the file's URI", async (format) => {
  const { imageRef } = mockLibraries();
  const image = await processor.decodeImage(URI);

  expect(await image.saveTemporaryFile({ format, quality: 0.9 })).toBe("file:///cache/saved");
  expect(imageRef.saveAsync).toHaveBeenCalledWith({ format, compress: 0.9 });
});

it("releases the native image", async () => {
  const { imageRef } = mockLibraries();

  (await processor.decodeImage(URI)).release();

  expect(imageRef.release).toHaveBeenCalledTimes(1);
});

it("clears the disk cache after a downsampled decode", async () => {
  mockLibraries();
  clearDiskCache.mockClear();
  await processor.decodeDownsampledImage(URI, 4096);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
