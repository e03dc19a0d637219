import { type HouseShade, SHADE_FILE_NAME } from '../../backend/src/rules/houseShade';
import type { FilesAdapter } from '../native/adapters/files';
import type { ModelVersion } from '../types/catalog';
import { httpClient } from './apiClient';
import { findStoredVersionDirectory } from './modelCache';

/** Reads the file from the phone, or fetches it alone: Compare needs it without the 3D files. */
export async function loadHouseShade(files: FilesAdapter, version: ModelVersion): Promise<HouseShade> {
  const directory = await findStoredVersionDirectory(files, version);
  if (directory) {
    const bytes = await files.readBytes(await files.getUri(`${directory}/${SHADE_FILE_NAME}`));
    return JSON.parse(new TextDecoder().decode(bytes)) as HouseShade;
  }
  // `JSON.parse` rejects a Wi-Fi portal's page, which axios would return as a string.
  const response = await httpClient.get<string>(version.shadeFileUrl, { responseType: 'text' });
  return JSON.parse(response.data) as HouseShade;
}
