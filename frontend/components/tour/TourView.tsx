import { GLView } from 'expo-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCameraGesture } from '../../hooks/tour/useCameraGesture';
import { useTourSurface } from '../../hooks/tour/useTourSurface';
import type { Tour } from '../../scene/Tour';

interface TourViewProps {
  tour: Tour;
  /** True inside a scroll view. */
  isEmbedded?: boolean;
}

function SizedTourView({
  tour,
  isEmbedded = false,
  width,
  height,
}: TourViewProps & LayoutRectangle): ReactElement {
  const { t } = useTranslation();
  const handleContextCreate = useTourSurface(tour, width, height);
  const gesture = useCameraGesture(tour, width, height, isEmbedded);
  // A layout can reallocate the drawing buffer, so the redraw waits until the GL view has applied it.
  const [bufferLayout, setBufferLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => tour.frameLoop.requestFrame(), [tour, bufferLayout]);

  return (
    <GestureDetector gesture={gesture} touchAction={isEmbedded ? 'pan-y' : 'none'}>
      <View accessible role="img" aria-label={t('tour.view')} collapsable={false} style={styles.fill}>
        <GLView
          style={styles.fill}
          onContextCreate={handleContextCreate}
          onLayout={({ nativeEvent }) => setBufferLayout(nativeEvent.layout)}
        />
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with the picture of a tour, and moves the camera by touch. */
export function TourView(props: TourViewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A covered screen can report an empty layout.
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setLayout(nativeEvent.layout)}
    >
      {layout && <SizedTourView {...props} {...layout} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
