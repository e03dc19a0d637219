/** Per pixel: position, normal, and the plane distance at which a neighbour stops counting; 0 skips the pixel. */
export const GUIDE_STRIDE = 7;

function filterPixel(
  source: Float32Array,
  target: Float32Array,
  guide: Float32Array,
  pixel: number,
  step: number,
): void {
  const at = pixel * GUIDE_STRIDE;
  let red = source[pixel * 3];
  let green = source[pixel * 3 + 1];
  let blue = source[pixel * 3 + 2];
  let weightSum = 1;
  for (let neighbor = pixel - step; neighbor <= pixel + step; neighbor += 2 * step) {
    const other = neighbor * GUIDE_STRIDE;
    if (other < 0 || other >= guide.length || guide[other + 6] === 0) continue;
    let cosine = 0;
    let planeDistanceM = 0;
    for (let axis = 0; axis < 3; axis++) {
      cosine += guide[at + 3 + axis] * guide[other + 3 + axis];
      planeDistanceM += guide[at + 3 + axis] * (guide[other + axis] - guide[at + axis]);
    }
    if (cosine < 0.85 || Math.abs(planeDistanceM) > guide[at + 6]) continue;
    const weight = (cosine - 0.85) * 4.5;
    red += source[neighbor * 3] * weight;
    green += source[neighbor * 3 + 1] * weight;
    blue += source[neighbor * 3 + 2] * weight;
    weightSum += weight;
  }
  target[pixel * 3] = red / weightSum;
  target[pixel * 3 + 1] = green / weightSum;
  target[pixel * 3 + 2] = blue / weightSum;
}

/** Blurs RGB `irradiance` in place with a separable à-trous filter that stops at geometric edges. */
export function denoiseIrradiance(irradiance: Float32Array, guide: Float32Array, width: number): void {
  const intermediate = new Float32Array(irradiance.length);
  const filterImage = (source: Float32Array, target: Float32Array, step: number): void => {
    for (let pixel = 0; pixel < source.length / 3; pixel++) {
      if (guide[pixel * GUIDE_STRIDE + 6] > 0) filterPixel(source, target, guide, pixel, step);
    }
  };
  for (const stepPx of [2, 3, 6, 10, 15, 1]) {
    filterImage(irradiance, intermediate, stepPx);
    filterImage(intermediate, irradiance, stepPx * width);
  }
}
