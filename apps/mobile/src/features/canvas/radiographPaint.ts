import type { ImageAdjustments } from "@kerf/planning";
import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
  type SkRuntimeEffect,
  TileMode,
} from "@shopify/react-native-skia";

import { hasAdjustments } from "./imageAdjustments";

/** The factor by which a contrast of 100 multiplies, and one of -100 divides, the distance from mid-grey. */
const MAX_CONTRAST_GAIN = 4;
/** The fraction of the full range that a brightness of 100 adds. */
const MAX_BRIGHTNESS_OFFSET = 0.5;

// A shader, because none of the `Skia.ColorFilter` factories can apply an arbitrary gamma.
// Inversion comes first, so that more brightness or gamma always lightens what is on screen.
const ADJUSTMENT_SOURCE = `
uniform shader image;
uniform float greyscale;
uniform float inverted;
uniform float gain;
uniform float offset;
uniform float exponent;

half4 main(float2 position) {
  float4 pixel = image.eval(position);
  float3 color = pixel.rgb / max(pixel.a, 0.0001);
  color = mix(color, float3(dot(color, float3(0.2126, 0.7152, 0.0722))), greyscale);
  color = mix(color, 1.0 - color, inverted);
  color = saturate((color + offset - 0.5) * gain + 0.5);
  return half4(pow(color, float3(exponent)) * pixel.a, pixel.a);
}`;

let adjustmentEffect: SkRuntimeEffect | null = null;

function getAdjustmentEffect(): SkRuntimeEffect {
  adjustmentEffect ??= Skia.RuntimeEffect.Make(ADJUSTMENT_SOURCE);
  if (adjustmentEffect === null) throw new Error("ADJUSTMENT_SOURCE does not compile");
  return adjustmentEffect;
}

/** In the order of the declarations in `ADJUSTMENT_SOURCE`. */
function listUniforms(adjustments: ImageAdjustments): number[] {
  return [
    Number(adjustments.greyscale),
    Number(adjustments.inverted),
    MAX_CONTRAST_GAIN ** (adjustments.contrast / 100),
    MAX_BRIGHTNESS_OFFSET * (adjustments.brightness / 100),
    1 / adjustments.gamma,
  ];
}

/** Returns a paint that fills with the adjusted pixels of `image`. The caller disposes of it. */
export function createRadiographPaint(image: SkImage, adjustments: ImageAdjustments): SkPaint {
  const paint = Skia.Paint();
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  if (hasAdjustments(adjustments)) {
    const uniforms = listUniforms(adjustments);
    const adjustedShader = getAdjustmentEffect().makeShaderWithChildren(uniforms, [imageShader]);
    paint.setShader(adjustedShader);
    adjustedShader.dispose();
  } else {
    paint.setShader(imageShader);
  }
  // The paint holds its own reference. This one would keep the decoded image in memory.
  imageShader.dispose();
  return paint;
}
