import { File } from "expo-file-system";
import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createNativeViewCapture } from "./nativeViewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ bytes: () => Promise.resolve(new Uint8Array([137, 80])) })),
}));

const view = {} as View;

function captureAt(location: string) {
  jest.mocked(captureRef).mockResolvedValue(location);
  return createNativeViewCapture().capturePng(view);
}

beforeEach(() => jest.clearAllMocks());

it("requests a PNG file at the view's own size", async () => {
  await captureAt("/tmp/capture.png");

  expect(captureRef).toHaveBeenCalledWith(view, { format: "png", result: "tmpfile" });
});

it("returns the bytes of the captured file", async () => {
  expect(await captureAt("/tmp/capture.png")).toEqual(new Uint8Array([137, 80]));
});

it.each(["/tmp/capture.png", "file:///tmp/capture.png"])(
  "reads %s by file URI",
  async (location) => {
    await captureAt(location);

    expect(File).toHaveBeenCalledWith("file:///tmp/capture.png");
  },
);

it("releases the temporary file", async () => {
  await captureAt("/tmp/capture.png");

  expect(releaseCapture).toHaveBeenCalledWith("/tmp/capture.png");
});
