import { boldo, peumo, quillay } from './designs/centralChile.ts';
import { araucaria, coigue, lenga } from './designs/southernChile.ts';
import { almendro, cala, olivar } from './designs/spain.ts';
import { alder, hawthorn, juniper } from './designs/unitedStates.ts';

export const demoHouses = {
  lenga,
  boldo,
  olivar,
  alder,
  coigue,
  peumo,
  cala,
  juniper,
  araucaria,
  quillay,
  almendro,
  hawthorn,
};

export type DemoHouseName = keyof typeof demoHouses;

export const PICTURE_VIEWS = ['front', 'terrace', 'interior'] as const;

export type PictureView = (typeof PICTURE_VIEWS)[number];

export function getPicturePath(houseName: DemoHouseName, view: PictureView): string {
  return `${import.meta.dirname}/pictures/${houseName}-${view}.jpg`;
}
