import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { CapturedFile } from '../../native/adapters/ar';
import { Button, Notice, Row, spacing } from '../ui';

/** "Save to gallery" and "Share" for a local photo or video. Sharing needs no permission. */
export function ExportActions({
  uri,
  mimeType,
  onExport,
}: CapturedFile & { onExport?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mediaLibrary, sharing } = useDeviceAdapters();
  const gallery = useMutation({
    mutationFn: () => mediaLibrary.saveFile(uri),
    onSuccess: (result) => result === 'saved' && onExport?.(),
  });
  const share = useMutation({
    mutationFn: () => sharing.shareFile(uri, mimeType),
    onSuccess: () => onExport?.(),
  });
  const isInGallery = gallery.data === 'saved';

  return (
    <>
      {gallery.data === 'denied' && (
        <Notice tone="warning" message={t('capture.galleryDenied')}>
          <Button
            label={t('common.openSettings')}
            variant="neutral"
            size="small"
            style={styles.settings}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      {(gallery.isError || share.isError) && <Notice tone="danger" message={t('capture.failed')} />}
      <Row>
        <Button
          label={t(isInGallery ? 'capture.savedToGallery' : 'capture.saveToGallery')}
          icon={isInGallery ? 'checkmark' : 'download-outline'}
          variant="secondary"
          size="small"
          isDisabled={isInGallery}
          isLoading={gallery.isPending}
          onPress={() => gallery.mutate()}
          style={styles.action}
        />
        <Button
          label={t('capture.share')}
          icon="share-outline"
          variant="secondary"
          size="small"
          isLoading={share.isPending}
          onPress={() => share.mutate()}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  settings: { alignSelf: 'flex-start', marginTop: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
