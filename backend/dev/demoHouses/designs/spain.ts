import type { HouseDesign } from '../generator/houseDesign.ts';

export const cala: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.6, 3.2], left: ['window'] },
      { kind: 'bedroom', bounds: [0, 3.2, 3.6, 6.4], front: ['slot', 'slot'] },
      { kind: 'bathroom', bounds: [3.6, 0, 5.8, 2], back: ['clerestory'] },
      { kind: 'hall', bounds: [3.6, 2, 5.8, 6.4], front: ['entrance'] },
      { kind: 'kitchen', bounds: [5.8, 0, 9, 3.2] },
      { kind: 'dining', bounds: [5.8, 3.2, 9, 7.4], front: ['glazing'] },
      { kind: 'living', bounds: [9, 3.2, 13, 7.4], front: ['glazing'], right: ['glazing'] },
    ],
  ],
  roofs: [
    { type: 'flat', bounds: [0, 0, 9, 6.4], pitchDeg: 0, cladding: 'whiteRender' },
    { type: 'flat', bounds: [5.8, 3.2, 13, 7.4], pitchDeg: 0, cladding: 'whiteRender' },
  ],
  eaveDepthM: 0.3,
  terrace: {
    bounds: [5.64, 7.56, 13.16, 10.8],
    surface: 'limestone',
    pergolaBounds: [5.64, 7.56, 13.16, 10.8],
  },
  finishes: {
    cladding: 'whiteRender',
    roofing: 'limestone',
    trim: 'oak',
    ceiling: 'plaster',
    cabinets: 'linen',
    textile: 'navy',
  },
};

export const olivar: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.4, 3.4], left: ['window'] },
      { kind: 'bedroom', bounds: [3.4, 0, 6.8, 3.4], back: ['window'] },
      { kind: 'bathroom', bounds: [6.8, 0, 9, 3.4], back: ['clerestory'] },
      { kind: 'kitchen', bounds: [9, 0, 13.4, 3.4], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3.4, 2.1, 5.6], left: ['clerestory'] },
      { kind: 'hall', bounds: [2.1, 3.4, 4.6, 5.6] },
      { kind: 'bedroom', bounds: [0, 5.6, 4.6, 9.8], front: ['slot', 'slot'], left: ['window'] },
      { kind: 'living', bounds: [4.6, 3.4, 9.4, 7.8], front: ['glazing'] },
      {
        kind: 'dining',
        bounds: [9.4, 3.4, 13.4, 7.8],
        front: ['glazing', 'entrance'],
        right: ['slot', 'slot'],
      },
    ],
  ],
  roofs: [{ type: 'hip', bounds: [0, 0, 13.4, 9.8], pitchDeg: 23 }],
  eaveDepthM: 0.5,
  terrace: {
    bounds: [4.76, 7.96, 13.56, 11.6],
    surface: 'limestone',
    posts: [
      [9.2, 9.8],
      [13.4, 9.8],
    ],
  },
  finishes: {
    cladding: 'whiteRender',
    roofing: 'terracotta',
    trim: 'walnut',
    ceiling: 'plaster',
    cabinets: 'olive',
    textile: 'ochre',
  },
};

export const almendro: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.8, 3.4], left: ['window'] },
      { kind: 'bedroom', bounds: [3.8, 0, 7.4, 3.4], back: ['window'] },
      { kind: 'bathroom', bounds: [7.4, 0, 9.8, 3.4], back: ['clerestory'] },
      { kind: 'kitchen', bounds: [9.8, 0, 15.6, 3.4], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3.4, 2.4, 5.6], left: ['clerestory'] },
      { kind: 'hall', bounds: [2.4, 3.4, 5.2, 5.6] },
      { kind: 'bedroom', bounds: [0, 5.6, 3.8, 8.8], left: ['window'] },
      { kind: 'hall', bounds: [3.8, 5.6, 5.2, 8.8] },
      {
        kind: 'bedroom',
        bounds: [0, 8.8, 5.2, 12.6],
        front: ['slot', 'slot'],
        right: ['glazing'],
        cladding: 'buffBrick',
      },
      { kind: 'hall', bounds: [5.2, 3.4, 7.4, 7.8], front: ['entrance'] },
      { kind: 'living', bounds: [7.4, 3.4, 12, 7.8], front: ['glazing'] },
      { kind: 'dining', bounds: [12, 3.4, 15.6, 7.8], front: ['glazing'], right: ['slot', 'slot'] },
    ],
  ],
  roofs: [
    { type: 'hip', bounds: [0, 0, 15.6, 7.8], pitchDeg: 24 },
    { type: 'hip', bounds: [0, 1, 5.2, 12.6], pitchDeg: 24, cladding: 'buffBrick' },
  ],
  eaveDepthM: 0.55,
  terrace: { bounds: [5.36, 7.96, 15.76, 12], surface: 'limestone', pergolaBounds: [7.4, 7.96, 15.76, 11.6] },
  finishes: {
    cladding: 'sandRender',
    roofing: 'terracotta',
    trim: 'walnut',
    ceiling: 'plaster',
    cabinets: 'ceramic',
    textile: 'rust',
  },
};
