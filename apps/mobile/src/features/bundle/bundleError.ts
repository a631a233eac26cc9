import type { TFunction } from "i18next";

export const MAX_IMAGE_COUNT = 40;
export const MAX_UNPACKED_SIZE_MB = 500;

type BundleErrorReason =
  "notZip" | "foreign" | "newer" | "damaged" | "unsafePath" | "tooManyImages" | "tooLarge";

/** A fault of the bundle or the project itself, which a retry cannot cure. */
export class BundleError extends Error {
  override name = "BundleError";

  constructor(
    readonly reason: BundleErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function describeBundleError({ reason }: BundleError, t: TFunction): string {
  return t(`bundle.error.${reason}`, {
    maxImageCount: MAX_IMAGE_COUNT,
    maxSizeMb: MAX_UNPACKED_SIZE_MB,
  });
}
