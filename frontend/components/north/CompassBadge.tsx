import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { NorthConfidence } from '../../geometry/heading';
import { PressableScale } from '../interactive/PressableScale';
import { createThemedStyles, darkColors, MIN_TOUCH_SIZE, radii } from '../ui';

// The badge is dark in both colour schemes.
const RING_COLORS = {
  unknown: darkColors.danger,
  low: darkColors.warning,
  medium: darkColors.overlayControl,
  high: darkColors.success,
};

interface CompassBadgeProps {
  /** The direction of north on the screen, clockwise from straight up. */
  northAngleDeg: number;
  confidence: NorthConfidence | null;
  onPress: () => void;
}

export function CompassBadge({ northAngleDeg, confidence, onPress }: CompassBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = confidence ?? 'unknown';
  return (
    <PressableScale
      aria-label={t('north.compassLabel', { confidence: t(`north.confidence.${level}`) })}
      onPress={onPress}
      style={styles.badge}
    >
      <View aria-hidden>
        <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="-22 -22 44 44">
          <Circle r={20} fill="none" stroke={RING_COLORS[level]} strokeWidth={2} />
          <G transform={`rotate(${northAngleDeg})`} opacity={confidence ? 1 : 0.4}>
            <Path d="M0 -14 L5 0 H-5 Z" fill={darkColors.danger} />
            <Path d="M0 14 L5 0 H-5 Z" fill={darkColors.onOverlay} />
          </G>
        </Svg>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
}));
