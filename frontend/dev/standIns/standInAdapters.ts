import type { DeviceAdapters } from '../../native/deviceAdapters';
import { browserPickers } from './pickers';
import { arStandIn, cameraStandIn, mediaLibraryStandIn, sharingStandIn } from './ar/standIns';
import { browserFiles } from './files';
import { browserTextures } from './textures';
import { castStandIn } from './cast';
import { browserAppearance } from './appearance';
import { locationStandIn } from './location';
import { OutlineMapView } from './map/OutlineMapView';
import { appleSignInStandIn, googleSignInStandIn, tokenStorageStandIn } from './signIn';

export const standInAdapters: DeviceAdapters = {
  appearance: browserAppearance,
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
