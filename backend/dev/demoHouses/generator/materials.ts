import type { TextureName } from './textures.ts';

export interface MaterialDefinition {
  /** sRGB hexadecimal. */
  color: string;
  texture?: TextureName;
  /** Defaults to DEFAULT_ROUGHNESS. */
  roughness?: number;
  opacity?: number;
}

export const DEFAULT_ROUGHNESS = 0.9;

// The import classifies geometry by node and material names, so only `glass` names a building element.
const definitions = {
  cedar: { color: '#d19a62', texture: 'boards' },
  larch: { color: '#e6c396', texture: 'boards' },
  charredTimber: { color: '#45423f', texture: 'boards' },
  weatheredTimber: { color: '#c2a88a', texture: 'boards' },
  oxideTimber: { color: '#a04a38', texture: 'boards' },
  whiteBattens: { color: '#f4f2ec', texture: 'battens' },
  sageSiding: { color: '#75857a', texture: 'siding' },
  whiteRender: { color: '#f6f3ec', texture: 'render' },
  sandRender: { color: '#e6d0ae', texture: 'render' },
  redBrick: { color: '#c4957e', texture: 'brick' },
  buffBrick: { color: '#e8dcc0', texture: 'brick' },
  darkMetal: { color: '#4a4f55', texture: 'metal', roughness: 0.5 },
  zinc: { color: '#9aa1a6', texture: 'metal', roughness: 0.5 },
  terracotta: { color: '#cf8a60', texture: 'roofTile' },
  limestone: { color: '#e6dbc8', texture: 'paving' },
  oakBoards: { color: '#e2c39c', texture: 'floorboards', roughness: 0.45 },
  concrete: { color: '#9d9a93' },
  plaster: { color: '#f1eee8' },
  pine: { color: '#dcb987' },
  oak: { color: '#b98d5d' },
  walnut: { color: '#6d4a32' },
  graphite: { color: '#27292c', roughness: 0.5 },
  ceramic: { color: '#f5f4f0', roughness: 0.3 },
  linen: { color: '#ddd5c6' },
  wool: { color: '#b9ad9a' },
  rust: { color: '#b2603c' },
  ochre: { color: '#cf9a42' },
  olive: { color: '#6f7d5f' },
  navy: { color: '#3b5068' },
  leaf: { color: '#47702f' },
  glass: { color: '#b8d0d8', roughness: 0.05, opacity: 0.22 },
} satisfies Record<string, MaterialDefinition>;

export type MaterialName = keyof typeof definitions;

export const MATERIALS: Record<MaterialName, MaterialDefinition> = definitions;
