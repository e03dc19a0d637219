import type { DeviceAdapters } from './deviceAdapters';
import { phoneAr } from './phone/ar';
import { phoneCamera } from './phone/camera';
import { phoneMediaLibrary } from './phone/mediaLibrary';
import { phoneFiles } from './phone/phoneFiles';
import { phoneSharing } from './phone/sharing';

export const phoneAdapters: DeviceAdapters = {
  ar: phoneAr,
  camera: phoneCamera,
  files: phoneFiles,
  mediaLibrary: phoneMediaLibrary,
  sharing: phoneSharing,
};
