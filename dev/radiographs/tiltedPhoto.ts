import { PREOP_TIBIA } from "./preopTibia";
import { simulatePhoto } from "./simulatedPhoto";

/** Its focal length is far from the app's default, so a correction that ignores EXIF is wrong. */
export const TILTED_PHOTO = simulatePhoto(PREOP_TIBIA, {
  tiltDeg: 20,
  tiltDirectionDeg: 240,
  focalLength35mm: 48,
});
