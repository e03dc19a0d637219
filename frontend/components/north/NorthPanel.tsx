import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeDegrees } from '../../geometry/angles';
import { canAimAlongShadow, getNorthFromShadow, type NorthEstimate } from '../../geometry/heading';
import type { CameraPose } from '../../geometry/rays';
import { getSunPositionAtInstant, type PlotLocation } from '../../geometry/sunPosition';
import { showToast } from '../../stores/toastStore';
import { AppText, Button, Notice, SegmentedControl, spacing } from '../ui';
import { NorthConfidenceRow } from './NorthConfidenceRow';
import { NorthDial } from './NorthDial';

interface NorthPanelProps {
  location: PlotLocation;
  /** The session bearing of true north that is in use. */
  northBearingDeg: number;
  estimate: NorthEstimate | null;
  /** True once the user's correction has replaced the compass estimate. */
  isCorrected: boolean;
  headingDeg: number;
  getCameraPose: () => CameraPose | null;
  /** The screen shows `ShadowAimLine` over the camera while `isAiming` is true. */
  onAimingChange: (isAiming: boolean) => void;
  onNorthChange: (northBearingDeg: number) => void;
  /** Returns to the compass estimate. */
  onReset: () => void;
}

/** Corrects north along a real shadow or with a dial. */
export function NorthPanel({
  location,
  northBearingDeg,
  estimate,
  isCorrected,
  headingDeg,
  getCameraPose,
  onAimingChange,
  onNorthChange,
  onReset,
}: NorthPanelProps): ReactElement {
  const { t } = useTranslation();
  const [hasShadows] = useState(() => canAimAlongShadow(getSunPositionAtInstant(location, new Date())));
  const [method, setMethod] = useState<'shadow' | 'dial'>(hasShadows ? 'shadow' : 'dial');
  const isAiming = method === 'shadow' && hasShadows;
  useEffect(() => onAimingChange(isAiming), [isAiming, onAimingChange]);

  function setNorthFromShadow(): void {
    const camera = getCameraPose();
    if (!camera) return showToast(t('north.notTracking'), 'error');
    onNorthChange(getNorthFromShadow(camera, getSunPositionAtInstant(location, new Date())));
    showToast(t('north.corrected'));
  }

  /** The house keeps its session bearing, which is north plus heading. */
  function setHeading(newHeadingDeg: number): void {
    onNorthChange(normalizeDegrees(northBearingDeg + headingDeg - newHeadingDeg));
  }

  return (
    <View style={styles.panel}>
      <SegmentedControl
        label={t('north.method')}
        value={method}
        onChange={setMethod}
        options={[
          { value: 'shadow', label: t('north.shadowMethod'), icon: 'sunny-outline' },
          { value: 'dial', label: t('north.dialMethod'), icon: 'compass-outline' },
        ]}
      />
      {method === 'dial' && <NorthDial headingDeg={headingDeg} onChange={setHeading} />}
      {method === 'shadow' && !hasShadows && <Notice tone="warning" message={t('north.noShadows')} />}
      {isAiming && (
        <>
          <AppText color="textSecondary">{t('north.shadowInstruction')}</AppText>
          <Button label={t('north.shadowConfirm')} onPress={setNorthFromShadow} />
        </>
      )}
      <NorthConfidenceRow
        confidence={isCorrected ? 'high' : (estimate?.confidence ?? null)}
        onReset={isCorrected && estimate ? onReset : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md } });
