import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows } from '../ui';

interface MapDotProps {
  label: string;
  /** A `position` has a halo; a `vertex` is a hollow handle. */
  variant?: 'position' | 'vertex';
}

/** Marker content for a point. Its transparent margin makes it large enough to drag. */
export function MapDot({ label, variant = 'position' }: MapDotProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.touchArea}>
      {variant === 'position' && <View style={styles.halo} />}
      <View style={[styles.dot, styles[variant]]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  dot: { width: 20, height: 20, borderRadius: radii.pill, borderWidth: 3, ...shadows.floating },
  position: { borderColor: colors.onOverlay, backgroundColor: colors.accent },
  vertex: { borderColor: colors.accent, backgroundColor: colors.onOverlay },
}));
