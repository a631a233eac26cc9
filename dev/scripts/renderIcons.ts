// Regenerates the app icons: npx tsx dev/scripts/renderIcons.ts
import { writeFileSync } from "node:fs";
import CanvasKitInit from "canvaskit-wasm";
import { colors } from "../../apps/mobile/src/theme/tokens";

interface Icon {
  fileName: string;
  /** Side of the mark's view box as a fraction of the icon's side. */
  markScale: number;
  backgroundColor?: string;
}

const ICON_SIZE_PX = 1024;
const VIEW_BOX_SIZE = 24;
/** The mark sits low in its view box; this centres it in the icon. */
const MARK_OFFSET_Y = -0.7;
const ASSETS_DIRECTORY = new URL("../../apps/mobile/assets/", import.meta.url);

/** SVG path data: the saw's arc, its centre point and the tick below it, as in KerfMarkIcon. */
const MARK_STROKES = [
  { path: "M3.5 7.5a8.5 8.5 0 0 0 17 0", width: 1.8, color: colors.surface },
  { path: "M12 7.5h0", width: 3.8, color: colors.canvas.measurement },
  { path: "M12 16v3.5M8.5 19.5h7", width: 1.8, color: colors.surface },
];

const ICONS: Icon[] = [
  { fileName: "icon.png", markScale: 0.76, backgroundColor: colors.primary },
  // Android's mask may crop everything outside the central circle of 66/108 of the side.
  { fileName: "adaptive-icon.png", markScale: 0.5 },
  // Android crops a splash icon to a circle too.
  { fileName: "splash-icon.png", markScale: 0.9 },
];

async function renderIcon({ fileName, markScale, backgroundColor }: Icon): Promise<void> {
  const canvasKit = await CanvasKitInit();
  const surface = canvasKit.MakeSurface(ICON_SIZE_PX, ICON_SIZE_PX)!;
  const canvas = surface.getCanvas();
  canvas.clear(
    backgroundColor ? canvasKit.parseColorString(backgroundColor) : canvasKit.TRANSPARENT,
  );
  const marginPx = (ICON_SIZE_PX * (1 - markScale)) / 2;
  const scale = (ICON_SIZE_PX * markScale) / VIEW_BOX_SIZE;
  canvas.translate(marginPx, marginPx);
  canvas.scale(scale, scale);
  canvas.translate(0, MARK_OFFSET_Y);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  for (const { path, width, color } of MARK_STROKES) {
    paint.setStrokeWidth(width);
    paint.setColor(canvasKit.parseColorString(color));
    canvas.drawPath(canvasKit.Path.MakeFromSVGString(path)!, paint);
  }
  writeFileSync(new URL(fileName, ASSETS_DIRECTORY), surface.makeImageSnapshot().encodeToBytes()!);
}

void Promise.all(ICONS.map(renderIcon));
