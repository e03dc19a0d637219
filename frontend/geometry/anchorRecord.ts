import { getAngleDifference, getBearing, normalizeDegrees } from './angles';
import { composeTransforms, invertTransform, type RigidTransform, transformGroundPoint } from './frames';
import { type CameraPose, getCameraBearing } from './rays';
import type { GroundPoint, Vector3 } from './types';
import { getDistance, getMidpoint, rotatePoint, subtractPoints } from './vectors';

export type PointPair = [GroundPoint, GroundPoint];

/** A photographed patch of ground. Its frame has X along the photo's width and Z down its height. */
export interface ImageTarget {
  targetToPlot: RigidTransform;
  widthM: number;
}

/** Everything that finds a project's plot frame again in a new AR session. Plain JSON. */
export interface AnchorRecord {
  formatVersion: 1;
  /** Position and yaw of the camera that took the reference photo. */
  cameraToPlot: RigidTransform;
  /** The GPS fix at the reference photo; null without location permission. */
  photoLocation: { lat: number; lng: number } | null;
  /** Set when the reference photo looks straight down, which makes it usable as an image target. */
  imageTarget: ImageTarget | null;
  referencePoints: PointPair | null;
}

/** Below this separation, tap noise turns the house by more than about 2°. */
export const MIN_REFERENCE_SEPARATION_M = 3;

/** Image tracking assumes a photo without perspective; opposite edges may differ by this ratio. */
const MAX_TARGET_EDGE_RATIO = 1.35;

export function getCameraTransform(camera: CameraPose): RigidTransform {
  return { ...camera.position, yawDeg: normalizeDegrees(-getCameraBearing(camera)) };
}

/**
 * Measures a photo from the plot-frame ground points under its corners, clockwise from top left.
 * Returns null when the photo is too oblique to be an image target.
 */
export function measureImageTarget(corners: [Vector3, Vector3, Vector3, Vector3]): ImageTarget | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const topM = getDistance(topLeft, topRight);
  const bottomM = getDistance(bottomLeft, bottomRight);
  const leftM = getDistance(topLeft, bottomLeft);
  const rightM = getDistance(topRight, bottomRight);
  const edgeRatio = Math.max(topM / bottomM, bottomM / topM, leftM / rightM, rightM / leftM);
  if (!(edgeRatio <= MAX_TARGET_EDGE_RATIO)) return null;

  const left = getMidpoint(topLeft, bottomLeft);
  const right = getMidpoint(topRight, bottomRight);
  const yawDeg = normalizeDegrees(90 - getBearing(subtractPoints(right, left)));
  return {
    targetToPlot: { ...getMidpoint(left, right), y: topLeft.y, yawDeg },
    widthM: getDistance(left, right),
  };
}

/** Returns the plot-to-session transform, given one frame's pose in both. */
export function alignFrames(frameToPlot: RigidTransform, frameToSession: RigidTransform): RigidTransform {
  return composeTransforms(frameToSession, invertTransform(frameToPlot));
}

/** Returns the least-squares plot-to-session transform for two points known in both frames. */
export function alignPoints(
  plotPoints: PointPair,
  sessionPoints: PointPair,
  groundY: number,
): RigidTransform {
  const getPairBearing = ([first, second]: PointPair): number => getBearing(subtractPoints(second, first));
  const yawDeg = normalizeDegrees(getPairBearing(plotPoints) - getPairBearing(sessionPoints));
  const origin = subtractPoints(
    getMidpoint(...sessionPoints),
    rotatePoint(getMidpoint(...plotPoints), yawDeg),
  );
  return { ...origin, y: groundY, yawDeg };
}

/**
 * Like `alignPoints`, for taps in either order. The two orders differ by 180°,
 * so even a poor compass estimate in `expectedYawDeg` selects the right one.
 */
export function alignUnorderedPoints(
  plotPoints: PointPair,
  [first, second]: PointPair,
  groundY: number,
  expectedYawDeg: number,
): RigidTransform {
  const inTapOrder = alignPoints(plotPoints, [first, second], groundY);
  const isReversed = Math.abs(getAngleDifference(expectedYawDeg, inTapOrder.yawDeg)) > 90;
  return isReversed ? alignPoints(plotPoints, [second, first], groundY) : inTapOrder;
}

/** Expresses `record` in the parent frame of `transform`. */
export function transformAnchorRecord(transform: RigidTransform, record: AnchorRecord): AnchorRecord {
  const { cameraToPlot, imageTarget, referencePoints } = record;
  return {
    ...record,
    cameraToPlot: composeTransforms(transform, cameraToPlot),
    imageTarget: imageTarget && {
      ...imageTarget,
      targetToPlot: composeTransforms(transform, imageTarget.targetToPlot),
    },
    referencePoints: referencePoints && [
      transformGroundPoint(transform, referencePoints[0]),
      transformGroundPoint(transform, referencePoints[1]),
    ],
  };
}
