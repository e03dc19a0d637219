import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Upload } from '../../hooks/console/useModelUploads';
import { AppText, Card, IconButton, Notice, ProgressBar, Row, useTheme } from '../ui';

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

export function UploadStatus({ upload }: { upload: Upload }): ReactElement | null {
  const { t } = useTranslation();
  if (upload.errorMessage !== null) return <Notice tone="danger" message={upload.errorMessage} />;
  return upload.progress === null ? null : (
    <ProgressCard title={t('editor.uploading')} progress={upload.progress} onCancel={upload.cancel} />
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
