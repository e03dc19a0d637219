import type { HouseDesign } from '../generator/houseDesign.ts';

export const coigue: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.8, 2.6], left: ['window'], doorSide: 'front' },
      { kind: 'bathroom', bounds: [3.8, 0, 6, 2.6], right: ['clerestory'] },
      { kind: 'living', bounds: [0, 2.6, 3.8, 6], front: ['glazing'], left: ['slot'], cladding: 'cedar' },
      { kind: 'kitchen', bounds: [3.8, 2.6, 6, 6], front: ['entrance'], cladding: 'cedar' },
    ],
  ],
  roofs: [{ type: 'gable', bounds: [0, 0, 6, 6], pitchDeg: 40, ridgeAxis: 'z', cladding: 'cedar' }],
  eaveDepthM: 0.4,
  terrace: { bounds: [-0.16, 6.16, 6.16, 8.8], surface: 'weatheredTimber' },
  finishes: {
    cladding: 'charredTimber',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'graphite',
    textile: 'rust',
  },
};

export const lenga: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.6, 3], left: ['window'] },
      { kind: 'bedroom', bounds: [3.6, 0, 6.6, 3], back: ['window'] },
      { kind: 'bathroom', bounds: [6.6, 0, 8.8, 3], back: ['clerestory'] },
      { kind: 'kitchen', bounds: [8.8, 0, 12.6, 3], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3, 2.2, 4.8], left: ['clerestory'] },
      { kind: 'hall', bounds: [2.2, 3, 5, 4.8] },
      { kind: 'bedroom', bounds: [0, 4.8, 5, 7.6], front: ['slot', 'window'], cladding: 'charredTimber' },
      { kind: 'living', bounds: [5, 3, 9.2, 7.6], front: ['glazing'] },
      { kind: 'dining', bounds: [9.2, 3, 12.6, 7.6], front: ['slot', 'entrance'], right: ['glazing'] },
    ],
  ],
  roofs: [{ type: 'gable', bounds: [0, 0, 12.6, 7.6], pitchDeg: 30 }],
  eaveDepthM: 0.6,
  terrace: { bounds: [4.6, 7.76, 12.76, 10.8], surface: 'weatheredTimber' },
  finishes: {
    cladding: 'cedar',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'olive',
    textile: 'olive',
  },
};

export const araucaria: HouseDesign = {
  language: 'es',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.8, 2.8], left: ['window'], doorSide: 'right' },
      { kind: 'hall', bounds: [3.8, 0, 5.2, 2.8] },
      { kind: 'bathroom', bounds: [5.2, 0, 8.4, 1.8], right: ['clerestory'] },
      { kind: 'hall', bounds: [5.2, 1.8, 8.4, 2.8] },
      { kind: 'kitchen', bounds: [0, 2.8, 4.2, 5.4], left: ['window'] },
      { kind: 'living', bounds: [0, 5.4, 4.2, 9.4], front: ['glazing'] },
      { kind: 'hall', bounds: [4.2, 2.8, 7.3, 6.6] },
      { kind: 'stair', bounds: [7.3, 2.8, 8.4, 6.6] },
      { kind: 'dining', bounds: [4.2, 6.6, 8.4, 9.4], front: ['glazing', 'entrance'], right: ['window'] },
    ],
    [
      { kind: 'bedroom', bounds: [0, 0, 4.2, 3.4], left: ['window'] },
      { kind: 'hall', bounds: [4.2, 0, 8.4, 2.8], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3.4, 4.2, 5.4], left: ['clerestory'] },
      { kind: 'hall', bounds: [4.2, 2.8, 7.3, 6.6] },
      { kind: 'stairwell', bounds: [7.3, 2.8, 8.4, 6.6], right: ['slot'] },
      { kind: 'bedroom', bounds: [0, 5.4, 4.2, 9.4], front: ['glazing'] },
      { kind: 'bedroom', bounds: [4.2, 6.6, 8.4, 9.4], front: ['window'], right: ['slot'] },
    ],
  ],
  roofs: [{ type: 'gable', bounds: [0, 0, 8.4, 9.4], pitchDeg: 34, ridgeAxis: 'z' }],
  eaveDepthM: 0.4,
  terrace: {
    bounds: [-0.16, 9.56, 8.56, 12.6],
    surface: 'weatheredTimber',
    pergolaBounds: [-0.16, 9.56, 8.56, 12.6],
  },
  finishes: {
    cladding: 'oxideTimber',
    roofing: 'zinc',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'navy',
    textile: 'ochre',
  },
};
