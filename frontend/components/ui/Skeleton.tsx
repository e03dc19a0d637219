import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii } from './theme';
import { useTheme } from './useTheme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height, radius = radii.sm, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        style,
        pulseStyle,
      ]}
    />
  );
}
