import type { DemoHouseName, PictureView } from './demoHouses.ts';
import { type Landscape, LANDSCAPES } from './landscape/landscapes.ts';
import type { View } from './renderer/camera.ts';

/** Bearings are measured from the front (+Z) towards the right (+X). */
export interface PictureSetup {
  landscape: Landscape;
  hasPool: boolean;
  cameraBearingDeg: number;
  sunBearingDeg: number;
  /** Where the interior camera stands on the ground floor, and the point that it faces. */
  interior: [x: number, z: number, targetX: number, targetZ: number];
  interiorExposure: number;
}

const { southernChile, centralChile, spain, pacificNorthwest } = LANDSCAPES;

export const pictureSetups: Record<DemoHouseName, PictureSetup> = {
  coigue: {
    landscape: southernChile,
    hasPool: false,
    cameraBearingDeg: -30,
    sunBearingDeg: 42,
    interior: [5.1, 4.4, 0, 4.5],
    interiorExposure: 1.6,
  },
  lenga: {
    landscape: southernChile,
    hasPool: false,
    cameraBearingDeg: 32,
    sunBearingDeg: -42,
    interior: [5.15, 6.7, 12, 3.6],
    interiorExposure: 1.8,
  },
  araucaria: {
    landscape: southernChile,
    hasPool: false,
    cameraBearingDeg: -28,
    sunBearingDeg: 44,
    interior: [5, 5.6, 0.6, 8.8],
    interiorExposure: 1.9,
  },
  quillay: {
    landscape: centralChile,
    hasPool: false,
    cameraBearingDeg: 30,
    sunBearingDeg: -40,
    interior: [8.6, 2.4, 4.6, 5.6],
    interiorExposure: 1.8,
  },
  boldo: {
    landscape: centralChile,
    hasPool: true,
    cameraBearingDeg: 20,
    sunBearingDeg: 62,
    interior: [5.7, 5.9, 14, 3.9],
    interiorExposure: 1.7,
  },
  peumo: {
    landscape: centralChile,
    hasPool: true,
    cameraBearingDeg: 28,
    sunBearingDeg: -42,
    interior: [8.7, 5.7, 14, 5.3],
    interiorExposure: 1.05,
  },
  cala: {
    landscape: spain,
    hasPool: true,
    cameraBearingDeg: 24,
    sunBearingDeg: -46,
    interior: [8.3, 5.3, 13, 4.9],
    interiorExposure: 1.2,
  },
  olivar: {
    landscape: spain,
    hasPool: false,
    cameraBearingDeg: 28,
    sunBearingDeg: -30,
    interior: [4.9, 6.8, 12, 4.4],
    interiorExposure: 1.7,
  },
  almendro: {
    landscape: spain,
    hasPool: true,
    cameraBearingDeg: 16,
    sunBearingDeg: 60,
    interior: [6.6, 6.7, 15, 5.2],
    interiorExposure: 1.7,
  },
  juniper: {
    landscape: pacificNorthwest,
    hasPool: false,
    cameraBearingDeg: 32,
    sunBearingDeg: -38,
    interior: [3.9, 3.4, 9.4, 3.2],
    interiorExposure: 1.45,
  },
  alder: {
    landscape: pacificNorthwest,
    hasPool: false,
    cameraBearingDeg: 18,
    sunBearingDeg: 62,
    interior: [7, 6.5, 15, 4.6],
    interiorExposure: 1.55,
  },
  hawthorn: {
    landscape: pacificNorthwest,
    hasPool: false,
    cameraBearingDeg: 26,
    sunBearingDeg: -42,
    interior: [10.6, 6.6, 16, 6],
    interiorExposure: 1.1,
  },
};

interface OnboardingPicture {
  fileName: string;
  houseName: DemoHouseName;
  view: PictureView;
  /** Adapts the 3:2 view to a 4:5 picture. */
  framing: Partial<View>;
}

export const onboardingPictures: OnboardingPicture[] = [
  {
    fileName: 'onboarding-1.jpg',
    houseName: 'coigue',
    view: 'front',
    framing: { focalRatio: 1.3, horizonRatio: 0.62 },
  },
  {
    fileName: 'onboarding-2.jpg',
    houseName: 'peumo',
    view: 'terrace',
    framing: { focalRatio: 1, horizonRatio: 0.55 },
  },
  {
    fileName: 'onboarding-3.jpg',
    houseName: 'araucaria',
    view: 'interior',
    framing: { focalRatio: 0.95, horizonRatio: 0.42 },
  },
];
