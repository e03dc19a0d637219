import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOOTPRINT_TOLERANCE_RATIO } from '../../../backend/src/rules/modelImport';
import { getScaleErrorRatio } from '../../../backend/src/rules/publishing';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelManifest } from '../../types/catalog';
import type { ModelSpecs } from '../../types/console';
import { AppText, Card, Notice, Row } from '../ui';

export function ScaleCheck({
  specs,
  manifest,
}: {
  specs: ModelSpecs;
  manifest: ModelManifest;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatNumber, formatLength } = useFormatters();
  const { footprintWidthM: widthM, footprintDepthM: depthM } = specs;
  const errorRatio = widthM && depthM ? getScaleErrorRatio(specs, manifest) : null;
  const sizes = [
    {
      label: t('editor.scale.measured'),
      text: formatDimensions(manifest.footprintWidthM, manifest.footprintDepthM),
    },
    { label: t('editor.scale.declared'), text: widthM && depthM ? formatDimensions(widthM, depthM) : '—' },
  ];

  function renderVerdict(): ReactElement {
    if (errorRatio === null) return <Notice tone="warning" message={t('editor.scale.missing')} />;
    const values = { percent: formatNumber(errorRatio * 100), limit: FOOTPRINT_TOLERANCE_RATIO * 100 };
    if (errorRatio > FOOTPRINT_TOLERANCE_RATIO)
      return (
        <Notice
          tone="danger"
          title={t('editor.scale.mismatchTitle', values)}
          message={t('editor.scale.mismatch', values)}
        />
      );
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={t('modelDetail.scaleChecked')}
        message={t('editor.scale.match', values)}
      />
    );
  }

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
      {renderVerdict()}
      <AppText variant="caption" color="textSecondary">
        {t('editor.scale.figure', { figure: formatLength(1.7), height: formatLength(manifest.heightM) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ size: { flex: 1 } });
