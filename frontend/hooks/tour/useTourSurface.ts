import { useFocusEffect } from '@react-navigation/native';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
// The package's root installs DOM polyfills and imports a removed file API.
import Renderer from 'expo-three/build/Renderer';
import { useCallback, useEffect, useState } from 'react';
import { AppState, PixelRatio } from 'react-native';
import type { Surface, Tour } from '../../scene/Tour';

/** Connects a tour to a GL context of the given size in points. Returns the view's `onContextCreate`. */
export function useTourSurface(
  tour: Tour,
  width: number,
  height: number,
): (gl: ExpoWebGLRenderingContext) => void {
  const [surface, setSurface] = useState<Surface | null>(null);

  useEffect(() => {
    tour.setSurface(surface);
    return () => {
      tour.setSurface(null);
      surface?.renderer.dispose();
    };
  }, [tour, surface]);

  useEffect(() => {
    // The view owns its drawing buffer, so only the viewport follows the layout.
    surface?.renderer.setViewport(0, 0, width * PixelRatio.get(), height * PixelRatio.get());
    tour.frameLoop.requestFrame();
  }, [tour, surface, width, height]);

  // iOS ends an app that draws with OpenGL in the background.
  useFocusEffect(
    useCallback(() => {
      tour.frameLoop.resume();
      const subscription = AppState.addEventListener('change', (appState) =>
        appState === 'active' ? tour.frameLoop.resume() : tour.frameLoop.pause(),
      );
      return () => {
        subscription.remove();
        tour.frameLoop.pause();
      };
    }, [tour]),
  );

  return useCallback(
    (gl) => setSurface({ renderer: new Renderer({ gl }), presentFrame: () => gl.endFrameEXP() }),
    [],
  );
}
