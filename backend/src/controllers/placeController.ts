import { searchPlaces } from '../geo/placeSearch.ts';
import { findRegionAt, findRegionByName } from '../geo/regionIndex.ts';
import { getRegionOutline, getViewportOutlines } from '../geo/regionOutline.ts';
import { createNotFoundError } from '../http/apiError.ts';
import type {
  Coordinates,
  Place,
  PlaceQuery,
  RegionName,
  RegionOutline,
  ViewportQuery,
} from '../schemas/placeSchemas.ts';

export async function listPlaces({ query }: { query: PlaceQuery }): Promise<{ items: Place[] }> {
  return { items: searchPlaces(query) };
}

export async function listRegions({ query }: { query: ViewportQuery }): Promise<{ items: RegionOutline[] }> {
  return { items: getViewportOutlines([query.west, query.south, query.east, query.north]) };
}

export async function getRegionByName({ query }: { query: RegionName }): Promise<RegionOutline> {
  const region = findRegionByName(query);
  if (!region) throw createNotFoundError('Region');
  return getRegionOutline(region);
}

export async function getRegionAtPoint({
  query,
}: {
  query: Coordinates;
}): Promise<{ region: RegionOutline | null }> {
  const region = findRegionAt(query);
  return { region: region ? getRegionOutline(region) : null };
}
