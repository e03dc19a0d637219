import { skipToken, useQuery } from '@tanstack/react-query';
import type { Coordinates } from '../../geometry/sunPosition';
import { requestApi } from '../../services/apiClient';
import type { Project } from '../../types/project';
import { usePlaceSearch, type Place } from '../location/usePlaceSearch';

export function getPlaceLabel({ type, name, adminName }: Place): string {
  return type === 'town' && adminName ? `${name}, ${adminName}` : name;
}

/** The name of the region that holds the project's plot. The plot's own label can be a street address. */
export function useProjectRegionName(project: Project | undefined): string | undefined {
  const query = project && { lat: project.lat, lng: project.lng };
  const { data } = useQuery({
    queryKey: ['regionNameAt', query],
    queryFn: query
      ? async ({ signal }) =>
          (await requestApi('get', '/regions/at', { query, signal })).region?.adminName ?? null
      : skipToken,
  });
  return data ?? undefined;
}

/** The places that `regionLabel` may mean. A label that names one of them exactly leaves nothing to suggest. */
export function useRegionCandidates(regionLabel: string): { suggestions: Place[]; locations: Coordinates[] } {
  const places = usePlaceSearch(regionLabel.split(',')[0]).data ?? [];
  const exactPlaces = places.filter((place) => getPlaceLabel(place) === regionLabel.trim());
  if (exactPlaces.length > 0) return { suggestions: [], locations: exactPlaces };
  return { suggestions: places, locations: places };
}
