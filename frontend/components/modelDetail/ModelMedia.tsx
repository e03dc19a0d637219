import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModelDetail } from '../../types/catalog';
import { createThemedStyles, IconButton, SegmentedControl, spacing } from '../ui';
import { FloorPlanViewer } from './FloorPlanViewer';
import { PhotoGallery } from './PhotoGallery';

// Evaluating three.js would delay every opening of the screen.
const HouseViewer = lazy(async () => ({
  default: (require('../tour/HouseViewer') as typeof import('../tour/HouseViewer')).HouseViewer,
}));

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
  const params = { modelId: model.id };
  return (
    <View style={styles.container}>
      <View style={styles.media}>
        {view === 'photos' && <PhotoGallery model={model} />}
        {view === 'plan' && <FloorPlanViewer model={model} />}
        {view === 'plan' && (
          <IconButton
            icon="expand"
            variant="overlay"
            label={t('modelDetail.fullScreen')}
            onPress={() => navigation.navigate('FloorPlan', params)}
            style={styles.expand}
          />
        )}
        {view === 'preview' && (
          <Suspense>
            <HouseViewer
              version={model.version}
              onExpand={() => navigation.navigate('ModelPreview', params)}
              style={styles.viewer}
            />
          </Suspense>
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
  viewer: { flex: 1 },
  expand: { position: 'absolute', top: spacing.md, right: spacing.lg },
}));
