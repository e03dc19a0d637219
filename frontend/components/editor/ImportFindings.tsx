import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelManifest } from '../../types/catalog';
import { describeCorrection, describeWarning } from '../../utils/describeImportNotice';
import { AppText, Card, Icon, Notice, Row } from '../ui';

export function ImportFindings({
  manifest: { warnings, corrections },
}: {
  manifest: ModelManifest;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  // ScaleVerdict compares with the declared size as it is now, not as it was at the import.
  const otherWarnings = warnings.filter(({ code }) => code !== 'footprintMismatch');
  return (
    <>
      {otherWarnings.map((warning, index) => (
        <Notice
          key={index}
          tone={warning.code === 'roofMissing' ? 'danger' : 'warning'}
          message={describeWarning(warning, formatters)}
        />
      ))}
      {corrections.length > 0 && (
        <Card>
          <AppText role="heading" variant="subheading">
            {t('editor.file.corrections')}
          </AppText>
          {corrections.map((correction) => (
            <Row key={correction.code} style={styles.correction}>
              <Icon name="checkmark" size={18} color="success" />
              <AppText variant="caption" color="textSecondary" style={styles.text}>
                {describeCorrection(correction, formatters)}
              </AppText>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ correction: { alignItems: 'flex-start' }, text: { flex: 1 } });
