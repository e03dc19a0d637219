import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroundPolygon } from '../../../backend/src/rules/groundPolygon';
import {
  doesPoolOverlapHouse,
  getPoolDistanceToHouseM,
  getPoolVolumeM3,
  type GroundPose,
  type Pool,
  POOL_LIMITS,
  POOL_PRESETS,
} from '../../../backend/src/rules/pool';
import { createDefaultPool } from '../../geometry/poolPlacement';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Chip, IconButton, Notice, Row, SegmentedControl, spacing } from '../ui';
import { StepSlider } from '../ui/StepSlider';
import { PoolPositionControls } from './PoolPositionControls';

const DIMENSIONS = ['widthM', 'lengthM', 'depthM'] as const;
const SLIDER_STEP_M = 0.1;
const BUTTON_STEPS_M = { widthM: 0.5, lengthM: 0.5, depthM: 0.1 };

interface PoolPanelProps {
  pool: Pool | null;
  /** In the model frame. */
  footprintPolygon: GroundPolygon;
  house: GroundPose;
  onPoolChange: (pool: Pool | null) => void;
}

export function PoolPanel({ pool, footprintPolygon, house, onPoolChange }: PoolPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatLength, formatNumber } = useFormatters();
  const [dimension, setDimension] = useState<(typeof DIMENSIONS)[number]>('lengthM');

  const presetChips = (
    <Row isWrapping role="radiogroup" aria-label={t('pool.presets')} style={styles.presets}>
      {POOL_PRESETS.map((size) => (
        <Chip
          key={size.lengthM}
          role="radio"
          label={formatDimensions(size.widthM, size.lengthM)}
          isSelected={pool?.widthM === size.widthM && pool.lengthM === size.lengthM}
          onPress={() =>
            onPoolChange(pool ? { ...pool, ...size } : createDefaultPool(footprintPolygon, house, size))
          }
        />
      ))}
    </Row>
  );

  if (!pool) {
    return (
      <View style={styles.panel}>
        <AppText color="textSecondary">{t('pool.addHint')}</AppText>
        <Row>{presetChips}</Row>
      </View>
    );
  }

  const dimensionName = t(`pool.dimensions.${dimension}`);
  return (
    <View style={styles.panel}>
      {/* First, so that its change of height moves no control in a bottom-anchored panel. */}
      {doesPoolOverlapHouse(pool, footprintPolygon, house) ? (
        <Notice tone="danger" message={t('pool.overlap')} />
      ) : (
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('pool.measurements', {
            volume: formatNumber(getPoolVolumeM3(pool)),
            distance: formatLength(getPoolDistanceToHouseM(pool, footprintPolygon, house)),
          })}
        </AppText>
      )}
      <Row>
        {presetChips}
        <IconButton
          icon="trash-outline"
          variant="plain"
          iconColor="danger"
          label={t('pool.remove')}
          onPress={() => onPoolChange(null)}
        />
      </Row>
      <SegmentedControl
        label={t('pool.customSize')}
        value={dimension}
        onChange={setDimension}
        options={DIMENSIONS.map((value) => ({
          value,
          label: `${t(`pool.dimensions.${value}`)}\n${formatLength(pool[value])}`,
        }))}
      />
      <StepSlider
        key={dimension}
        label={dimensionName}
        value={pool[dimension]}
        valueText={formatLength(pool[dimension])}
        {...POOL_LIMITS[dimension]}
        step={SLIDER_STEP_M}
        buttonStep={BUTTON_STEPS_M[dimension]}
        decreaseLabel={t('pool.decrease', { dimension: dimensionName })}
        increaseLabel={t('pool.increase', { dimension: dimensionName })}
        onChange={(value) => onPoolChange({ ...pool, [dimension]: value })}
      />
      <PoolPositionControls pool={pool} house={house} onPoolChange={onPoolChange} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm }, presets: { flex: 1, rowGap: 0 } });
