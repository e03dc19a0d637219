import type { DeviceAdapters } from '../../native/deviceAdapters';
import { browserFiles } from './browserFiles';

export const standInAdapters: DeviceAdapters = {
  files: browserFiles,
};
