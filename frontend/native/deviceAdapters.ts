import type { AppearanceAdapter } from './adapters/appearance';
import type { ArAdapter } from './adapters/ar';
import type { CameraAdapter } from './adapters/camera';
import type { CastAdapter } from './adapters/cast';
import type { FilesAdapter } from './adapters/files';
import type { LocationAdapter } from './adapters/location';
import type { MapAdapter } from './adapters/map';
import type { MediaLibraryAdapter } from './adapters/mediaLibrary';
import type { PickersAdapter } from './adapters/pickers';
import type { SharingAdapter } from './adapters/sharing';
import type { AppleSignInAdapter, GoogleSignInAdapter, TokenStorageAdapter } from './adapters/signIn';
import type { TexturesAdapter } from './adapters/textures';

/** Everything that only a phone can do. Each entry point hands `App` its own implementations. */
export interface DeviceAdapters {
  appearance: AppearanceAdapter;
  ar: ArAdapter;
  camera: CameraAdapter;
  cast: CastAdapter;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  mediaLibrary: MediaLibraryAdapter;
  pickers: PickersAdapter;
  sharing: SharingAdapter;
  tokenStorage: TokenStorageAdapter;
  appleSignIn: AppleSignInAdapter;
  googleSignIn: GoogleSignInAdapter;
  textures: TexturesAdapter;
}
