import type { DeviceAdapters } from './deviceAdapters';
import { phoneAppleSignIn } from './phone/appleSignIn';
import { phoneAr } from './phone/ar';
import { phoneCamera } from './phone/camera';
import { phoneGoogleSignIn } from './phone/googleSignIn';
import { phoneLocation } from './phone/location';
import { phoneMap } from './phone/map';
import { phoneMediaLibrary } from './phone/mediaLibrary';
import { phoneCast } from './phone/phoneCast';
import { phoneFiles } from './phone/phoneFiles';
import { phoneTextures } from './phone/phoneTextures';
import { phonePickers } from './phone/phonePickers';
import { phoneSharing } from './phone/sharing';
import { phoneTokenStorage } from './phone/tokenStorage';

export const phoneAdapters: DeviceAdapters = {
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
