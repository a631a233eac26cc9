const START_OF_IMAGE_LENGTH = 2;

/** Returns `jpeg` with an EXIF segment whose only value is `focalLength35mm`, an integer below 256. */
export function insertFocalLength(jpeg: Blob, focalLength35mm: number): Blob {
  // A directory is its entry count, its entries (tag, type, count, value) and the next one's offset.
  // prettier-ignore
  const segment = Uint8Array.of(
    0xff, 0xe1, 0, 52, // APP1 marker and length
    0x45, 0x78, 0x69, 0x66, 0, 0, // "Exif"
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // Big-endian TIFF header
    0, 1, 0x87, 0x69, 0, 4, 0, 0, 0, 1, 0, 0, 0, 26, 0, 0, 0, 0, // IFD0: ExifIFDPointer
    0, 1, 0xa4, 0x05, 0, 3, 0, 0, 0, 1, 0, focalLength35mm, 0, 0, 0, 0, 0, 0, // FocalLengthIn35mmFilm
  );
  return new Blob(
    [jpeg.slice(0, START_OF_IMAGE_LENGTH), segment, jpeg.slice(START_OF_IMAGE_LENGTH)],
    {
      type: jpeg.type,
    },
  );
}
