// Stands in for the native modules that jest-expo leaves empty. Each library's own JavaScript runs unchanged.
import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

const getGrantedPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });

const keychain = new Map<string, string>();

Object.assign(NativeModules, {
  RNEncryptedStorage: {
    getItem: async (key: string) => keychain.get(key) ?? null,
    setItem: async (key: string, value: string) => void keychain.set(key, value),
    // Like the iOS keychain.
    async removeItem(key: string) {
      if (!keychain.delete(key)) throw new Error(`errSecItemNotFound for key ${key}`);
    },
  },
  RNGoogleSignin: { getConstants: () => ({}) },
  VRTARUtils: {
    isARSupported: (respond: (error: null, result: object) => void) => respond(null, { isARSupported: true }),
  },
  VRTARSceneNavigatorModule: {
    isARSupportedOnDevice: (respond: (availability: string) => void) => respond('SUPPORTED'),
    cleanup() {},
  },
  VRTMaterialManager: { setJSMaterials() {} },
});

NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';

Object.assign(globalThis.expo.modules, {
  ExpoCamera: { getCameraPermissionsAsync: getGrantedPermission },
  ExpoImage: { prefetch: async () => true },
  ExpoMediaLibraryNext: { Album: class {}, Asset: class {}, Query: class {} },
  ExpoVideo: { VideoPlayer: class {} },
});

Object.assign(jest.requireActual('expo-location/mocks/ExpoLocation'), {
  getForegroundPermissionsAsync: getGrantedPermission,
  getCurrentPositionAsync: async () => ({ coords: { latitude: -39.28, longitude: -71.95 } }),
});
