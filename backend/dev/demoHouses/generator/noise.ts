/** A deterministic value in [0, 1) for a pair of integers. */
export function hashCell(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 0x3c6ef372, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Value noise in [0, 1) with one feature per unit. */
export function sampleNoise(x: number, y: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const weightX = (x - cellX) ** 2 * (3 - 2 * (x - cellX));
  const weightY = (y - cellY) ** 2 * (3 - 2 * (y - cellY));
  const lower = hashCell(cellX, cellY) * (1 - weightX) + hashCell(cellX + 1, cellY) * weightX;
  const upper = hashCell(cellX, cellY + 1) * (1 - weightX) + hashCell(cellX + 1, cellY + 1) * weightX;
  return lower * (1 - weightY) + upper * weightY;
}

export function sampleFractalNoise(x: number, y: number, octaveCount: number): number {
  let sum = 0;
  let amplitude = 0.5;
  for (let octave = 0, frequency = 1; octave < octaveCount; octave++, frequency *= 2.03) {
    sum += amplitude * sampleNoise(x * frequency + octave * 17, y * frequency);
    amplitude /= 2;
  }
  return sum / (1 - 2 * amplitude);
}

export type Random = (min?: number, max?: number) => number;

export function createRandom(seed: number): Random {
  let callCount = 0;
  return (min = 0, max = 1) => min + (max - min) * hashCell(seed, callCount++);
}
