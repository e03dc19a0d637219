import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { getCameraBearing } from '../../geometry/rays';
import type { Tour } from '../../scene/Tour';
import { AppText, createThemedStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../ui';

export function TourCompass({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const bearingDeg = useSharedValue(0);
  const needleStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-bearingDeg.get()}deg` }] }));
  useEffect(
    () => tour.subscribeToView(({ camera }) => bearingDeg.set(getCameraBearing(camera))),
    [tour, bearingDeg],
  );

  return (
    <View accessible role="img" aria-label={t('tour.compass')} style={styles.dial}>
      <Animated.View style={[styles.needle, needleStyle]}>
        <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="-22 -22 44 44">
          <Path d="M0 -19L5.5 -10H-5.5Z" fill={colors.sun} />
        </Svg>
      </Animated.View>
      <AppText variant="label" color="onOverlay" allowFontScaling={false}>
        N
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dial: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  needle: { position: 'absolute' },
}));
