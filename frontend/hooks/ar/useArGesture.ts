import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useArSession } from '../../contexts/ArSessionContext';
import { GestureController } from '../../stores/ar/GestureController';
import { useGroundTap } from './useGroundTap';

/** Tap, one-finger drag and two-finger twist. There is no pinch: the scale is always 1:1. */
export function useArGesture(): ComposedGesture {
  const session = useArSession();
  const tapGround = useGroundTap();

  return useMemo(() => {
    const controller = new GestureController(
      session.store,
      async (point) => session.viewRef.current?.getRay(point) ?? null,
      () => void selectionAsync(),
    );
    const drag = Gesture.Pan()
      .withTestId('drag')
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => controller.setTouchPoint({ x, y }))
      .onStart(() => controller.beginDrag())
      .onUpdate(({ x, y }) => void controller.updateDrag({ x, y }))
      .onEnd(({ x, y }, isCompleted) => void controller.endDrag(isCompleted ? { x, y } : null));
    const twist = Gesture.Rotation()
      .withTestId('twist')
      .runOnJS(true)
      .onStart(() => controller.beginTwist())
      .onUpdate(({ rotation }) => controller.updateTwist(rotation))
      .onEnd(() => controller.endTwist());
    const tap = Gesture.Tap()
      .withTestId('tap')
      .runOnJS(true)
      .onStart(({ x, y }) => void tapGround({ x, y }));

    return Gesture.Race(Gesture.Simultaneous(drag, twist), tap);
  }, [session, tapGround]);
}
