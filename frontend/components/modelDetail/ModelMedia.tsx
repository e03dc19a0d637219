import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModelDetail } from '../../types/catalog';
import { createThemedStyles, IconButton, MIN_TOUCH_SIZE, SegmentedControl, spacing } from '../ui';
import { FloorPlanViewer } from './FloorPlanViewer';
import { PhotoGallery } from './PhotoGallery';

// Evaluating three.js would delay every opening of the screen.
const HouseViewer = lazy(async () => ({
  default: (require('../tour/HouseViewer') as typeof import('../tour/HouseViewer')).HouseViewer,
}));

const VIEWS = [
  { value: 'photos', icon: 'images-outline' },
  { value: 'plan', icon: 'grid-outline' },
  { value: 'preview', icon: 'cube-outline' },
] as const;

export type MediaView = (typeof VIEWS)[number]['value'];

/** Fills the hero of Model detail with the photos, the plan or the 3D preview. */
export function ModelMedia({ model, view }: { model: ModelDetail; view: MediaView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const params = { modelId: model.id };

  if (view === 'photos') return <PhotoGallery model={model} />;
  if (view === 'plan') {
    return (
      <View style={[styles.plan, { paddingTop: insets.top + MIN_TOUCH_SIZE / 2 }]}>
        <FloorPlanViewer model={model} />
        <IconButton
          icon="expand"
          variant="overlay"
          label={t('modelDetail.fullScreen')}
          onPress={() => navigation.navigate('FloorPlan', params)}
          style={styles.expand}
        />
      </View>
    );
  }
  return (
    <Suspense>
      <HouseViewer
        version={model.version}
        onExpand={() => navigation.navigate('ModelPreview', params)}
        style={styles.viewer}
      />
    </Suspense>
  );
}

export function MediaViewSwitch({
  value,
  onChange,
}: {
  value: MediaView;
  onChange: (view: MediaView) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('modelDetail.viewSwitch')}
      options={VIEWS.map((option) => ({ ...option, label: t(`modelDetail.views.${option.value}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: { flex: 1, backgroundColor: colors.planBackground },
  // Above the plan's zoom button.
  expand: { position: 'absolute', right: spacing.lg, bottom: spacing.md + MIN_TOUCH_SIZE + spacing.sm },
  viewer: { flex: 1 },
}));
