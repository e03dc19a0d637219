import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '../../geometry/sunPosition';
import { requestApi } from '../../services/apiClient';

/** True when the model's company works at none of `locations`. False while that is unknown, as it is offline. */
export function useIsOutOfArea(modelId: string, locations: Coordinates[]): boolean {
  const coordinates = locations.map(({ lat, lng }) => ({ lat, lng }));
  const { data } = useQuery({
    queryKey: ['isOutOfArea', modelId, coordinates],
    async queryFn({ signal }) {
      for (const point of coordinates) {
        const { items } = await requestApi('get', '/models', { query: { ids: modelId, ...point }, signal });
        if (items.length > 0) return false;
      }
      return coordinates.length > 0;
    },
  });
  return data ?? false;
}
