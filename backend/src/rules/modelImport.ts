export const MAX_UPLOAD_BYTES = 200_000_000;
export const MAX_UNPACKED_BYTES = 500_000_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 2_000;
export const MAX_SOURCE_TRIANGLE_COUNT = 3_000_000;
export const MAX_IMAGE_PIXEL_COUNT = 8192 * 8192;
/** A measured footprint side further than this ratio from the declared one is a mismatch. */
export const FOOTPRINT_TOLERANCE_RATIO = 0.05;

interface FootprintSize {
  widthM: number;
  depthM: number;
}

/** Largest relative error of the two sides. Long side is compared with long side, so their order is free. */
export function getFootprintErrorRatio(measured: FootprintSize, declared: FootprintSize): number {
  const longRatio = Math.max(measured.widthM, measured.depthM) / Math.max(declared.widthM, declared.depthM);
  const shortRatio = Math.min(measured.widthM, measured.depthM) / Math.min(declared.widthM, declared.depthM);
  return Math.max(Math.abs(longRatio - 1), Math.abs(shortRatio - 1));
}
