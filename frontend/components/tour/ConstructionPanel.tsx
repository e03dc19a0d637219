import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { STAGE_GROUPS, LAST_STAGE_INDEX } from '../../scene/stages';
import type { Tour } from '../../scene/Tour';
import { AppText, IconTile, Row, spacing, type IconName } from '../ui';
import { StepSlider } from '../ui/StepSlider';

const STAGE_ICONS: IconName[] = ['layers-outline', 'grid-outline', 'home-outline', 'color-palette-outline'];

export function ConstructionPanel({ tour, stageNames }: { tour: Tour; stageNames: string[] }): ReactElement {
  const { t } = useTranslation();
  const stageIndex = useStore(tour.status, (status) => status.stageIndex);

  return (
    <View style={styles.panel}>
      <Row gap="md">
        <IconTile icon={STAGE_ICONS[stageIndex]} size={44} />
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {t('tour.stageCount', { number: stageIndex + 1, total: STAGE_GROUPS.length })}
          </AppText>
          <AppText role="heading" aria-live="polite" variant="subheading" numberOfLines={2}>
            {stageNames[stageIndex]}
          </AppText>
        </View>
      </Row>
      <StepSlider
        label={t('tour.construction')}
        value={stageIndex}
        valueText={stageNames[stageIndex]}
        min={0}
        max={LAST_STAGE_INDEX}
        step={1}
        decreaseLabel={t('tour.previousStage')}
        increaseLabel={t('tour.nextStage')}
        onChange={(value) => tour.setStage(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm }, texts: { flex: 1 } });
