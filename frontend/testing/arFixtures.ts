import { getRectangleCorners } from '../../backend/src/rules/pool';
import { getBearingVector } from '../geometry/angles';
import { composeTransforms, getModelToPlot, getPoolToPlot } from '../geometry/frames';
import type { NorthEstimate } from '../geometry/heading';
import type { CameraPose } from '../geometry/rays';
import type { GroundPoint } from '../geometry/types';
import type { ScreenPoint } from '../native/adapters/ar';
import { type ArStore, createArStore, type HouseShape, type SavedLayout } from '../stores/ar/arStore';
import { placeHouse } from '../stores/ar/locatingActions';

export const GROUND_Y = -1.5;

export function createShape(footprintWidthM = 12, footprintDepthM = 8): HouseShape {
  const footprintPolygon = getRectangleCorners(footprintWidthM, footprintDepthM);
  return { footprintWidthM, footprintDepthM, heightM: 5, footprintPolygon };
}

/** A phone at height 0 that looks 10° below the horizon. */
export function createCamera(position: GroundPoint = { x: 0, z: 0 }, bearingDeg = 0): CameraPose {
  const pitchRad = -Math.PI / 18;
  return {
    position: { ...position, y: 0 },
    forward: { ...getBearingVector(bearingDeg, Math.cos(pitchRad)), y: Math.sin(pitchRad) },
    up: { ...getBearingVector(bearingDeg, -Math.sin(pitchRad)), y: Math.cos(pitchRad) },
  };
}

export function createCompass(northBearingDeg: number): NorthEstimate {
  return { northBearingDeg, errorDeg: 20, confidence: 'medium' };
}

/** A view whose screen points are the session's ground points: x is X and y is Z. */
export async function getRayToGround({ x, y }: ScreenPoint) {
  return { origin: { x: 0, y: 0, z: 0 }, direction: { x, y: GROUND_Y, z: y } };
}

export function createTrackingStore(savedLayout: SavedLayout | null = null): ArStore {
  const store = createArStore(createShape(), savedLayout);
  store.setState({
    tracking: 'normal',
    camera: createCamera(),
    groundPlane: { id: 'ground', y: GROUND_Y, areaM2: 4 },
    house: { modelUri: 'file:///model.glb', glassUri: 'file:///glass.glb' },
    houseStatus: 'loaded',
  });
  return store;
}

/** The house's centre is at session (0, -14), and it faces the origin. */
export function createPlacedStore(): ArStore {
  const store = createTrackingStore();
  placeHouse(store, { x: 0, y: GROUND_Y, z: -10 });
  return store;
}

export function getHouseInSession(store: ArStore) {
  const { plotToSession, placement } = store.getState();
  return composeTransforms(plotToSession, getModelToPlot(placement));
}

export function getPoolInSession(store: ArStore) {
  const { plotToSession, pool } = store.getState();
  return composeTransforms(plotToSession, getPoolToPlot(pool!));
}
