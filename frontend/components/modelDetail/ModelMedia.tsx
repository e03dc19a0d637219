import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModelDetail } from '../../types/catalog';
import { createThemedStyles, IconButton, SegmentedControl, spacing } from '../ui';
import { FloorPlanViewer } from './FloorPlanViewer';
import { PhotoGallery } from './PhotoGallery';

export const MEDIA_ASPECT_RATIO = 4 / 3;

const VIEWS = [
  { value: 'photos', icon: 'images-outline' },
  { value: 'plan', icon: 'grid-outline' },
  { value: 'preview', icon: 'cube-outline' },
] as const;

/** The edge-to-edge photos, plan or 3D preview, with the switch between them. */
export function ModelMedia({ model }: { model: ModelDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('photos');
  return (
    <View style={styles.container}>
      <View style={styles.media}>
        {view === 'photos' && <PhotoGallery model={model} />}
        {view === 'plan' && <FloorPlanViewer model={model} />}
        {view !== 'photos' && (
          <IconButton
            icon="expand-outline"
            variant="overlay"
            label={t('modelDetail.fullScreen')}
            onPress={() =>
              navigation.navigate(view === 'plan' ? 'FloorPlan' : 'ModelPreview', { modelId: model.id })
            }
            style={styles.expand}
          />
        )}
      </View>
      <SegmentedControl
        label={t('modelDetail.viewSwitch')}
        options={VIEWS.map((option) => ({ ...option, label: t(`modelDetail.views.${option.value}`) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, marginTop: -spacing.sm },
  media: {
    marginHorizontal: -spacing.lg,
    aspectRatio: MEDIA_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  expand: { position: 'absolute', top: spacing.md, right: spacing.lg },
}));
