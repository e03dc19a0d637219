import type { UseQueryOptions } from '@tanstack/react-query';
import type { HouseShade } from '../../../backend/src/rules/houseShade';
import type { FilesAdapter } from '../../native/adapters/files';
import { loadHouseShade } from '../../services/houseShade';
import type { ModelVersion } from '../../types/catalog';

/** Not persisted: the file is stored beside the version's 3D files. */
export function getHouseShadeQuery(files: FilesAdapter, version: ModelVersion): UseQueryOptions<HouseShade> {
  return {
    queryKey: ['houseShade', version.id],
    queryFn: () => loadHouseShade(files, version),
    staleTime: Infinity,
    // The parsed height map takes up to a megabyte.
    gcTime: 0,
  };
}
