import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { createThemedStyles, useTheme } from './useTheme';

const HERO_ASPECT_RATIO = 1.25;
const MAX_HERO_HEIGHT_FRACTION = 0.4;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;
const BAR_FADE_DISTANCE = 48;

interface HeroScreenProps {
  /** Fills the top of the screen, including the area behind the status bar. */
  hero: ReactNode;
  /** Appears in the bar once the hero has scrolled away. `children` must repeat it as a heading. */
  title: string;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with an edge-to-edge picture, with the back button floating over it. */
export function HeroScreen({ hero, title, trailing, footer, children }: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { width, height } = useWindowDimensions();
  const heroHeight = Math.min(width / HERO_ASPECT_RATIO, height * MAX_HERO_HEIGHT_FRACTION) + topInset;
  const opaqueOffset = heroHeight - topInset - BAR_HEIGHT;

  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - BAR_FADE_DISTANCE, opaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={[styles.fill, { marginTop: -topInset }]}>
        <View style={[styles.bar, { paddingTop: topInset + spacing.sm }]}>
          {/* Keeps the status bar legible on any picture. */}
          <LinearGradient
            colors={[`${colors.background}CC`, `${colors.background}00`]}
            style={[styles.scrim, { height: topInset }]}
          />
          <Animated.View aria-hidden style={[styles.opaqueBar, fadeStyle]}>
            <AppText variant="subheading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          </Animated.View>
          <BackButton />
          {trailing}
        </View>
        <Animated.ScrollView
          tabIndex={0}
          onScroll={trackScroll}
          scrollEventThrottle={16}
          contentContainerStyle={{ paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }}
        >
          <View style={[styles.hero, { height: heroHeight }]}>{hero}</View>
          <View style={styles.content}>{children}</View>
        </Animated.ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  opaqueBar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.lg + spacing.md,
    paddingBottom: 18,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
