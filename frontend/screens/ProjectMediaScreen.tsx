import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportActions } from '../components/capture/ExportActions';
import { MediaPager } from '../components/projects/MediaPager';
import { MissingProjectScreen } from '../components/projects/MissingProjectScreen';
import { Header, IconButton, Screen } from '../components/ui';
import { useProjectActions } from '../hooks/projects/useProjectActions';
import { useFileUri } from '../hooks/useFileUri';
import type { ScreenProps } from '../navigation/routes';
import { getMediaMimeType } from '../services/projects/projectFiles';
import { confirmAction } from '../stores/dialogStore';
import { useProject } from '../stores/projectStore';
import { showToast } from '../stores/toastStore';

export function ProjectMediaScreen({ navigation, route }: ScreenProps<'ProjectMedia'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, mediaId } = route.params;
  const { deleteMedia } = useProjectActions();
  const media = useProject(projectId)?.media ?? [];
  const [pageIndex, setPageIndex] = useState(() =>
    Math.max(
      0,
      media.findIndex(({ id }) => id === mediaId),
    ),
  );
  const index = Math.min(pageIndex, media.length - 1);
  const item = media[index];
  const uri = useFileUri(item?.path);
  if (media.length === 0) return <MissingProjectScreen />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`projects.media.deleteTitle.${item.type}`),
      message: t('projects.media.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (media.length === 1) navigation.goBack();
    await deleteMedia(projectId, item.id).catch(() => showToast(t('projects.deleteFailed'), 'error'));
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      iconColor="danger"
      label={t('common.delete')}
      onPress={() => void confirmDeletion()}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('projects.media.position', { number: index + 1, total: media.length })}
          trailing={deleteButton}
        />
      }
      footer={
        uri !== undefined && <ExportActions key={item.id} uri={uri} mimeType={getMediaMimeType(item)} />
      }
    >
      <MediaPager key={media.length} media={media} index={index} onIndexChange={setPageIndex} />
    </Screen>
  );
}
