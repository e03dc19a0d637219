import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton, Row, spacing } from '../ui';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch, double tap and the buttons zoom; a drag pans once zoomed in. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const size = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setView(scale: number, x: number, y: number): void {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    if (scale > 1 !== view.get().scale > 1) scheduleOnRN(setIsZoomed, scale > 1);
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** Keeps the content under the focal point still. */
  function zoomBy(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const { scale, x, y } = view.get();
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = nextScale / scale;
    const offsetX = focalX - size.get().width / 2;
    const offsetY = focalY - size.get().height / 2;
    setView(nextScale, offsetX + (x - offsetX) * ratio, offsetY + (y - offsetY) * ratio);
  }

  function zoomAtCenter(factor: number): void {
    zoomBy(factor, size.get().width / 2, size.get().height / 2);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoomBy(event.scaleChange, event.focalX, event.focalY)),
    // While not zoomed, a drag must scroll the surrounding screen.
    Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange((event) =>
        setView(view.get().scale, view.get().x + event.changeX, view.get().y + event.changeY),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((event) => zoomBy(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, event.x, event.y)),
  );

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.container}
          onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        >
          <Animated.View style={[styles.container, transformStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        {isZoomed && (
          <IconButton
            icon="remove"
            variant="overlay"
            label={t('modelDetail.zoomOut')}
            onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
          />
        )}
        <IconButton
          icon="add"
          variant="overlay"
          label={t('modelDetail.zoomIn')}
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
