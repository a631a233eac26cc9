import type { DocumentPicker } from "../../../apps/mobile/src/services/documentPicker";

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    pickZipFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), {
          type: "file",
          accept: ".zip",
        });
        input.addEventListener("cancel", () => resolve(null));
        input.addEventListener("change", () => {
          const file = input.files?.[0];
          resolve(file ? URL.createObjectURL(file) : null);
        });
        input.click();
      }),
  };
}
