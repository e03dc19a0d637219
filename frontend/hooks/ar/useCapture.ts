import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useArSession } from '../../contexts/ArSessionContext';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { CapturedFile } from '../../native/adapters/ar';

const MAX_VIDEO_DURATION_S = 60;
const COUNTDOWN_INTERVAL_MS = 250;

export interface Capture extends CapturedFile {
  type: 'photo' | 'video';
  durationS: number | null;
}

type CaptureState =
  | { status: 'idle' | 'busy' | 'failed' | 'microphoneDenied' }
  | { status: 'recording'; remainingS: number }
  | { status: 'captured'; capture: Capture };

interface CaptureControls {
  state: CaptureState;
  takePhoto: () => Promise<void>;
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  reset: () => void;
}

export function useCapture(): CaptureControls {
  const { viewRef } = useArSession();
  const { camera } = useDeviceAdapters();
  const [state, setState] = useState<CaptureState>({ status: 'idle' });
  const recordingStartMsRef = useRef<number | null>(null);

  const finishCapture = useCallback(
    async (type: Capture['type'], durationS: number | null) => {
      setState({ status: 'busy' });
      const view = viewRef.current;
      const file = await (type === 'photo' ? view?.takePhoto() : view?.stopRecording())?.catch(() => null);
      setState(file ? { status: 'captured', capture: { ...file, type, durationS } } : { status: 'failed' });
    },
    [viewRef],
  );

  const stopRecording = useCallback(async () => {
    if (recordingStartMsRef.current === null) return;
    const elapsedS = (Date.now() - recordingStartMsRef.current) / 1000;
    recordingStartMsRef.current = null;
    await finishCapture('video', Math.min(Math.max(Math.round(elapsedS), 1), MAX_VIDEO_DURATION_S));
  }, [finishCapture]);

  async function startRecording(): Promise<void> {
    const failRecording = (): void => {
      recordingStartMsRef.current = null;
      setState({ status: 'failed' });
    };
    setState({ status: 'busy' });
    try {
      // A recording that has to ask for the microphone itself fails.
      if ((await camera.requestRecordingPermission()) !== 'granted')
        return setState({ status: 'microphoneDenied' });
      recordingStartMsRef.current = Date.now();
      setState({ status: 'recording', remainingS: MAX_VIDEO_DURATION_S });
      viewRef.current?.startRecording(failRecording);
    } catch {
      failRecording();
    }
  }

  const isRecording = state.status === 'recording';
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      if (recordingStartMsRef.current === null) return;
      const remainingS = Math.ceil(MAX_VIDEO_DURATION_S - (Date.now() - recordingStartMsRef.current) / 1000);
      if (remainingS <= 0) void stopRecording();
      else setState({ status: 'recording', remainingS });
    }, COUNTDOWN_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS discards a video that is still being written in the background, and reports `inactive` first.
      if (appState !== 'active') void stopRecording();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRecording, stopRecording]);

  return {
    state,
    takePhoto: () => finishCapture('photo', null),
    startRecording,
    stopRecording,
    reset: () => setState({ status: 'idle' }),
  };
}
