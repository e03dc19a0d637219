import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Card, IconButton, ProgressBar, Row, useTheme } from '../ui';

interface ProgressCardProps {
  title: string;
  message?: string;
  progress: number;
  onCancel: () => void;
}

export function ProgressCard({ title, message, progress, onCancel }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap="md">
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" isTabular>
          {Math.round(progress * 100)}%
        </AppText>
        <IconButton variant="neutral" icon="close" label={t('common.cancel')} onPress={onCancel} />
      </Row>
      <ProgressBar label={title} progress={progress} />
      {message !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
