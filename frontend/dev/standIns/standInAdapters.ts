import type { DeviceAdapters } from '../../native/deviceAdapters';
import { browserPickers } from './browserPickers';
import { arStandIn, cameraStandIn, mediaLibraryStandIn, sharingStandIn } from './ar/standIns';
import { browserFiles } from './browserFiles';
import { browserTextures } from './browserTextures';
import { castStandIn } from './castStandIn';
import { locationStandIn } from './location';
import { OutlineMapView } from './map/OutlineMapView';
import { appleSignInStandIn, googleSignInStandIn, tokenStorageStandIn } from './signInStandIns';

export const standInAdapters: DeviceAdapters = {
  ar: arStandIn,
  camera: cameraStandIn,
  cast: castStandIn,
  files: browserFiles,
  location: locationStandIn,
  map: { MapView: OutlineMapView },
  mediaLibrary: mediaLibraryStandIn,
  pickers: browserPickers,
  sharing: sharingStandIn,
  tokenStorage: tokenStorageStandIn,
  appleSignIn: appleSignInStandIn,
  googleSignIn: googleSignInStandIn,
  textures: browserTextures,
};
