import type { HouseDesign } from '../generator/houseDesign.ts';

export const quillay: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.6, 3], left: ['window'] },
      { kind: 'bedroom', bounds: [0, 3, 3.6, 6.2], front: ['window'], cladding: 'charredTimber' },
      { kind: 'bathroom', bounds: [3.6, 0, 6.6, 1.8], back: ['clerestory'] },
      { kind: 'hall', bounds: [3.6, 1.8, 6.6, 3] },
      { kind: 'kitchen', bounds: [6.6, 0, 10.4, 3], right: ['window'] },
      { kind: 'living', bounds: [3.6, 3, 7.2, 6.2], front: ['glazing'] },
      { kind: 'dining', bounds: [7.2, 3, 10.4, 6.2], front: ['slot', 'entrance'], right: ['glazing'] },
    ],
  ],
  roofs: [{ type: 'shed', bounds: [0, 0, 10.4, 6.2], pitchDeg: 8 }],
  eaveDepthM: 0.8,
  terrace: { bounds: [3, 6.36, 10.56, 9.2], surface: 'weatheredTimber' },
  finishes: {
    cladding: 'larch',
    roofing: 'zinc',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'ceramic',
    textile: 'navy',
  },
};

export const boldo: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.4, 3.2], left: ['window'] },
      { kind: 'bathroom', bounds: [3.4, 0, 5.6, 3.2], back: ['clerestory'] },
      { kind: 'bedroom', bounds: [5.6, 0, 9.8, 3.2], back: ['window'] },
      { kind: 'kitchen', bounds: [9.8, 0, 14.6, 3.2], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3.2, 2.2, 7.4], left: ['clerestory'], doorSide: 'front' },
      { kind: 'hall', bounds: [2.2, 3.2, 4.4, 7.4] },
      {
        kind: 'bedroom',
        bounds: [0, 7.4, 4.4, 11.4],
        front: ['window'],
        right: ['glazing'],
        cladding: 'cedar',
      },
      { kind: 'hall', bounds: [4.4, 3.2, 6.8, 7.4], front: ['entrance'] },
      { kind: 'living', bounds: [6.8, 3.2, 11.2, 7.4], front: ['glazing'] },
      { kind: 'dining', bounds: [11.2, 3.2, 14.6, 7.4], front: ['glazing'], right: ['glazing'] },
    ],
  ],
  roofs: [
    { type: 'flat', bounds: [0, 0, 14.6, 7.4], pitchDeg: 0 },
    { type: 'flat', bounds: [0, 7.4, 4.4, 11.4], pitchDeg: 0, abuttingSide: 'back' },
  ],
  eaveDepthM: 0.7,
  terrace: { bounds: [4.56, 7.56, 14.76, 11.4], surface: 'weatheredTimber' },
  finishes: {
    cladding: 'whiteRender',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'graphite',
    textile: 'rust',
  },
};

export const peumo: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bathroom', bounds: [0, 0, 3.4, 2], left: ['clerestory'] },
      { kind: 'bedroom', bounds: [0, 2, 3.4, 5.2], left: ['window'] },
      { kind: 'study', bounds: [0, 5.2, 3.4, 8], front: ['window'] },
      { kind: 'hall', bounds: [3.4, 0, 4.8, 8], front: ['entrance'] },
      { kind: 'hall', bounds: [4.8, 0, 5.9, 1.2] },
      { kind: 'stair', bounds: [4.8, 1.2, 5.9, 5] },
      { kind: 'hall', bounds: [4.8, 5, 5.9, 8] },
      { kind: 'kitchen', bounds: [5.9, 0, 9.6, 3.6] },
      { kind: 'dining', bounds: [5.9, 3.6, 9.6, 8], front: ['glazing'] },
      { kind: 'living', bounds: [9.6, 3.6, 14.2, 8], front: ['glazing'], right: ['glazing'] },
    ],
    [
      { kind: 'bedroom', bounds: [0, 0, 3.4, 3.2], left: ['window'], cladding: 'cedar' },
      { kind: 'bathroom', bounds: [0, 3.2, 3.4, 5], left: ['clerestory'], cladding: 'cedar' },
      { kind: 'bedroom', bounds: [0, 5, 4.8, 9], front: ['slot', 'window'], cladding: 'cedar' },
      { kind: 'hall', bounds: [3.4, 0, 4.8, 5], cladding: 'cedar' },
      { kind: 'hall', bounds: [4.8, 0, 5.9, 1.2], cladding: 'cedar' },
      { kind: 'stairwell', bounds: [4.8, 1.2, 5.9, 5] },
      { kind: 'hall', bounds: [5.9, 0, 7.3, 5], back: ['slot'], cladding: 'cedar' },
      { kind: 'bathroom', bounds: [7.3, 0, 9.6, 5], right: ['clerestory'], cladding: 'cedar' },
      { kind: 'bedroom', bounds: [4.8, 5, 9.6, 9], front: ['glazing'], right: ['window'], cladding: 'cedar' },
    ],
  ],
  roofs: [
    { type: 'flat', bounds: [0, 0, 9.6, 9], pitchDeg: 0 },
    { type: 'flat', bounds: [9.6, 3.6, 14.2, 8], pitchDeg: 0, floorIndex: 0, abuttingSide: 'left' },
  ],
  eaveDepthM: 0.45,
  terrace: { bounds: [5.9, 8.16, 14.36, 11.8], surface: 'limestone' },
  finishes: {
    cladding: 'whiteRender',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'plaster',
    cabinets: 'walnut',
    textile: 'olive',
  },
};
