import { ViroARSceneNavigator } from '@reactvision/react-viro';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { CameraPose } from '../../../geometry/rays';
import type { ArViewProps } from '../../adapters/ar';
import { createViroHandle } from './createViroHandle';
import { ScenePropsContext, ViroPlotScene } from './ViroPlotScene';

const INITIAL_SCENE = { scene: ViroPlotScene };
/** Android crashes if a navigator mounts while the previous one is still releasing the camera. */
const TEARDOWN_MS = 1000;

let lastUnmountTimeMs = -Infinity;

function useIsTeardownFinished(): boolean {
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    const remainingMs = Math.max(0, lastUnmountTimeMs + TEARDOWN_MS - Date.now());
    const timer = setTimeout(() => setIsFinished(true), Math.min(remainingMs, TEARDOWN_MS));
    return () => {
      clearTimeout(timer);
      lastUnmountTimeMs = Date.now();
    };
  }, []);
  return isFinished;
}

export function ViroArView({ ref, isActive, ...sceneProps }: ArViewProps): ReactElement | null {
  // Walking around the house involves no touch for minutes.
  useKeepAwake();
  const isTeardownFinished = useIsTeardownFinished();
  const navigatorRef = useRef<ViroARSceneNavigator>(null);
  const cameraPoseRef = useRef<CameraPose | null>(null);
  const isActiveRef = useRef(isActive);

  useEffect(() => {
    isActiveRef.current = isActive;
  }, [isActive]);

  useImperativeHandle(
    ref,
    () =>
      createViroHandle(
        () => (isActiveRef.current ? (navigatorRef.current?.arSceneNavigator ?? null) : null),
        () => cameraPoseRef.current,
      ),
    [],
  );

  const onCameraPose = (pose: CameraPose): void => {
    cameraPoseRef.current = pose;
    sceneProps.onCameraPose(pose);
  };

  return isTeardownFinished ? (
    <ScenePropsContext value={{ ...sceneProps, onCameraPose }}>
      <ViroARSceneNavigator
        ref={navigatorRef}
        initialScene={INITIAL_SCENE}
        provider="none"
        worldAlignment="Gravity"
        autofocus
        shadowsEnabled
        pbrEnabled
        hdrEnabled
        bloomEnabled={false}
      />
    </ScenePropsContext>
  ) : null;
}
