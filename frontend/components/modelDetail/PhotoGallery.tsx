import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useWindowSizeKey } from '../../hooks/useWindowSizeKey';
import type { ModelDetail } from '../../types/catalog';
import { PressableScale } from '../interactive/PressableScale';
import { Badge, MIN_TOUCH_SIZE, RemoteImage, spacing } from '../ui';

/** A drag starts the carousel only after this horizontal distance, so that vertical drags scroll the screen. */
const SWIPE_THRESHOLD = 10;

export function PhotoGallery({ model: { name, images } }: { model: ModelDetail }): ReactElement {
  const { t } = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const windowSizeKey = useWindowSizeKey();
  const hasSeveral = images.length > 1;
  return (
    <View style={styles.fill}>
      <Carousel
        key={windowSizeKey}
        defaultIndex={photoIndex}
        ref={carouselRef}
        data={images}
        loop={hasSeveral}
        scrollEnabled={hasSeveral}
        style={styles.fill}
        onSnapToItem={setPhotoIndex}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])}
        renderItem={({ item, index }) => (
          // Only the visible picture loads at full size, which leaves a slow link to the 3D file's prefetch.
          <RemoteImage
            url={index === photoIndex ? item.url : item.thumbnailUrl}
            placeholderUrl={index === photoIndex ? item.thumbnailUrl : undefined}
            blurhash={item.blurhash}
            priority={index === photoIndex ? 'high' : 'low'}
            label={t('modelDetail.photoOf', { name, number: index + 1 })}
            style={styles.fill}
          />
        )}
      />
      {hasSeveral && (
        <PressableScale
          aria-label={t('modelDetail.nextPhoto')}
          onPress={() => carouselRef.current?.next()}
          style={styles.counter}
        >
          <Badge tone="overlay" icon="images-outline" label={`${photoIndex + 1} / ${images.length}`} />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
