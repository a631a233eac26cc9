import { SYNTHETIC_RADIOGRAPHS } from "../../radiographs";
import { insertFocalLength } from "../../radiographs/insertFocalLength";
import type { LuminanceImage } from "../../radiographs/rendering/detector";
import { TILTED_PHOTO } from "../../radiographs/tiltedPhoto";

export type PickerChoice =
  { kind: "file"; file: Blob } | { kind: "cancel" } | { kind: "denyAccess" };

function encodeImage(
  { luminance, widthPx, heightPx }: LuminanceImage,
  type: string,
): Promise<Blob> {
  const pixels = new ImageData(widthPx, heightPx);
  luminance.forEach((value, pixelIndex) => {
    pixels.data.fill(value, pixelIndex * 4, pixelIndex * 4 + 3);
    pixels.data[pixelIndex * 4 + 3] = 255;
  });
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext("2d")?.putImageData(pixels, 0, 0);
  return canvas.convertToBlob({ type });
}

async function encodeTiltedPhoto(): Promise<Blob> {
  const jpeg = await encodeImage(TILTED_PHOTO.render(), "image/jpeg");
  return insertFocalLength(jpeg, TILTED_PHOTO.focalLength35mm);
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
          void encodeImage(radiograph.render(), "image/png").then((file) =>
            closeDialog({ kind: "file", file }),
          );
        }),
      ),
      createButton(`Photo of a film, tilted ${TILTED_PHOTO.tiltDeg}°`, () => {
        void encodeTiltedPhoto().then((file) => closeDialog({ kind: "file", file }));
      }),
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
