import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Tour } from '../../scene/Tour';
import { CastingBadge } from '../cast/CastingBadge';
import { CastSheet } from '../cast/CastSheet';
import {
  AppText,
  BackButton,
  Badge,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
} from '../ui';
import { MiniPlan } from './MiniPlan';
import { TourCompass } from './TourCompass';

interface TourHeaderProps {
  tour: Tour;
  title: string;
  subtitle: string;
}

/** Everything at the top of a tour: title, casting, mini plan and compass. */
export function TourHeader({ tour, title, subtitle }: TourHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWalking = useStore(tour.status, (status) => status.mode === 'walk');
  const isFloorOpen = useStore(tour.status, (status) => status.openFloorIndex !== null);
  const [isCastSheetOpen, setIsCastSheetOpen] = useState(false);

  return (
    <View style={styles.header}>
      <Row isSpaced style={styles.passThrough}>
        <BackButton variant="overlay" />
        <View style={styles.titles}>
          <AppText role="heading" variant="label" color="onOverlay" align="center" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="micro" color="onOverlaySecondary" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        <IconButton
          icon="tv-outline"
          variant="overlay"
          label={t('cast.button')}
          onPress={() => setIsCastSheetOpen(true)}
        />
      </Row>
      <View style={styles.instruments}>
        <View style={styles.leading}>
          {isWalking && <MiniPlan tour={tour} />}
          {!isWalking && isFloorOpen && (
            <Badge tone="overlay" icon="hand-left-outline" label={t('tour.tapToStand')} />
          )}
        </View>
        <View style={styles.trailing}>
          <CastingBadge onPress={() => setIsCastSheetOpen(true)} />
          {tour.site.plot && <TourCompass tour={tour} />}
        </View>
      </View>
      <CastSheet source="tour" isOpen={isCastSheetOpen} onClose={() => setIsCastSheetOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  titles: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  instruments: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  leading: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  trailing: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
}));
