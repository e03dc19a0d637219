import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import housePicture from '../../assets/onboarding-1.jpg';
import poolPicture from '../../assets/onboarding-2.jpg';
import interiorPicture from '../../assets/onboarding-3.jpg';
import { Icon, type IconName } from './Icon';
import { radii, shadows, spacing } from './theme';
import { createThemedStyles } from './useTheme';

const CARD_ASPECT_RATIO = 4 / 5;
const CARD_HEIGHT_FRACTION = 0.21;
const MAX_CARD_HEIGHT = 180;

/** From back to front. `side` is -1 for left and 1 for right. */
const CARDS = [
  { source: poolPicture, side: -1, scale: 0.84 },
  { source: interiorPicture, side: 1, scale: 0.84 },
  { source: housePicture, side: 0, scale: 1 },
];

/** Three overlapping pictures of houses with an icon: the artwork of a list that has no entries yet. */
export function PictureStack({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const height = Math.min(MAX_CARD_HEIGHT, useWindowDimensions().height * CARD_HEIGHT_FRACTION);
  const width = height * CARD_ASPECT_RATIO;
  return (
    <View aria-hidden style={[styles.stack, { width, height }]}>
      {CARDS.map(({ source, side, scale }) => (
        <View
          key={side}
          style={[
            styles.card,
            { transform: [{ translateX: side * width * 0.56 }, { rotate: `${side * 9}deg` }, { scale }] },
          ]}
        >
          <Image source={source} accessibilityLabel="" style={styles.picture} />
        </View>
      ))}
      <View style={styles.badge}>
        <Icon name={icon} size={22} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { alignItems: 'center', marginBottom: spacing.lg },
  card: {
    position: 'absolute',
    inset: 0,
    padding: spacing.xs,
    borderRadius: radii.md + spacing.xs,
    backgroundColor: colors.surfaceRaised,
    ...shadows.floating,
  },
  picture: { flex: 1, borderRadius: radii.md },
  badge: {
    position: 'absolute',
    bottom: -22,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
