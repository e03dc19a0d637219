import type { ComponentType, Ref } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Pool } from '../../../backend/src/rules/pool';
import type { RigidTransform } from '../../geometry/frames';
import type { CameraPose, Ray } from '../../geometry/rays';
import type { HouseSize } from '../../geometry/shadowBox';
import type { GroundPoint, HousePlacement, Vector3 } from '../../geometry/types';

export type TrackingState = 'unavailable' | 'limited' | 'excessiveMotion' | 'insufficientFeatures' | 'normal';

/** Density-independent points from the top left corner of the AR view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** An upward-facing plane, at height `y` in the session frame. */
export interface DetectedPlane {
  id: string;
  y: number;
  areaM2: number;
}

export interface ArHouse {
  modelUri: string;
  glassUri: string | null;
}

/** What the AR view draws. Positions and directions are in the plot frame unless noted. */
export interface ArScene {
  plotToSession: RigidTransform;
  /** Null until the files are on the device. */
  house: ArHouse | null;
  houseSize: HouseSize;
  /** In the model frame. */
  footprintPolygon: GroundPoint[];
  /** The pose of the house and of its footprint outline. */
  placement: HousePlacement;
  isHouseVisible: boolean;
  isOutlineVisible: boolean;
  isViewerInside: boolean;
  pool: Pool | null;
  isPoolOverlapping: boolean;
  /** Unit vector towards the sun; below the horizon it has a negative `y` and gives no light. */
  sunDirection: Vector3;
  /** Up to two pins for reference points. */
  markers: GroundPoint[];
  /** A photo to look for on the ground. */
  imageTarget: { uri: string; widthM: number } | null;
}

export interface CapturedFile {
  /** In temporary storage. */
  uri: string;
  mimeType: string;
}

/** Every promise settles within a timeout. Only one capture can run at a time. */
export interface ArViewHandle {
  /** Returns the session-frame ray through `point`, or null when the view cannot answer. */
  getRay(point: ScreenPoint): Promise<Ray | null>;
  takePhoto(): Promise<CapturedFile>;
  /** `onError` reports a recording that failed to start or ended by itself. */
  startRecording(onError: (error: Error) => void): void;
  stopRecording(): Promise<CapturedFile>;
}

/** Poses and heights in callbacks are in the session frame. */
export interface ArViewProps {
  ref: Ref<ArViewHandle>;
  /** A store rather than a value, so that a gesture updates the scene without rendering the view. */
  sceneStore: StoreApi<ArScene>;
  /** False while another screen covers the view. */
  isActive: boolean;
  onTrackingChange(state: TrackingState): void;
  onCameraPose(pose: CameraPose): void;
  onPlaneDetected(plane: DetectedPlane): void;
  onImageTargetFound(targetToSession: RigidTransform): void;
  onHouseLoad(result: 'loaded' | 'failed'): void;
}

export interface ArAdapter {
  /** Rejects when the platform cannot tell yet. */
  isSupported(): Promise<boolean>;
  View: ComponentType<ArViewProps>;
}
