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
  cedar: { color: '#b08a68', texture: 'boards' },
  larch: { color: '#d3bc9f', texture: 'boards' },
  charredTimber: { color: '#383a3c', texture: 'boards' },
  weatheredTimber: { color: '#b5a38e', texture: 'boards' },
  oxideTimber: { color: '#834940', texture: 'boards' },
  stainedTimber: { color: '#6f5644', texture: 'boards' },
  whiteBattens: { color: '#f4f2ec', texture: 'battens' },
  sageSiding: { color: '#6b7772', texture: 'siding' },
  whiteRender: { color: '#f6f3ec', texture: 'render' },
  sandRender: { color: '#e6d0ae', texture: 'render' },
  redBrick: { color: '#a88f84', texture: 'brick' },
  buffBrick: { color: '#dcdad0', texture: 'brick' },
  darkMetal: { color: '#3e4349', texture: 'metal', roughness: 0.5 },
  zinc: { color: '#9aa1a6', texture: 'metal', roughness: 0.5 },
  terracotta: { color: '#bd8868', texture: 'roofTile' },
  limestone: { color: '#e6dbc8', texture: 'paving' },
  oakBoards: { color: '#d9c2a4', texture: 'floorboards', roughness: 0.45 },
  concrete: { color: '#9d9a93' },
  plaster: { color: '#f1eee8' },
  pine: { color: '#dcb987' },
  oak: { color: '#b08f6a' },
  walnut: { color: '#574335' },
  graphite: { color: '#27292c', roughness: 0.5 },
  ceramic: { color: '#f5f4f0', roughness: 0.3 },
  linen: { color: '#ddd5c6' },
  wool: { color: '#a39884' },
  rust: { color: '#a5634a' },
  ochre: { color: '#bd9450' },
  olive: { color: '#6f7d5f' },
  navy: { color: '#3b5068' },
  leaf: { color: '#47702f' },
  glass: { color: '#b8d0d8', roughness: 0.05, opacity: 0.22 },
} satisfies Record<string, MaterialDefinition>;

export type MaterialName = keyof typeof definitions;

export const MATERIALS: Record<MaterialName, MaterialDefinition> = definitions;
