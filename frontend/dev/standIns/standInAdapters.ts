import type { DeviceAdapters } from '../../native/deviceAdapters';
import { arStandIn, cameraStandIn, mediaLibraryStandIn, sharingStandIn } from './ar/standIns';
import { browserFiles } from './browserFiles';

export const standInAdapters: DeviceAdapters = {
  ar: arStandIn,
  camera: cameraStandIn,
  files: browserFiles,
  mediaLibrary: mediaLibraryStandIn,
  sharing: sharingStandIn,
};
