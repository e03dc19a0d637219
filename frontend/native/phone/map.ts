import { lazy } from 'react';
import type { MapAdapter } from '../adapters/map';

const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export const phoneMap: MapAdapter = {
  MapView: accessToken
    ? lazy(async () => {
        const { configureMapbox, MapboxMapView } =
          require('./MapboxMapView') as typeof import('./MapboxMapView');
        await configureMapbox(accessToken);
        return { default: MapboxMapView };
      })
    : null,
};
