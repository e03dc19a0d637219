import { hashCell, sampleFractalNoise, sampleNoise } from './noise.ts';

export const TEXTURE_SIZE_PX = 512;
/** The side of the square that one repeat of a texture covers. */
export const TEXTURE_SIZE_M = 2.4;

/** sRGB channels in [0, 1]. The material's colour multiplies them. */
type Texel = [red: number, green: number, blue: number];

const createGrey = (value: number): Texel => [value, value, value];

function sampleTimber(across: number, along: number, boardCount: number, jointShade: number): Texel {
  const boardIndex = Math.floor(across * boardCount);
  const boardOffset = (along + hashCell(boardIndex, 1)) % 1;
  const tone = hashCell(boardIndex, 2);
  const grain = sampleFractalNoise(across * 190, boardOffset * 5 + boardIndex * 9, 3);
  const isJoint = (across * boardCount) % 1 < boardCount / 400 || boardOffset < 0.002;
  const value = (0.73 + 0.13 * tone + 0.16 * grain) * (isJoint ? jointShade : 1);
  return [value, value * (0.97 + 0.03 * tone), value * (0.94 + 0.06 * tone)];
}

function sampleBrick(u: number, v: number): Texel {
  const rowIndex = Math.floor(v * 32);
  const column = u * 10 + (rowIndex % 2) / 2;
  const grain = 0.9 + 0.16 * sampleNoise(u * 240, v * 240);
  if ((v * 32) % 1 < 0.125 || column % 1 < 0.04) return [0.84 * grain, 0.86 * grain, 0.88 * grain];
  const tone = hashCell(Math.floor(column) % 10, rowIndex);
  const value = (0.7 + 0.22 * tone) * grain;
  return [value, value * (0.8 + 0.12 * tone), value * (0.7 + 0.14 * tone)];
}

function sampleRoofTile(u: number, v: number): Texel {
  const tone = hashCell(Math.floor(u * 10), Math.floor(v * 6));
  const barrelShade = 0.5 + 0.5 * Math.sin(((u * 10) % 1) * Math.PI) ** 0.7;
  const lapShade = (v * 6) % 1 > 0.92 ? 0.6 : 1;
  const value = (0.74 + 0.16 * tone + 0.1 * sampleNoise(u * 90, v * 90)) * barrelShade * lapShade;
  return [value, value * (0.88 + 0.12 * tone), value * (0.82 + 0.18 * tone)];
}

function samplePaving(u: number, v: number): Texel {
  const isJoint = (u * 4) % 1 < 0.012 || (v * 2) % 1 < 0.006;
  const tone = hashCell(Math.floor(u * 4), Math.floor(v * 2));
  return createGrey(isJoint ? 0.66 : 0.85 + 0.05 * tone + 0.1 * sampleFractalNoise(u * 30, v * 14, 4));
}

const TEXEL_SAMPLERS = {
  boards: (u, v) => sampleTimber(u, v, 20, 0.42),
  floorboards: (u, v) => sampleTimber(u, v, 14, 0.8),
  battens: (u) => createGrey((u * 8) % 1 < 0.035 ? 0.68 : (u * 8) % 1 < 0.17 ? 1 : 0.95),
  siding: (_, v) => createGrey((v * 16) % 1 > 0.92 ? 0.58 : 0.98 - 0.07 * ((v * 16) % 1)),
  render: (u, v) => createGrey(0.93 + 0.06 * sampleFractalNoise(u * 70, v * 70, 3)),
  metal: (u, v) => createGrey((u * 6) % 1 < 0.03 ? 0.7 : 0.9 + 0.08 * sampleNoise(u * 18, v * 2)),
  brick: sampleBrick,
  roofTile: sampleRoofTile,
  paving: samplePaving,
} satisfies Record<string, (u: number, v: number) => Texel>;

export type TextureName = keyof typeof TEXEL_SAMPLERS;

/** Returns TEXTURE_SIZE_PX² RGB texels, row by row. */
export function generateTexture(name: TextureName): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(TEXTURE_SIZE_PX ** 2 * 3);
  for (let index = 0; index < TEXTURE_SIZE_PX ** 2; index++) {
    const u = (index % TEXTURE_SIZE_PX) / TEXTURE_SIZE_PX;
    const v = Math.floor(index / TEXTURE_SIZE_PX) / TEXTURE_SIZE_PX;
    const texel = TEXEL_SAMPLERS[name](u, v);
    for (let channel = 0; channel < 3; channel++) pixels[index * 3 + channel] = texel[channel] * 255;
  }
  return pixels;
}
