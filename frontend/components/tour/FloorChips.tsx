import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Tour } from '../../scene/Tour';
import { Chip, Row, spacing } from '../ui';

/** From above, chooses the floor to look into. On foot, chooses the floor to stand on. */
export function FloorChips({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { mode, openFloorIndex, walkerFloorIndex } = useStore(tour.status);
  const { floors } = tour.site.layout;
  const isAbove = mode === 'above';

  function getFloorName(floorIndex: number): string {
    if (floors.length === 1) return t('tour.floors.roofOff');
    const level = floorIndex - tour.camera.entranceFloorIndex;
    if (level === 0) return t('tour.floors.ground');
    if (level === -1) return t('tour.floors.basement');
    const isOnlyUpperFloor = level === 1 && floorIndex === floors.length - 1;
    return isOnlyUpperFloor ? t('tour.floors.upper') : t('tour.floors.level', { level });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {!isAbove && (
        <Chip
          label={t('tour.floors.entrance')}
          icon="home-outline"
          onPress={() => tour.moveCamera((camera) => camera.standAtEntrance())}
        />
      )}
      {(isAbove || floors.length > 1) && (
        <Row role="radiogroup" aria-label={t('tour.floors.title')}>
          {isAbove && (
            <Chip
              role="radio"
              label={t('tour.floors.whole')}
              isSelected={openFloorIndex === null}
              onPress={() => tour.setOpenFloor(null)}
            />
          )}
          {floors.map((_floor, floorIndex) => (
            <Chip
              key={floorIndex}
              role="radio"
              label={getFloorName(floorIndex)}
              isSelected={floorIndex === (isAbove ? openFloorIndex : walkerFloorIndex)}
              onPress={() => (isAbove ? tour.setOpenFloor(floorIndex) : tour.standOnFloor(floorIndex))}
            />
          ))}
        </Row>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
