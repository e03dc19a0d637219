import type { ArViewHandle } from '../../../native/adapters/ar';
import { createDrawingContext } from './createDrawingContext';
import type { SimulatorRenderer } from './SimulatorRenderer';

const VIDEO_TYPE = 'video/mp4';
const VIDEO_FRAME_INTERVAL_MS = 250;

function waitForEvent<Name extends keyof MediaRecorderEventMap>(
  recorder: MediaRecorder,
  name: Name,
): Promise<MediaRecorderEventMap[Name]> {
  return new Promise((resolve) => recorder.addEventListener(name, resolve, { once: true }));
}

export function createCanvasCapture(renderer: SimulatorRenderer): Omit<ArViewHandle, 'getRay'> {
  let startedRecorder: Promise<MediaRecorder> | null = null;

  return {
    async takePhoto() {
      renderer.render();
      const blob = await new Promise<Blob | null>((resolve) =>
        renderer.canvas.toBlob(resolve, 'image/jpeg', 0.9),
      );
      if (!blob) throw new Error('The canvas produced no image');
      return { uri: URL.createObjectURL(blob), mimeType: blob.type };
    },

    startRecording(onError) {
      // A stream has frames only when its canvas is drawn, so a cheap copy is redrawn instead of the scene.
      const copy = createDrawingContext(renderer.canvas.clientWidth, renderer.canvas.clientHeight);
      renderer.onRender = () => copy.drawImage(renderer.canvas, 0, 0, copy.canvas.width, copy.canvas.height);
      renderer.render();
      const timer = setInterval(() => copy.drawImage(copy.canvas, 0, 0), VIDEO_FRAME_INTERVAL_MS);

      const recorder = new MediaRecorder(copy.canvas.captureStream(), { mimeType: VIDEO_TYPE });
      recorder.addEventListener('stop', () => {
        clearInterval(timer);
        renderer.onRender = null;
      });
      recorder.addEventListener('error', () => onError(new Error('MediaRecorder failed')));
      // The event follows the first encoded frame, which takes seconds under software rendering.
      startedRecorder = waitForEvent(recorder, 'start').then(() => recorder);
      recorder.start();
    },

    async stopRecording() {
      const recorder = await startedRecorder;
      if (!recorder) throw new Error('No recording is in progress');
      startedRecorder = null;
      recorder.stop();
      const { data } = await waitForEvent(recorder, 'dataavailable');
      if (data.size === 0) throw new Error('MediaRecorder produced no frames');
      return { uri: URL.createObjectURL(new Blob([data], { type: VIDEO_TYPE })), mimeType: VIDEO_TYPE };
    },
  };
}
