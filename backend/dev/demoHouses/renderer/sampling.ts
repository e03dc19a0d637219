import type { Vector3 } from 'three';

const HILBERT_ORDER = 12;
const PLASTIC_RATIO = 1.324717957244746;

/** A pixel's position along a Hilbert curve. Nearby pixels get consecutive indices, and so well-spread samples. */
export function getHilbertIndex(column: number, row: number): number {
  let x = column;
  let y = row;
  let index = 0;
  for (let size = 1 << (HILBERT_ORDER - 1); size > 0; size >>= 1) {
    const isRight = (x & size) > 0;
    const isUpper = (y & size) > 0;
    index += size * size * ((isRight ? 3 : 0) ^ (isUpper ? 1 : 0));
    if (isUpper) continue;
    const previousX = x;
    x = isRight ? ~y : y;
    y = isRight ? ~previousX : previousX;
  }
  return index;
}

/** Writes a cosine-distributed direction around `normal`, from the R2 low-discrepancy sequence. */
export function sampleHemisphere(normal: Vector3, sampleIndex: number, target: Vector3): Vector3 {
  const y = 0.999 * (1 - 2 * ((0.5 + sampleIndex / PLASTIC_RATIO) % 1));
  const radius = Math.sqrt(0.998001 - y * y);
  const angleRad = 2 * Math.PI * ((sampleIndex / (PLASTIC_RATIO * PLASTIC_RATIO)) % 1);
  return target
    .set(radius * Math.cos(angleRad), y, radius * Math.sin(angleRad))
    .add(normal)
    .normalize();
}
