import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_MODEL_IMAGE_COUNT } from '../../../backend/src/rules/console';
import { useEditorMutation } from '../../hooks/console/useEditorModel';
import { requestApi } from '../../services/apiClient';
import { confirmAction } from '../../stores/dialogStore';
import { PrivateImage } from '../console/PrivateImage';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Badge, createThemedStyles, IconButton, IconTile, radii, Row, spacing } from '../ui';
import type { StepProps } from './stepProps';
import { UploadStatus } from './UploadStatus';

export function ImagesStep({ model: { id, images }, uploads }: StepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setCover = useEditorMutation((imageId: string) =>
    requestApi('put', '/company/models/{id}/cover/{imageId}', { path: { id, imageId } }),
  );
  const remove = useEditorMutation((imageId: string) =>
    requestApi('delete', '/company/models/{id}/images/{imageId}', { path: { id, imageId } }),
  );
  const canAdd = images.length < MAX_MODEL_IMAGE_COUNT && uploads.images.progress === null;

  async function confirmRemoval(imageId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('editor.images.removeTitle'),
      message: t('editor.images.removeMessage'),
      confirmLabel: t('console.remove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(imageId);
  }

  return (
    <>
      <UploadStatus upload={uploads.images} />
      <View style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.id} style={[styles.tile, index === 0 && styles.fullWidth]}>
            <PrivateImage
              url={image.thumbnailUrl}
              blurhash={image.blurhash}
              label={t('editor.images.photo', { number: index + 1 })}
              style={styles.image}
            />
            <Row isSpaced style={styles.controls}>
              {index === 0 ? (
                <Badge tone="overlay" icon="star" label={t('editor.images.cover')} />
              ) : (
                <IconButton
                  variant="overlay"
                  icon="star-outline"
                  label={t('editor.images.setCover', { number: index + 1 })}
                  onPress={() => setCover.mutate(image.id)}
                />
              )}
              <IconButton
                variant="overlay"
                icon="trash-outline"
                label={t('editor.images.remove', { number: index + 1 })}
                onPress={() => confirmRemoval(image.id)}
              />
            </Row>
          </View>
        ))}
        {canAdd && (
          <PressableScale
            aria-label={t('editor.images.add')}
            onPress={uploads.images.start}
            style={[styles.tile, styles.addTile, images.length === 0 && styles.fullWidth]}
          >
            <IconTile icon="images-outline" size={44} />
            <AppText variant="label" color="accent" align="center">
              {t('editor.images.add')}
            </AppText>
          </PressableScale>
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('editor.images.hint', { maxCount: MAX_MODEL_IMAGE_COUNT })}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  tile: { width: '48.4%', aspectRatio: 1.5, borderRadius: radii.md, overflow: 'hidden' },
  fullWidth: { width: '100%' },
  image: { flex: 1, backgroundColor: colors.surfaceMuted },
  controls: { position: 'absolute', top: 6, left: 6, right: 6 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
