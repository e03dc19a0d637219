import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { BoundingBox, Coordinates, RegionName } from '../schemas/placeSchemas.ts';

// The format of the files that scripts/buildPlaceData.ts writes.

export const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');
export const COORDINATE_DECIMALS = 3;

export interface BundledRegion extends RegionName {
  /** The region's name and its alternative names, each from `toSearchText`. */
  searchNames: string[];
  /** The population of its towns. */
  population: number;
  center: Coordinates;
  bbox: BoundingBox;
  /** Polygons, as lists of rings in the encoded polyline format. */
  encodedPolygons: string[][];
}

export type BundledTown = [
  name: string,
  searchName: string,
  countryCode: string,
  regionIndex: number | null,
  lat: number,
  lng: number,
  population: number,
];

export function readDataFile<Row>(fileName: 'regions.json.gz' | 'towns.json.gz'): Row[] {
  return JSON.parse(gunzipSync(readFileSync(path.join(DATA_DIRECTORY, fileName))).toString());
}
