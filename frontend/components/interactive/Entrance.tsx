import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 300;
const SLIDE_DISTANCE = 12;

/** Fades and slides its content in on mount. Reanimated skips the animation under reduced motion. */
export function Entrance({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
