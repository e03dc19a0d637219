import { Camera, type PermissionResponse } from 'expo-camera';
import { phoneCamera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the camera permission %j is %s', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  await expect(phoneCamera.getCameraPermission()).resolves.toBe(expected);
});

test('recording is denied without the microphone', async () => {
  jest
    .mocked(Camera.requestMicrophonePermissionsAsync)
    .mockResolvedValue({ granted: false } as PermissionResponse);

  await expect(phoneCamera.requestRecordingPermission()).resolves.toBe('denied');
});
