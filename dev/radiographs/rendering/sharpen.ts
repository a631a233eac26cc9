const BLUR_RADIUS_PX = 12;
const SHARPEN_AMOUNT = 0.5;
/** Limits the overshoot, which would otherwise draw a black band around metal. */
const MAXIMUM_DETAIL = 0.16;

/** Applies an unsharp mask, as a digital radiography system does to bring out cortical edges. */
export function sharpenImage(values: Float32Array, width: number, height: number): Float32Array {
  const blurred = blurRowsAndTranspose(blurRowsAndTranspose(values, width, height), height, width);
  return values.map((value, index) => {
    const detail = Math.max(-MAXIMUM_DETAIL, Math.min(MAXIMUM_DETAIL, value - blurred[index]!));
    return value + SHARPEN_AMOUNT * detail;
  });
}

/** Box-blurs each row with a running sum. Two calls blur both axes and restore the orientation. */
function blurRowsAndTranspose(values: Float32Array, width: number, height: number): Float32Array {
  const transposed = new Float32Array(values.length);
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    let sum = 0;
    for (let column = -BLUR_RADIUS_PX; column <= BLUR_RADIUS_PX; column++) {
      sum += values[rowStart + Math.max(0, column)]!;
    }
    for (let column = 0; column < width; column++) {
      transposed[column * height + row] = sum / (2 * BLUR_RADIUS_PX + 1);
      sum += values[rowStart + Math.min(width - 1, column + BLUR_RADIUS_PX + 1)]!;
      sum -= values[rowStart + Math.max(0, column - BLUR_RADIUS_PX)]!;
    }
  }
  return transposed;
}
