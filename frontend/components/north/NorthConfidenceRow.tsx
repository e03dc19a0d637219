import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NorthConfidence } from '../../geometry/heading';
import { Badge, Button, Row } from '../ui';

const TONE_BY_CONFIDENCE = { unknown: 'danger', low: 'warning', medium: 'neutral', high: 'success' } as const;

interface NorthConfidenceRowProps {
  /** Null while there is no compass reading. */
  confidence: NorthConfidence | null;
  onCorrect?: () => void;
  onReset?: () => void;
}

export function NorthConfidenceRow({
  confidence,
  onCorrect,
  onReset,
}: NorthConfidenceRowProps): ReactElement {
  const { t } = useTranslation();
  const level = confidence ?? 'unknown';
  return (
    <Row>
      <View style={styles.badge}>
        <Badge
          icon="compass-outline"
          tone={TONE_BY_CONFIDENCE[level]}
          label={t(`north.confidence.${level}`)}
        />
      </View>
      {onCorrect && (
        <Button
          variant="plain"
          size="small"
          label={t('north.correct')}
          onPress={onCorrect}
          style={styles.action}
        />
      )}
      {onReset && (
        <Button
          variant="plain"
          size="small"
          label={t('north.reset')}
          onPress={onReset}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { flex: 1 }, action: { paddingHorizontal: 0 } });
