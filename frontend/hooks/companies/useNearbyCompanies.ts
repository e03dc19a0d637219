import { skipToken, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Coordinates } from '../../geometry/sunPosition';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { ApiSchemas } from '../../types/apiOperations';

export interface NearbyCompany extends Omit<ApiSchemas['NearbyCompany'], 'outlineIndex'> {
  /** The service region that contains the point. */
  outline: ApiSchemas['RegionOutline'];
}

/** About 100 m: enough for a service region, and stable between GPS fixes, so the cached list is reused. */
function roundCoordinate(valueDeg: number): number {
  return Number(valueDeg.toFixed(3));
}

function mergePages({ pages }: { pages: ApiSchemas['NearbyCompanyPage'][] }): NearbyCompany[] {
  return pages.flatMap(({ items, outlines }) =>
    items.map(({ outlineIndex, ...company }) => ({ ...company, outline: outlines[outlineIndex] })),
  );
}

export function useNearbyCompanies(coordinates: Coordinates | null): UseInfiniteQueryResult<NearbyCompany[]> {
  const point = coordinates && {
    lat: roundCoordinate(coordinates.lat),
    lng: roundCoordinate(coordinates.lng),
  };
  return useInfiniteQuery({
    queryKey: ['nearbyCompanies', point],
    queryFn: point
      ? ({ pageParam, signal }) =>
          requestApi('get', '/companies/near', {
            query: { ...point, cursor: pageParam },
            signal,
          })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    meta: PERSISTED_QUERY,
  });
}
