import type { DeviceAdapters } from '../../native/deviceAdapters';
import { arStandIn, cameraStandIn, mediaLibraryStandIn, sharingStandIn } from './ar/standIns';
import { browserFiles } from './browserFiles';
import { locationStandIn } from './location';
import { OutlineMapView } from './map/OutlineMapView';
import { appleSignInStandIn, googleSignInStandIn, tokenStorageStandIn } from './signInStandIns';

export const standInAdapters: DeviceAdapters = {
  ar: arStandIn,
  camera: cameraStandIn,
  files: browserFiles,
  location: locationStandIn,
  map: { MapView: OutlineMapView },
  mediaLibrary: mediaLibraryStandIn,
  sharing: sharingStandIn,
  tokenStorage: tokenStorageStandIn,
  appleSignIn: appleSignInStandIn,
  googleSignIn: googleSignInStandIn,
};
