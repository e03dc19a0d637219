import { createElement } from 'react';
import type { ArAdapter } from '../../../native/adapters/ar';
import type { CameraAdapter, PermissionStatus } from '../../../native/adapters/camera';
import type { MediaLibraryAdapter } from '../../../native/adapters/mediaLibrary';
import type { SharingAdapter } from '../../../native/adapters/sharing';
import { simulatedDevice } from './simulatedDevice';

function requestPermission(
  name: 'cameraPermission' | 'microphonePermission' | 'mediaLibraryPermission',
): PermissionStatus {
  if (simulatedDevice.getState()[name] === 'undetermined') simulatedDevice.setState({ [name]: 'granted' });
  return simulatedDevice.getState()[name];
}

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const arStandIn: ArAdapter = {
  isSupported: async () => simulatedDevice.getState().isArSupported,
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps three.js out of start-up
  View: (props) => createElement(require('./SimulatorView').SimulatorView, props),
};

export const cameraStandIn: CameraAdapter = {
  getCameraPermission: async () => simulatedDevice.getState().cameraPermission,
  requestCameraPermission: async () => requestPermission('cameraPermission'),
  requestRecordingPermission: async () => requestPermission('microphonePermission'),
};

export const mediaLibraryStandIn: MediaLibraryAdapter = {
  async saveFile(uri) {
    if (requestPermission('mediaLibraryPermission') === 'denied') return 'denied';
    downloadFile(uri, 'sunplot-gallery');
    return 'saved';
  },
};

export const sharingStandIn: SharingAdapter = {
  shareFile: async (uri) => downloadFile(uri, 'sunplot-shared'),
};
