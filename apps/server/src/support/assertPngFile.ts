import { open } from "node:fs/promises";

import { ApiError } from "../apiError";

/** The signature, then the length and type of the IHDR chunk. */
const PNG_PREFIX = Buffer.from("89504e470d0a1a0a0000000d49484452", "hex");
/** The IEND chunk. */
const PNG_SUFFIX = Buffer.from("0000000049454e44ae426082", "hex");

/** Rejects another format or a truncated file. It decodes no pixels, so memory stays bounded. */
export async function assertPngFile(filePath: string): Promise<void> {
  const file = await open(filePath);

  async function hasBytesAt(expected: Buffer, position: number): Promise<boolean> {
    const { buffer } = await file.read({ buffer: Buffer.alloc(expected.length), position });
    return buffer.equals(expected);
  }

  try {
    const { size } = await file.stat();
    const isPng =
      (await hasBytesAt(PNG_PREFIX, 0)) && (await hasBytesAt(PNG_SUFFIX, size - PNG_SUFFIX.length));
    if (!isPng) throw new ApiError("snapshotNotPng", "snapshot must be a complete PNG file");
  } finally {
    await file.close();
  }
}
