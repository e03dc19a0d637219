export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Permissions for the AR view and its recordings. The AR adapter owns the camera itself. */
export interface CameraAdapter {
  getCameraPermission(): Promise<PermissionStatus>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Requests everything that a video recording needs, which includes the microphone. */
  requestRecordingPermission(): Promise<PermissionStatus>;
}
