import { SYNTHETIC_RADIOGRAPHS, type SyntheticRadiograph } from "../../radiographs";

export type PickerChoice =
  { kind: "file"; file: Blob } | { kind: "cancel" } | { kind: "denyAccess" };

function encodeRadiograph(radiograph: SyntheticRadiograph): Promise<Blob> {
  const { luminance, widthPx, heightPx } = radiograph.render();
  const pixels = new ImageData(widthPx, heightPx);
  luminance.forEach((value, pixelIndex) => {
    pixels.data.fill(value, pixelIndex * 4, pixelIndex * 4 + 3);
    pixels.data[pixelIndex * 4 + 3] = 255;
  });
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext("2d")?.putImageData(pixels, 0, 0);
  return canvas.convertToBlob({ type: "image/png" });
}

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement("button");
  button.textContent = label;
  button.style.cssText =
    "min-height:44px;padding:0 14px;border:0;border-radius:10px;font:inherit;text-align:left";
  button.addEventListener("click", onClick);
  return button;
}

/** Shows the preview's replacement for the system camera and photo picker. */
export function showPickerDialog(title: string): Promise<PickerChoice> {
  return new Promise((resolve) => {
    const dialog = document.createElement("dialog");
    dialog.ariaLabel = title;
    dialog.style.cssText =
      "display:grid;gap:8px;width:300px;padding:20px;border:0;border-radius:16px;font:15px system-ui";

    function closeDialog(choice: PickerChoice): void {
      dialog.remove();
      resolve(choice);
    }

    const heading = document.createElement("strong");
    heading.textContent = title;

    const fileInput = document.createElement("input");
    fileInput.type = "file";
    fileInput.hidden = true;
    fileInput.addEventListener("change", () => {
      const file = fileInput.files?.[0];
      if (file) closeDialog({ kind: "file", file });
    });

    dialog.append(
      heading,
      ...SYNTHETIC_RADIOGRAPHS.map((radiograph) =>
        createButton(radiograph.title, () => {
          void encodeRadiograph(radiograph).then((file) => closeDialog({ kind: "file", file }));
        }),
      ),
      createButton("Choose a file…", () => fileInput.click()),
      createButton("Deny access from now on", () => closeDialog({ kind: "denyAccess" })),
      createButton("Cancel", () => closeDialog({ kind: "cancel" })),
      fileInput,
    );
    dialog.addEventListener("close", () => closeDialog({ kind: "cancel" }));
    document.body.append(dialog);
    dialog.showModal();
  });
}
