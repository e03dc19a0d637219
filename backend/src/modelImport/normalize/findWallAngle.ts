import { MathUtils } from 'three';
import { maxBy, sumBy } from '../collections.ts';
import { forEachFace, isVertical } from '../geometry/mesh.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

const BIN_COUNT = 180;

/** The rotation about Y, within ±45°, by which the largest share of wall area is off the axes. */
export function findWallAngleDeg(parts: Part[]): number {
  const walls = filterByRole(parts, 'wall', 'cladding');
  // Four times the azimuth maps the four directions of a square plan onto one point of the circle.
  const bins = Array.from({ length: BIN_COUNT }, () => ({ cosine: 0, sine: 0 }));
  for (const part of walls.length > 0 ? walls : parts) {
    forEachFace(part, (face) => {
      if (!isVertical(face)) return;
      const phase = 4 * Math.atan2(face.normal.x, face.normal.z);
      const bin = bins[MathUtils.euclideanModulo(Math.round((phase / (2 * Math.PI)) * BIN_COUNT), BIN_COUNT)];
      bin.cosine += face.area * Math.cos(phase);
      bin.sine += face.area * Math.sin(phase);
    });
  }
  const windows = bins.map((bin, index) => {
    const pair = [bin, bins[(index + 1) % BIN_COUNT]];
    return { cosine: sumBy(pair, ({ cosine }) => cosine), sine: sumBy(pair, ({ sine }) => sine) };
  });
  const peak = maxBy(windows, ({ cosine, sine }) => Math.hypot(cosine, sine)) ?? windows[0];
  return MathUtils.radToDeg(Math.atan2(peak.sine, peak.cosine) / 4);
}
