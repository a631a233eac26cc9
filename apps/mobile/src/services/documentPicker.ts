export interface DocumentPicker {
  /** Resolves to the URI of a temporary copy, which the caller deletes, or to null on cancel. */
  pickZipFile(): Promise<string | null>;
}
