import { createStore, type StoreApi } from 'zustand/vanilla';
import { doesPoolOverlapHouse, type Pool } from '../../../backend/src/rules/pool';
import type { AnchorRecord } from '../../geometry/anchorRecord';
import { IDENTITY_TRANSFORM, type RigidTransform } from '../../geometry/frames';
import type { NorthConfidence, NorthEstimate } from '../../geometry/heading';
import type { SunTime } from '../../geometry/plotTime';
import type { CameraPose } from '../../geometry/rays';
import type { HouseSize } from '../../geometry/shadowBox';
import type { PlotLocation } from '../../geometry/sunPosition';
import type { GroundPoint, HousePlacement, Vector3 } from '../../geometry/types';
import type { ArHouse, DetectedPlane, TrackingState } from '../../native/adapters/ar';

/** The house has no position in this session yet, or is being given a new one. */
export type LocatingMode = 'place' | 'placeAtSavedHeading' | 'relocalize' | 'alignPoints';
/** The toolbar is shown, alone (`edit`) or with a panel. */
export type EditingMode = 'edit' | 'adjust' | 'sun' | 'pool' | 'north';
export type SavingMode = 'referencePhoto' | 'referencePoints' | 'saveForm';
export type ArMode = LocatingMode | EditingMode | SavingMode | 'capture';

/** The part of a model's manifest that the AR screen uses. */
export interface HouseShape extends HouseSize {
  footprintPolygon: GroundPoint[];
}

/** What undo restores. */
export interface Layout {
  placement: HousePlacement;
  pool: Pool | null;
}

export interface SavedLayout extends Layout {
  plotHeadingDeg: number;
  anchor: AnchorRecord | null;
  referencePhotoUri: string | null;
}

/** Positions are in the plot frame unless noted. */
export interface ArState extends SavedLayout {
  mode: ArMode;
  shape: HouseShape;
  house: ArHouse | null;
  houseStatus: 'loading' | 'loaded' | 'failed';

  viewSize: { width: number; height: number };
  tracking: TrackingState;
  /** In the session frame, like `groundPlane` and `tappedPoints`. */
  camera: CameraPose | null;
  groundPlane: DetectedPlane | null;
  tappedPoints: GroundPoint[];

  plotToSession: RigidTransform;
  /** False until `plotToSession` has been fixed in this session. */
  isPlaced: boolean;
  compass: NorthEstimate | null;
  /** Only `compass` follows new readings. */
  northSource: 'compass' | 'corrected' | 'saved';
  /** True while the north panel asks the user to aim along a shadow. */
  isAimingAtShadow: boolean;
  /** Null until the plot's location is known. */
  sun: { location: PlotLocation; time: SunTime; direction: Vector3 } | null;

  /** The layout before the gesture in progress. */
  gestureStart: Layout | null;
  undoStack: Layout[];
  hasUnsavedChanges: boolean;
}

export type ArStore = StoreApi<ArState>;

const EDITING_MODES: ArMode[] = ['edit', 'adjust', 'sun', 'pool', 'north'];

/** Creates the state of one visit to the AR screen. `savedLayout` reopens a project. */
export function createArStore(shape: HouseShape, savedLayout: SavedLayout | null): ArStore {
  const reopenMode = savedLayout?.anchor ? 'relocalize' : 'placeAtSavedHeading';
  return createStore<ArState>(() => ({
    mode: savedLayout ? reopenMode : 'place',
    shape,
    house: null,
    houseStatus: 'loading',
    viewSize: { width: 0, height: 0 },
    tracking: 'unavailable',
    camera: null,
    groundPlane: null,
    tappedPoints: [],
    plotToSession: IDENTITY_TRANSFORM,
    isPlaced: false,
    compass: null,
    northSource: savedLayout ? 'saved' : 'compass',
    isAimingAtShadow: false,
    sun: null,
    gestureStart: null,
    undoStack: [],
    hasUnsavedChanges: false,
    placement: { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 180 },
    pool: null,
    plotHeadingDeg: 180,
    anchor: null,
    referencePhotoUri: null,
    ...savedLayout,
  }));
}

export function setMode(store: ArStore, mode: ArMode): void {
  store.setState({ mode, tappedPoints: [] });
}

export function isEditingMode(mode: ArMode): mode is EditingMode {
  return EDITING_MODES.includes(mode);
}

/** A north that the user corrected outranks any compass reading. */
export function selectNorthConfidence({ northSource, compass }: ArState): NorthConfidence | null {
  return northSource === 'corrected' ? 'high' : (compass?.confidence ?? null);
}

export function selectIsPoolOverlapping({ pool, shape, placement }: ArState): boolean {
  return pool !== null && doesPoolOverlapHouse(pool, shape.footprintPolygon, placement);
}

export function selectTrackedCamera({ tracking, camera }: ArState): CameraPose | null {
  return tracking === 'normal' ? camera : null;
}

/** The session height of the ground, or null while no position on it can be trusted. */
export function selectGroundY({ tracking, groundPlane }: ArState): number | null {
  return tracking === 'normal' && groundPlane ? groundPlane.y : null;
}

/** Tables and car bonnets are nearer to the camera than this. */
const MIN_GROUND_DEPTH_M = 0.6;

/** Keeps the largest plane well below the camera as the ground. It outlives a loss of tracking. */
export function reportPlane(store: ArStore, plane: DetectedPlane): void {
  const { camera, groundPlane } = store.getState();
  if (!camera || camera.position.y - plane.y < MIN_GROUND_DEPTH_M) return;
  if (!groundPlane || plane.id === groundPlane.id || plane.areaM2 > groundPlane.areaM2) {
    store.setState({ groundPlane: plane });
  }
}
