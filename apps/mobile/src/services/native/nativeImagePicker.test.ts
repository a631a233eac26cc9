import { createNativeImagePicker } from "./nativeImagePicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const library = jest.requireMock("expo-image-picker");
const picker = createNativeImagePicker();
const PICKER_RESULT = {
  canceled: false,
  assets: [
    {
      uri: "file:///cache/a.heic",
      mimeType: "image/heic",
      width: 30,
      height: 40,
      exif: { FocalLenIn35mmFilm: 26, GPSLatitude: 51.5 },
    },
  ],
};
const EXPECTED_IMAGE = {
  uri: "file:///cache/a.heic",
  mimeType: "image/heic",
  camera: { focalLength35mm: 26 },
};

it("requests the camera permission for the camera", async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.requestPermission("camera")).toBe(false);
});

it("requests the media library permission for the library", async () => {
  library.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await picker.requestPermission("library")).toBe(true);
});

it.each([
  ["camera", "launchCameraAsync"],
  ["library", "launchImageLibraryAsync"],
] as const)("picks a still image at full quality from the %s", async (origin, functionName) => {
  library[functionName].mockResolvedValue(PICKER_RESULT);

  expect(await picker.pickImage(origin)).toEqual(EXPECTED_IMAGE);
  expect(library[functionName]).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    quality: 1,
    exif: true,
  });
});

it("returns null when the user cancels", async () => {
  library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickImage("camera")).toBeNull();
});

it("returns the pending image", async () => {
  library.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await picker.getPendingImage()).toEqual(EXPECTED_IMAGE);
});

it("returns null when no image is pending", async () => {
  library.getPendingResultAsync.mockResolvedValue(null);

  expect(await picker.getPendingImage()).toBeNull();
});

it("rejects when the pending result is an error", async () => {
  library.getPendingResultAsync.mockResolvedValue({ code: "ERR_READ", message: "No file" });

  await expect(picker.getPendingImage()).rejects.toThrow("ERR_READ: No file");
});
