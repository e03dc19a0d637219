import type { MapViewport } from '../../native/adapters/map';

export const MAP_ZOOM = { region: 6, town: 12, plot: 16 } as const;

/** Shown until there is a position: the Americas and Europe. */
export const WORLD_VIEWPORT: MapViewport = { center: { lat: 8, lng: -48 }, zoom: 0.7 };
