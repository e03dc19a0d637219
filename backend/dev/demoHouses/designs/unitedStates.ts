import type { HouseDesign } from '../generator/houseDesign.ts';

export const juniper: HouseDesign = {
  language: 'en',
  floors: [
    [
      { kind: 'bathroom', bounds: [0, 0, 3.2, 2], left: ['clerestory'] },
      { kind: 'bedroom', bounds: [0, 2, 3.2, 5.4], front: ['window'], left: ['slot'], doorSide: 'right' },
      { kind: 'hall', bounds: [3.2, 0, 4.9, 5.4], front: ['entrance'], cladding: 'cedar' },
      { kind: 'kitchen', bounds: [4.9, 0, 9.4, 2], cladding: 'cedar' },
      {
        kind: 'living',
        bounds: [4.9, 2, 9.4, 5.4],
        front: ['glazing'],
        right: ['window'],
        cladding: 'cedar',
      },
    ],
  ],
  roofs: [{ type: 'shed', bounds: [0, 0, 9.4, 5.4], pitchDeg: 11, cladding: 'charredTimber' }],
  eaveDepthM: 0.9,
  terrace: { bounds: [3, 5.56, 9.56, 8.4], surface: 'weatheredTimber' },
  finishes: {
    cladding: 'charredTimber',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'larch',
    cabinets: 'olive',
    textile: 'ochre',
  },
};

export const alder: HouseDesign = {
  language: 'en',
  floors: [
    [
      { kind: 'bedroom', bounds: [0, 0, 3.8, 3.4], left: ['window'] },
      { kind: 'bedroom', bounds: [3.8, 0, 7.6, 3.4], back: ['window'] },
      { kind: 'bathroom', bounds: [7.6, 0, 10, 3.4], back: ['clerestory'] },
      { kind: 'kitchen', bounds: [10, 0, 15.4, 3.4], right: ['window'] },
      { kind: 'bathroom', bounds: [0, 3.4, 2.4, 7.6], left: ['clerestory'], doorSide: 'front' },
      { kind: 'hall', bounds: [2.4, 3.4, 5.4, 7.6] },
      { kind: 'bedroom', bounds: [0, 7.6, 5.4, 11.6], front: ['slot', 'window', 'slot'], right: ['window'] },
      { kind: 'hall', bounds: [5.4, 3.4, 7.6, 7.6], front: ['entrance'] },
      { kind: 'living', bounds: [7.6, 3.4, 12, 7.6], front: ['glazing'] },
      { kind: 'dining', bounds: [12, 3.4, 15.4, 7.6], front: ['glazing'], right: ['window'] },
    ],
  ],
  roofs: [
    { type: 'gable', bounds: [0, 0, 15.4, 7.6], pitchDeg: 36 },
    { type: 'gable', bounds: [0, 3.8, 5.4, 11.6], pitchDeg: 42, ridgeAxis: 'z', abuttingSide: 'back' },
  ],
  eaveDepthM: 0.4,
  terrace: { bounds: [5.56, 7.76, 15.56, 11], surface: 'cedar' },
  finishes: {
    cladding: 'whiteBattens',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'plaster',
    cabinets: 'navy',
    textile: 'navy',
  },
};

export const hawthorn: HouseDesign = {
  language: 'en',
  floors: [
    [
      { kind: 'bathroom', bounds: [0, 0, 4, 2], left: ['clerestory'] },
      { kind: 'bedroom', bounds: [0, 2, 4, 5.6], left: ['window'] },
      { kind: 'study', bounds: [0, 5.6, 4, 8.8], front: ['window'] },
      { kind: 'hall', bounds: [4, 0, 5.6, 8.8], front: ['entrance'] },
      { kind: 'hall', bounds: [5.6, 0, 6.7, 1.4] },
      { kind: 'stair', bounds: [5.6, 1.4, 6.7, 5.2] },
      { kind: 'hall', bounds: [5.6, 5.2, 6.7, 8.8] },
      { kind: 'kitchen', bounds: [6.7, 0, 11.6, 4.4], right: ['window'] },
      { kind: 'dining', bounds: [6.7, 4.4, 11.6, 8.8], front: ['glazing'] },
      { kind: 'living', bounds: [11.6, 4.4, 16.2, 8.8], front: ['glazing'], right: ['glazing'] },
    ],
    [
      { kind: 'bedroom', bounds: [0, 0, 4, 3.2], left: ['window'], cladding: 'sageSiding' },
      { kind: 'bathroom', bounds: [0, 3.2, 4, 5.2], left: ['clerestory'], cladding: 'sageSiding' },
      { kind: 'bedroom', bounds: [0, 5.2, 5.6, 8.8], front: ['window', 'slot'], cladding: 'sageSiding' },
      { kind: 'hall', bounds: [4, 0, 5.6, 5.2], cladding: 'sageSiding' },
      { kind: 'hall', bounds: [5.6, 0, 6.7, 1.4], cladding: 'sageSiding' },
      { kind: 'stairwell', bounds: [5.6, 1.4, 6.7, 5.2] },
      { kind: 'hall', bounds: [6.7, 0, 8, 5.2], back: ['slot'], cladding: 'sageSiding' },
      { kind: 'bedroom', bounds: [8, 0, 11.6, 3.2], right: ['window'], cladding: 'sageSiding' },
      { kind: 'bathroom', bounds: [8, 3.2, 11.6, 5.2], right: ['clerestory'], cladding: 'sageSiding' },
      {
        kind: 'bedroom',
        bounds: [5.6, 5.2, 11.6, 8.8],
        front: ['window', 'window'],
        right: ['window'],
        cladding: 'sageSiding',
      },
    ],
  ],
  roofs: [
    { type: 'hip', bounds: [0, 0, 11.6, 8.8], pitchDeg: 26, cladding: 'sageSiding' },
    { type: 'flat', bounds: [11.6, 4.4, 16.2, 8.8], pitchDeg: 0, floorIndex: 0, abuttingSide: 'left' },
  ],
  eaveDepthM: 0.7,
  terrace: { bounds: [6.7, 8.96, 16.36, 12.2], surface: 'cedar', pergolaBounds: [6.7, 8.96, 11.6, 12.2] },
  finishes: {
    cladding: 'redBrick',
    roofing: 'darkMetal',
    trim: 'graphite',
    ceiling: 'plaster',
    cabinets: 'navy',
    textile: 'rust',
  },
};
