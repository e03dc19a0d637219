import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ErrorState,
  Header,
  ListGroup,
  ListRow,
  ProgressBar,
  radii,
  Screen,
  Skeleton,
} from '../components/ui';
import { useDeviceAdapters } from '../contexts/DeviceAdaptersContext';
import { useFormatters } from '../hooks/useFormatters';
import { clearModelCache, getModelStorageUsage, MAX_CACHE_BYTES } from '../services/modelCache';
import { confirmAction } from '../stores/dialogStore';
import { showErrorToast } from '../utils/showErrorToast';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const { formatFileSize } = useFormatters();
  const {
    data: usage,
    error,
    refetch,
  } = useQuery({ queryKey: ['modelStorageUsage'], queryFn: () => getModelStorageUsage(files), gcTime: 0 });

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.downloads.clearTitle'),
      message: t('profile.downloads.clearMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await clearModelCache(files).catch(showErrorToast).finally(refetch);
  }

  return (
    <Screen header={<Header title={t('profile.downloads.title')} />}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!usage && !error && <Skeleton height={220} radius={radii.lg} />}
      {usage && (
        <>
          <Card>
            <AppText variant="subheading">{t('profile.downloads.viewed')}</AppText>
            <AppText variant="title" isTabular>
              {formatFileSize(usage.cachedBytes)}
            </AppText>
            <ProgressBar
              label={t('profile.downloads.viewed')}
              progress={Math.min(1, usage.cachedBytes / MAX_CACHE_BYTES)}
            />
            <AppText variant="caption" color="textSecondary">
              {t('profile.downloads.viewedHint', { limit: formatFileSize(MAX_CACHE_BYTES) })}
            </AppText>
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('profile.downloads.clear')}
              isDisabled={usage.cachedBytes === 0}
              onPress={() => void confirmClear()}
            />
          </Card>
          <ListGroup>
            <ListRow
              icon="cube-outline"
              title={t('profile.downloads.pinned')}
              subtitle={t('profile.downloads.pinnedHint')}
              value={formatFileSize(usage.pinnedBytes)}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
