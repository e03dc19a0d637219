import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Tour } from '../../scene/Tour';

/** Degrees of rotation for a drag across the view's shorter side. */
const ORBIT_DEG_PER_VIEW = 150;
const LOOK_DEG_PER_VIEW = 110;
/** A released drag coasts as far as it would have gone in this time. */
const COAST_S = 0.1;
const SCROLL_THRESHOLD_PT = 10;

/**
 * Drag, pinch, two-finger pan and tap for a tour. The callbacks run on the JavaScript thread, where the
 * GL context lives. An embedded view leaves vertical drags to the scroll view around it, and ignores taps.
 */
export function useCameraGesture(
  tour: Tour,
  width: number,
  height: number,
  isEmbedded: boolean,
): ComposedGesture {
  return useMemo(() => {
    const shorterSide = Math.min(width, height);

    function rotateCamera(rightPt: number, downPt: number): void {
      tour.moveCamera(({ mode, orbit, walker }) => {
        const scale = (mode === 'above' ? ORBIT_DEG_PER_VIEW : LOOK_DEG_PER_VIEW) / shorterSide;
        (mode === 'above' ? orbit : walker).rotateBy(rightPt * scale, -downPt * scale);
      });
    }

    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => rotateCamera(changeX, changeY))
      .onEnd(({ velocityX }, hasSucceeded) => {
        if (hasSucceeded && tour.camera.mode === 'above') rotateCamera(velocityX * COAST_S, 0);
      });
    if (isEmbedded) {
      drag
        .activeOffsetX([-SCROLL_THRESHOLD_PT, SCROLL_THRESHOLD_PT])
        .failOffsetY([-SCROLL_THRESHOLD_PT, SCROLL_THRESHOLD_PT]);
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        tour.moveCamera(({ mode, orbit }) => {
          if (mode === 'above') orbit.panBy(changeX / shorterSide, changeY / shorterSide);
        }),
      );

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        tour.moveCamera(({ mode, orbit }) => {
          if (mode === 'above') orbit.zoomBy(scaleChange);
        }),
      );

    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(!isEmbedded)
      .maxDistance(SCROLL_THRESHOLD_PT)
      .onStart(({ x, y }) => tour.standAtScreenPoint(x / width, y / height));

    return Gesture.Race(Gesture.Simultaneous(drag, pan, pinch), tap);
  }, [tour, width, height, isEmbedded]);
}
