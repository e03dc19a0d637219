import type { ViroARSceneNavigator } from '@reactvision/react-viro';
import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import type { CameraPose } from '../../../geometry/rays';
import type { ArViewHandle, CapturedFile } from '../../adapters/ar';
import { fromViroVector, type ViroVector } from './viroConversions';
import { withTimeout } from '../../../utils/withTimeout';

type ViroNavigator = ViroARSceneNavigator['arSceneNavigator'];

interface ViroCaptureResult {
  success: boolean;
  url?: string;
  errorCode: number;
}

const RAY_TIMEOUT_MS = 1000;
const CAPTURE_TIMEOUT_MS = 15_000;
const FAR_PLANE = 1;
/** Saving to the camera roll through Viro would demand full library access on iOS. */
const SAVE_TO_CAMERA_ROLL = false;

function createFileName(): string {
  return `sunplot-${Date.now()}`;
}

/** Photos are PNG on iOS and JPEG on Android. They are encoded from the frame buffer and have no location. */
async function toCapturedFile({ success, url, errorCode }: ViroCaptureResult): Promise<CapturedFile> {
  if (!success || !url) throw new Error(`Viro capture failed with errorCode ${errorCode}`);
  // Viro returns a bare path, on Android in a directory that the system never purges.
  const file = new File(`file://${url}`);
  await file.move(Paths.cache);
  const imageType = url.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return {
    uri: file.uri,
    mimeType: url.endsWith('.mp4') ? 'video/mp4' : imageType,
  };
}

/** `getNavigator` returns null while the view is hidden, because a call then crashes on Android. */
export function createViroHandle(
  getNavigator: () => ViroNavigator | null,
  getCameraPose: () => CameraPose | null,
): ArViewHandle {
  // A screenshot during a recording crashes the renderer.
  let isCapturing = false;

  function requireNavigator(): ViroNavigator {
    const navigator = getNavigator();
    if (!navigator) throw new Error('The AR view is not active');
    return navigator;
  }

  function beginCapture(): ViroNavigator {
    if (isCapturing) throw new Error('Another capture is in progress');
    const navigator = requireNavigator();
    isCapturing = true;
    return navigator;
  }

  async function finishCapture(name: string, call: () => Promise<ViroCaptureResult>): Promise<CapturedFile> {
    try {
      return await toCapturedFile(await withTimeout(call(), CAPTURE_TIMEOUT_MS, name));
    } finally {
      isCapturing = false;
    }
  }

  return {
    async getRay({ x, y }) {
      const navigator = getNavigator();
      const origin = getCameraPose()?.position;
      if (!navigator || !origin) return null;

      const result = await withTimeout<{ position: ViroVector }>(
        navigator.unproject([x * PixelRatio.get(), y * PixelRatio.get(), FAR_PLANE]),
        RAY_TIMEOUT_MS,
        'unproject',
      ).catch(() => null);
      if (!result) return null;

      const far = fromViroVector(result.position);
      return { origin, direction: { x: far.x - origin.x, y: far.y - origin.y, z: far.z - origin.z } };
    },

    async takePhoto() {
      const navigator = beginCapture();
      return finishCapture('takeScreenshot', () =>
        navigator.takeScreenshot(createFileName(), SAVE_TO_CAMERA_ROLL),
      );
    },

    startRecording(onError) {
      beginCapture().startVideoRecording(createFileName(), SAVE_TO_CAMERA_ROLL, (errorCode) => {
        isCapturing = false;
        onError(new Error(`Viro recording failed with errorCode ${errorCode}`));
      });
    },

    stopRecording() {
      return finishCapture('stopVideoRecording', () => requireNavigator().stopVideoRecording());
    },
  };
}
