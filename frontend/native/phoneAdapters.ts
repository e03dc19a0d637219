import type { DeviceAdapters } from './deviceAdapters';
import { phoneFiles } from './phone/phoneFiles';

export const phoneAdapters: DeviceAdapters = {
  files: phoneFiles,
};
