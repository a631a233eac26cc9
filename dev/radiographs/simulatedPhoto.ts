import { convertDegreesToRadians, type Point } from "@kerf/planning";
import { HEIGHT_PX, type LuminanceImage, WIDTH_PX } from "./rendering/detector";
import { interpolateLinearly } from "./rendering/interpolation";
import type { SyntheticRadiograph } from "./syntheticRadiograph";

interface CameraSetup {
  /** The angle between the optical axis and the film's normal. */
  tiltDeg: number;
  /** The direction in which the film recedes: 0 is to the right, 90 is down. */
  tiltDirectionDeg: number;
  focalLength35mm: number;
}

interface SimulatedPhoto extends CameraSetup {
  widthPx: number;
  heightPx: number;
  /** The film's corners in photo pixels, clockwise from the top left. */
  corners: Point[];
  /** Converts a pixel of the radiograph, such as a landmark, to photo pixels. */
  projectPoint(point: Point): Point;
  render(): LuminanceImage;
}

const PHOTO_WIDTH_PX = 3024;
const PHOTO_HEIGHT_PX = 4032;
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
/** Photo pixels per radiograph pixel on the optical axis. */
const MAGNIFICATION = 1.3;
const LIGHTBOX_LUMINANCE = 205;

/** Interpolates bilinearly. The centre of the first pixel is (0.5, 0.5). */
function sampleFilm({ luminance, widthPx, heightPx }: LuminanceImage, { x, y }: Point): number {
  const readPixel = (column: number, row: number) =>
    column < 0 || row < 0 || column >= widthPx || row >= heightPx
      ? LIGHTBOX_LUMINANCE
      : luminance[row * widthPx + column]!;
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  return interpolateLinearly(
    interpolateLinearly(readPixel(left, top), readPixel(left + 1, top), x - 0.5 - left),
    interpolateLinearly(readPixel(left, top + 1), readPixel(left + 1, top + 1), x - 0.5 - left),
    y - 0.5 - top,
  );
}

/** Photographs `radiograph` on a lightbox, with a pinhole camera aimed at the film's centre. */
export function simulatePhoto(radiograph: SyntheticRadiograph, setup: CameraSetup): SimulatedPhoto {
  const focalLengthPx =
    (setup.focalLength35mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
  const distance = focalLengthPx / MAGNIFICATION;
  const tiltCosine = Math.cos(convertDegreesToRadians(setup.tiltDeg));
  const tiltSine = Math.sin(convertDegreesToRadians(setup.tiltDeg));
  const directionX = Math.cos(convertDegreesToRadians(setup.tiltDirectionDeg));
  const directionY = Math.sin(convertDegreesToRadians(setup.tiltDirectionDeg));

  function projectPoint(point: Point): Point {
    const x = point.x - WIDTH_PX / 2;
    const y = point.y - HEIGHT_PX / 2;
    const slopeOffset = x * directionX + y * directionY;
    const foreshortening = slopeOffset * (1 - tiltCosine);
    const scale = focalLengthPx / (distance + slopeOffset * tiltSine);
    return {
      x: PHOTO_WIDTH_PX / 2 + (x - foreshortening * directionX) * scale,
      y: PHOTO_HEIGHT_PX / 2 + (y - foreshortening * directionY) * scale,
    };
  }

  /** The inverse of `projectPoint`: intersects a pixel's ray with the film. */
  function unprojectPoint(point: Point): Point {
    const rayX = (point.x - PHOTO_WIDTH_PX / 2) / focalLengthPx;
    const rayY = (point.y - PHOTO_HEIGHT_PX / 2) / focalLengthPx;
    const raySlope = rayX * directionX + rayY * directionY;
    const slopeOffset = (distance * raySlope) / (tiltCosine - raySlope * tiltSine);
    const foreshortening = slopeOffset * (1 - tiltCosine);
    const depth = distance + slopeOffset * tiltSine;
    return {
      x: WIDTH_PX / 2 + rayX * depth + foreshortening * directionX,
      y: HEIGHT_PX / 2 + rayY * depth + foreshortening * directionY,
    };
  }

  function render(): LuminanceImage {
    const film = radiograph.render();
    const luminance = new Uint8Array(PHOTO_WIDTH_PX * PHOTO_HEIGHT_PX);
    for (let row = 0; row < PHOTO_HEIGHT_PX; row++) {
      for (let column = 0; column < PHOTO_WIDTH_PX; column++) {
        const filmPoint = unprojectPoint({ x: column + 0.5, y: row + 0.5 });
        luminance[row * PHOTO_WIDTH_PX + column] = Math.round(sampleFilm(film, filmPoint));
      }
    }
    return { luminance, widthPx: PHOTO_WIDTH_PX, heightPx: PHOTO_HEIGHT_PX };
  }

  const filmCorners = [
    { x: 0, y: 0 },
    { x: WIDTH_PX, y: 0 },
    { x: WIDTH_PX, y: HEIGHT_PX },
    { x: 0, y: HEIGHT_PX },
  ];
  return {
    ...setup,
    widthPx: PHOTO_WIDTH_PX,
    heightPx: PHOTO_HEIGHT_PX,
    corners: filmCorners.map(projectPoint),
    projectPoint,
    render,
  };
}
