import type { ProjectFields } from '../types/project';

/** A north-facing house near Temuco, for both unit and end-to-end tests. */
export const SAMPLE_PROJECT_FIELDS: Omit<ProjectFields, 'model'> = {
  name: 'Lake house',
  plotLabel: 'Lot 12',
  plotWidthM: 30,
  plotDepthM: 40,
  plotHeadingDeg: 0,
  lat: -38.7,
  lng: -72.6,
  timeZone: 'America/Santiago',
  offsetX: 0,
  offsetZ: 0,
  elevationM: 0,
  headingDeg: 0,
  pool: null,
  anchor: null,
};
