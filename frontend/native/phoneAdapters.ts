import type { DeviceAdapters } from './deviceAdapters';
import { phoneAr } from './phone/ar';
import { phoneCamera } from './phone/camera';
import { phoneLocation } from './phone/location';
import { phoneMap } from './phone/map';
import { phoneMediaLibrary } from './phone/mediaLibrary';
import { phoneFiles } from './phone/phoneFiles';
import { phoneSharing } from './phone/sharing';

export const phoneAdapters: DeviceAdapters = {
  ar: phoneAr,
  camera: phoneCamera,
  files: phoneFiles,
  location: phoneLocation,
  map: phoneMap,
  mediaLibrary: phoneMediaLibrary,
  sharing: phoneSharing,
};
