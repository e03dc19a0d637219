import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useModelDownloadProgress, useModelFiles } from '../../hooks/useModelFiles';
import { DeviceStorageError } from '../../services/DeviceStorageError';
import type { ModelDetail } from '../../types/catalog';
import { FloorPlanButton } from '../modelDetail/FloorPlanButton';
import { AppText, Button, Card, ProgressBar, Row, spacing } from '../ui';

function DownloadProgress({
  versionId,
  isDownloaded,
}: {
  versionId: string;
  isDownloaded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const progress = useModelDownloadProgress(versionId);
  const label = t(isDownloaded ? 'ar.download.preparing' : 'ar.download.progress');
  return (
    <Card style={styles.card}>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} progress={isDownloaded ? 1 : progress} />
    </Card>
  );
}

/** Downloads the model's 3D files into the scene, and shows progress or failure until they are drawn. */
export function HouseLoader({ model }: { model: ModelDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useArSession();
  const { modelFiles, error, retry } = useModelFiles(model.version);
  const houseStatus = useArState((state) => state.houseStatus);

  useEffect(() => {
    store.setState({ house: modelFiles ?? null, houseStatus: 'loading' });
  }, [modelFiles, store]);

  if (houseStatus === 'loaded') return null;
  if (!error && houseStatus === 'loading') {
    return <DownloadProgress versionId={model.version.id} isDownloaded={modelFiles !== undefined} />;
  }

  return (
    <Card style={styles.card}>
      <View role="alert">
        <AppText variant="label">{t('ar.download.failedTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(error instanceof DeviceStorageError ? 'errors.deviceStorageFull' : 'ar.download.failedMessage')}
        </AppText>
      </View>
      <Row>
        <Button label={t('common.retry')} icon="refresh" size="small" style={styles.action} onPress={retry} />
        <FloorPlanButton model={model} size="small" style={styles.action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  action: { flex: 1 },
});
