import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOOTPRINT_TOLERANCE_RATIO } from '../../../backend/src/rules/modelImport';
import { getScaleErrorRatio } from '../../../backend/src/rules/publishing';
import { useFormatters } from '../../hooks/useFormatters';
import { FIGURE_HEIGHT_M } from '../../scene/scaleFigure';
import type { ModelManifest } from '../../types/catalog';
import type { ModelSpecs } from '../../types/console';
import { AppText, Card, Notice, Row } from '../ui';

interface ScaleCheckProps {
  specs: ModelSpecs;
  manifest: ModelManifest;
}

export function ScaleVerdict({ specs, manifest }: ScaleCheckProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatNumber } = useFormatters();
  const errorRatio = getScaleErrorRatio(specs, manifest);
  const values = {
    size: formatDimensions(manifest.footprintWidthM, manifest.footprintDepthM),
    limit: FOOTPRINT_TOLERANCE_RATIO * 100,
  };
  if (errorRatio === null || Number.isNaN(errorRatio))
    return <Notice tone="warning" message={t('editor.scale.missing')} />;
  if (errorRatio > FOOTPRINT_TOLERANCE_RATIO) {
    return (
      <Notice
        tone="danger"
        title={t('editor.scale.mismatchTitle', { percent: formatNumber(errorRatio * 100) })}
        message={t('editor.scale.mismatch', values)}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      title={t('modelDetail.scaleChecked')}
      message={t('editor.scale.match', values)}
    />
  );
}

export function SizeComparison({ specs, manifest }: ScaleCheckProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatLength } = useFormatters();
  const { footprintWidthM: widthM, footprintDepthM: depthM } = specs;
  const sizes = [
    {
      label: t('editor.scale.measured'),
      text: formatDimensions(manifest.footprintWidthM, manifest.footprintDepthM),
    },
    { label: t('editor.scale.declared'), text: widthM && depthM ? formatDimensions(widthM, depthM) : '—' },
  ];
  return (
    <Card>
      <Row>
        {sizes.map(({ label, text }) => (
          <View key={label} style={styles.size}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="subheading" isTabular>
              {text}
            </AppText>
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('editor.scale.figure', {
          figure: formatLength(FIGURE_HEIGHT_M),
          height: formatLength(manifest.heightM),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ size: { flex: 1 } });
