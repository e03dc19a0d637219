import type { DeviceAdapters } from './deviceAdapters';
import { phoneAppearance } from './phone/appearance';
import { phoneAppleSignIn } from './phone/appleSignIn';
import { phoneAr } from './phone/ar';
import { phoneCamera } from './phone/camera';
import { phoneGoogleSignIn } from './phone/googleSignIn';
import { phoneLocation } from './phone/location';
import { phoneMap } from './phone/map';
import { phoneMediaLibrary } from './phone/mediaLibrary';
import { phoneCast } from './phone/cast';
import { phoneFiles } from './phone/files';
import { phoneTextures } from './phone/textures';
import { phonePickers } from './phone/pickers';
import { phoneSharing } from './phone/sharing';
import { phoneTokenStorage } from './phone/tokenStorage';

export const phoneAdapters: DeviceAdapters = {
  appearance: phoneAppearance,
  ar: phoneAr,
  camera: phoneCamera,
  cast: phoneCast,
  files: phoneFiles,
  location: phoneLocation,
  map: phoneMap,
  mediaLibrary: phoneMediaLibrary,
  pickers: phonePickers,
  sharing: phoneSharing,
  tokenStorage: phoneTokenStorage,
  appleSignIn: phoneAppleSignIn,
  googleSignIn: phoneGoogleSignIn,
  textures: phoneTextures,
};
