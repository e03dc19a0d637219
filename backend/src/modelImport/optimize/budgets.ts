/** What a mid-range phone draws in AR without dropping frames, for both GLB files together. */
export const MAX_TRIANGLE_COUNT = 150_000;
export const MAX_DRAW_CALL_COUNT = 32;
export const MAX_TEXTURE_MEMORY_BYTES = 64 * 2 ** 20;
export const MAX_GZIP_BYTES = 5_000_000;
