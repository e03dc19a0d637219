import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCastPublisher } from '../../hooks/cast/useCastPublisher';
import { useStageNames } from '../../hooks/tour/useStageNames';
import type { TourResult } from '../../hooks/tour/useTour';
import type { ModelDetail } from '../../types/catalog';
import { FloorPlanButton } from '../modelDetail/FloorPlanButton';
import { createThemedStyles, ErrorState, Header, Screen, spacing, useTheme } from '../ui';
import { CameraPanel } from './CameraPanel';
import { ConstructionPanel } from './ConstructionPanel';
import { HouseProgress } from './HouseProgress';
import { TourDock, type TourPanel } from './TourDock';
import { TourHeader } from './TourHeader';
import { TourView } from './TourView';

interface FullScreenTourProps extends TourResult {
  model: ModelDetail;
  title: string;
  subtitle: string;
  /** Only a house on a plot has a true sun. */
  sunPanel?: TourPanel;
}

export function FullScreenTour({
  tour,
  error,
  retry,
  model,
  title,
  subtitle,
  sunPanel,
}: FullScreenTourProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const stageNames = useStageNames(model);
  const publishView = useCastPublisher(model);
  useEffect(() => tour?.subscribeToView(publishView), [tour, publishView]);

  if (!tour) {
    return (
      <Screen header={<Header title={title} />}>
        {error ? (
          <ErrorState error={error} onRetry={retry}>
            <FloorPlanButton model={model} />
          </ErrorState>
        ) : (
          <HouseProgress versionId={model.version.id} />
        )}
      </Screen>
    );
  }

  const panels: TourPanel[] = [
    ...(sunPanel ? [sunPanel] : []),
    {
      label: t('tour.construction'),
      icon: 'hammer-outline',
      content: <ConstructionPanel tour={tour} stageNames={stageNames} />,
    },
    { label: t('tour.camera.title'), icon: 'game-controller-outline', content: <CameraPanel tour={tour} /> },
  ];

  return (
    <View style={styles.screen}>
      <TourView tour={tour} />
      <StatusBar style="light" />
      <LinearGradient
        colors={[colors.backdrop, colors.transparent]}
        style={[styles.statusBarShade, { height: insets.top * 1.5 }]}
      />
      <View
        style={[
          styles.controls,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <TourHeader tour={tour} title={title} subtitle={subtitle} />
        <View
          style={styles.freeArea}
          onLayout={({ nativeEvent: { layout } }) =>
            tour.setFreeAreaCenter((layout.y + layout.height / 2) / windowHeight)
          }
        />
        <TourDock tour={tour} panels={panels} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { flex: 1, pointerEvents: 'box-none' },
  freeArea: { flexGrow: 1, minHeight: spacing.sm, pointerEvents: 'none' },
}));
