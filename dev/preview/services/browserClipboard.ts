import type { Clipboard } from "../../../apps/mobile/src/services/clipboard";

export function createBrowserClipboard(): Clipboard {
  return { copyText: (text) => navigator.clipboard.writeText(text) };
}
