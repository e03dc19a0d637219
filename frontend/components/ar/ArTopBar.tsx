import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { normalizeDegrees } from '../../geometry/angles';
import { getNorthBearing } from '../../geometry/frames';
import { getCameraBearing } from '../../geometry/rays';
import { useFormatters } from '../../hooks/useFormatters';
import { type ArState, isEditingMode, selectNorthConfidence, setMode } from '../../stores/ar/arStore';
import type { ModelDetail } from '../../types/catalog';
import { PressableScale } from '../interactive/PressableScale';
import { CompassBadge } from '../north/CompassBadge';
import { AppText, BackButton, createThemedStyles, Icon, MIN_TOUCH_SIZE, radii, Row, spacing } from '../ui';
import { SwapModelSheet } from './SwapModelSheet';

/** Coarse enough that a steady hand causes no rendering. */
const NEEDLE_STEP_DEG = 3;

function selectNeedleAngle({ camera, plotToSession }: ArState): number {
  const angleDeg = camera ? normalizeDegrees(getNorthBearing(plotToSession) - getCameraBearing(camera)) : 0;
  return Math.round(angleDeg / NEEDLE_STEP_DEG) * NEEDLE_STEP_DEG;
}

function Compass(): ReactElement {
  const { store } = useArSession();
  const northAngleDeg = useArState(selectNeedleAngle);
  const confidence = useArState(selectNorthConfidence);
  return (
    <CompassBadge
      northAngleDeg={northAngleDeg}
      confidence={confidence}
      onPress={() => setMode(store, 'north')}
    />
  );
}

interface ArTopBarProps {
  model: ModelDetail;
  onModelChange: (model: ModelDetail) => void;
}

export function ArTopBar({ model, onModelChange }: ArTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDimensions } = useFormatters();
  const isEditing = useArState(({ mode }) => isEditingMode(mode));
  const [isSwapping, setIsSwapping] = useState(false);
  const { footprintWidthM, footprintDepthM } = model.version.manifest;

  return (
    <Row isSpaced style={styles.bar}>
      <BackButton variant="overlay" />
      <PressableScale
        aria-label={isEditing ? t('ar.swap.label', { name: model.name }) : model.name}
        disabled={!isEditing}
        onPress={() => setIsSwapping(true)}
        style={styles.title}
      >
        <View style={styles.texts}>
          <AppText variant="label" color="onOverlay" align="center" numberOfLines={1}>
            {model.name}
          </AppText>
          <AppText variant="micro" color="onOverlaySecondary" align="center" numberOfLines={1}>
            {t('ar.trueSize', { dimensions: formatDimensions(footprintWidthM, footprintDepthM) })}
          </AppText>
        </View>
        {isEditing && <Icon name="chevron-down" size={16} color="onOverlay" />}
      </PressableScale>
      <View style={styles.compass}>{isEditing && <Compass />}</View>
      <SwapModelSheet
        isOpen={isSwapping}
        currentModel={model}
        onSelect={onModelChange}
        onClose={() => setIsSwapping(false)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  texts: { flexShrink: 1 },
  compass: { width: MIN_TOUCH_SIZE },
}));
