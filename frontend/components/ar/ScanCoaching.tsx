import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../ui';

const SWEEP_DURATION_MS = 1400;
const SWEEP_DISTANCE = 46;

/** A phone that sweeps over a patch of ground. Under reduced motion it stands still. */
export function ScanCoaching(): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  useEffect(() => {
    const sweepTo = (target: number): number => withTiming(target, { duration: SWEEP_DURATION_MS });
    offset.set(withRepeat(withSequence(sweepTo(SWEEP_DISTANCE), sweepTo(-SWEEP_DISTANCE), sweepTo(0)), -1));
  }, [offset]);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={240} height={90} viewBox="0 0 240 90">
        <Path
          d="M56 4H184L236 86H4Z"
          fill={colors.overlayControl}
          stroke={colors.onOverlay}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path
          d="M43 25H197M26 52H214M88 4L62 86M120 4V86M152 4L178 86"
          stroke={colors.onOverlay}
          strokeOpacity={0.55}
        />
      </Svg>
      <Animated.View style={[styles.phone, sweepStyle]}>
        <Svg width={52} height={92} viewBox="0 0 52 92">
          <Rect
            x={2}
            y={2}
            width={48}
            height={88}
            rx={10}
            fill={colors.overlay}
            stroke={colors.onOverlay}
            strokeWidth={3}
          />
          <Rect x={19} y={8} width={14} height={4} rx={2} fill={colors.onOverlay} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '52%',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  phone: { marginTop: -52 },
});
