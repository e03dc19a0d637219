import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';
import type { CameraAdapter } from '../adapters/camera';
import { toCurrentStatus } from './permissionStatus';

const ANDROID_9_API_LEVEL = 28;

/** Viro's recorder requires the storage permission up to Android 9. */
async function requestLegacyStorage(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version > ANDROID_9_API_LEVEL) return true;
  return (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted';
}

export const phoneCamera: CameraAdapter = {
  getCameraPermission: async () => toCurrentStatus(await Camera.getCameraPermissionsAsync()),

  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async requestRecordingPermission() {
    const { granted } = await Camera.requestMicrophonePermissionsAsync();
    return granted && (await requestLegacyStorage()) ? 'granted' : 'denied';
  },
};
