export interface ShareRequest {
  /** Relative to the document directory. The recipient sees the file's name. */
  path: string;
  mimeType: string;
  /** The window position, in points, that the popover points at on an iPad. */
  anchor: { x: number; y: number };
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether the user chose a recipient or cancelled. */
  shareFile(request: ShareRequest): Promise<void>;
}
