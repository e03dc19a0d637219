import AsyncStorage from '@react-native-async-storage/async-storage';
import { jobQueue } from '../queue/appQueue';
import { hasUnsentWork } from './accountData';

test('a queue that could not be read counts as unsent work', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(jobQueue.store.loadJobs()).rejects.toThrow('SQLITE_BUSY');

  expect(hasUnsentWork('ana')).toBe(true);
});
