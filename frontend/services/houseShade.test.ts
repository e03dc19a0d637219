import { createMemoryFiles } from '../testing/createMemoryFiles';
import { createDownloadableModel, EMPTY_SHADE } from '../testing/projectBuilders';
import { httpClient } from './apiClient';
import { loadHouseShade } from './houseShade';
import { clearModelCache, pinModelVersion } from './modelCache';

afterEach(() => jest.restoreAllMocks());

it("reads a saved project's shade without a connection", async () => {
  const files = createMemoryFiles();
  const { version } = createDownloadableModel(files);
  await pinModelVersion(files, version);
  await clearModelCache(files);
  jest.spyOn(httpClient, 'get').mockRejectedValue(new Error('offline'));

  expect(await loadHouseShade(files, version)).toEqual(EMPTY_SHADE);
});

it('fetches the shade of another model without its 3D files', async () => {
  const files = createMemoryFiles();
  jest.spyOn(httpClient, 'get').mockResolvedValue({ data: JSON.stringify(EMPTY_SHADE) });

  expect(await loadHouseShade(files, createDownloadableModel(files).version)).toEqual(EMPTY_SHADE);
  expect(files.download).not.toHaveBeenCalled();
});
