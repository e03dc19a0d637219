import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { getMediaMimeType } from '../../services/projects/projectFiles';
import type { ProjectMedia } from '../../types/project';
import { Button, Notice, Row } from '../ui';

export function MediaExportButtons({ media }: { media: ProjectMedia }): ReactElement {
  const { t } = useTranslation();
  const { files, mediaLibrary, sharing } = useDeviceAdapters();
  const gallery = useMutation({
    mutationFn: async () => mediaLibrary.saveFile(await files.getUri(media.path)),
  });
  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await files.getUri(media.path), getMediaMimeType(media)),
  });
  const isInGallery = gallery.data === 'saved';
  return (
    <>
      {gallery.data === 'denied' && <Notice tone="warning" message={t('projects.media.galleryDenied')} />}
      {(gallery.isError || share.isError) && <Notice tone="danger" message={t('capture.failed')} />}
      <Row isWrapping>
        <Button
          variant="secondary"
          icon={isInGallery ? 'checkmark' : 'download-outline'}
          label={t(isInGallery ? 'capture.savedToGallery' : 'capture.saveToGallery')}
          isDisabled={isInGallery}
          isLoading={gallery.isPending}
          onPress={() => gallery.mutate()}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={t('capture.share')}
          isLoading={share.isPending}
          onPress={() => share.mutate()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
