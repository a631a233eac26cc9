import { parseCameraMetadata } from "./cameraMetadata";

it.each([
  ["iOS", { FocalLenIn35mmFilm: 24 }],
  ["Android", { FocalLengthIn35mmFilm: 24 }],
])("reads the focal length under its %s name", (_platform, exifTags) => {
  expect(parseCameraMetadata(exifTags)).toEqual({ focalLength35mm: 24 });
});

it.each([
  { FocalLength: 4.7, FocalLengthIn35mmFilm: 0 },
  { FNumber: 1.8 },
  { FNumber: 1.8, FocalLenIn35mmFilm: "wide" },
])("reports a camera with an unknown focal length for %j", (exifTags) => {
  expect(parseCameraMetadata(exifTags)).toEqual({ focalLength35mm: null });
});

it.each([
  ["a scan", { Make: "EPSON", Model: "V850", XResolution: 600 }],
  ["a screenshot", { UserComment: "Screenshot", PixelXDimension: 1170 }],
  ["an X-ray export", { Make: "FUJIFILM", ExposureTime: 0.02 }],
  ["zeroed lens tags", { FocalLength: 0, FNumber: 0, FocalLengthIn35mmFilm: 0 }],
  ["a file without EXIF", null],
])("reports no camera for %s", (_description, exifTags) => {
  expect(parseCameraMetadata(exifTags)).toBeNull();
});

it("keeps no other tag", () => {
  const exifTags = { FocalLenIn35mmFilm: 26, GPSLatitude: 51.5, Model: "iPhone 15" };

  expect(parseCameraMetadata(exifTags)).toStrictEqual({ focalLength35mm: 26 });
});
