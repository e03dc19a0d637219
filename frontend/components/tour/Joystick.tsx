import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Tour } from '../../scene/Tour';
import { createThemedStyles, Icon, radii, shadows } from '../ui';

const BASE_SIZE = 124;
const KNOB_SIZE = 54;
const TRAVEL = (BASE_SIZE - KNOB_SIZE) / 2;
const DEAD_ZONE_FRACTION = 0.15;

export function Joystick({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const knobX = useSharedValue(0);
  const knobY = useSharedValue(0);
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobX.get() }, { translateY: knobY.get() }],
  }));

  const gesture = useMemo(() => {
    function deflectKnob({ x, y }: { x: number; y: number }): void {
      const offsetX = (x - BASE_SIZE / 2) / TRAVEL;
      const offsetY = (y - BASE_SIZE / 2) / TRAVEL;
      const deflection = Math.hypot(offsetX, offsetY);
      const scale = deflection < DEAD_ZONE_FRACTION ? 0 : 1 / Math.max(deflection, 1);
      knobX.set(offsetX * scale * TRAVEL);
      knobY.set(offsetY * scale * TRAVEL);
      tour.moveCamera(({ walker }) => walker.setJoystick(offsetX * scale, -offsetY * scale));
    }

    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(deflectKnob)
      .onUpdate(deflectKnob)
      .onFinalize(() => {
        knobX.set(withTiming(0, { duration: 120 }));
        knobY.set(withTiming(0, { duration: 120 }));
        tour.moveCamera(({ walker }) => walker.setJoystick(0, 0));
      });
  }, [tour, knobX, knobY]);

  // A joystick that is removed under a finger gets no release event.
  useEffect(() => () => tour.camera.walker.setJoystick(0, 0), [tour]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('tour.joystick')} collapsable={false} style={styles.base}>
        <Animated.View style={[styles.knob, knobStyle]}>
          <Icon name="move" size={24} color="textSecondary" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: BASE_SIZE,
    height: BASE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onOverlaySecondary,
    backgroundColor: colors.backdrop,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
