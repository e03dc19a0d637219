import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 110;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Large surfaces such as cards use a value nearer to 1. */
  pressedScale?: number;
}

export function PressableScale({
  onPress,
  style,
  pressedScale = 0.96,
  role = 'button',
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(pressedScale, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => scale.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      style={[style, scaleStyle]}
    />
  );
}
