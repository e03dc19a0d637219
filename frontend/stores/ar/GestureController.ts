import { isPointInPolygon } from '../../../backend/src/rules/groundPolygon';
import { getPoolCorners } from '../../../backend/src/rules/pool';
import { snapAngle, toDegrees } from '../../geometry/angles';
import { createDragProjection } from '../../geometry/dragProjection';
import { invertTransform, transformGroundPoint } from '../../geometry/frames';
import { getOffset, moveBy } from '../../geometry/placement';
import { intersectGround, type Ray } from '../../geometry/rays';
import type { GroundPoint } from '../../geometry/types';
import { rotatePoint, subtractPoints } from '../../geometry/vectors';
import type { ArViewHandle, ScreenPoint } from '../../native/adapters/ar';
import { type ArStore, isEditingMode, type Layout } from './arStore';
import { beginGesture, endGesture } from './layoutActions';

const POOL_GRAB_MARGIN_M = 0.5;

interface Drag {
  /** Resolves once the ray under the first touch is known; null if the view gave none. */
  applyRay: Promise<((ray: Ray) => void) | null>;
  requestCount: number;
  lastAppliedIndex: number;
}

/** Turns drags and twists into layout changes in the store, without going through React. */
export class GestureController {
  private touchPoint: ScreenPoint = { x: 0, y: 0 };
  private drag: Drag | null = null;
  private twist: { start: Layout; snappedDeg: number | null } | null = null;

  constructor(
    private readonly store: ArStore,
    private readonly getRay: ArViewHandle['getRay'],
    private readonly onSnap: () => void,
  ) {}

  /** A drag is recognized only after some movement, which near the horizon spans metres of ground. */
  setTouchPoint(point: ScreenPoint): void {
    this.touchPoint = point;
  }

  beginDrag(): void {
    if (!this.canEdit() || this.twist) return;
    const start = beginGesture(this.store);
    const applyRay = this.getRay(this.touchPoint).then((ray) => ray && this.createDragHandler(start, ray));
    this.drag = { applyRay, requestCount: 0, lastAppliedIndex: -1 };
  }

  async updateDrag(point: ScreenPoint): Promise<void> {
    const { drag } = this;
    if (!drag) return;
    const index = drag.requestCount++;
    const [applyRay, ray] = await Promise.all([drag.applyRay, this.getRay(point)]);
    // Native answers can arrive out of order, or after another gesture has begun.
    if (this.drag !== drag || index < drag.lastAppliedIndex || !applyRay || !ray) return;
    drag.lastAppliedIndex = index;
    applyRay(ray);
  }

  /** `point` is null when the drag was cancelled, for example by a second finger. */
  async endDrag(point: ScreenPoint | null): Promise<void> {
    const { drag } = this;
    if (point) await this.updateDrag(point);
    if (!drag || this.drag !== drag) return;
    this.drag = null;
    endGesture(this.store);
  }

  beginTwist(): void {
    if (!this.canEdit()) return;
    this.drag = null;
    this.twist = { start: beginGesture(this.store), snappedDeg: null };
  }

  /** `rotationRad` is clockwise on the screen since the start, which is clockwise from above too. */
  updateTwist(rotationRad: number): void {
    if (!this.twist) return;
    const { placement, pool } = this.twist.start;
    const twistedPool = this.store.getState().mode === 'pool' ? pool : null;
    const startDeg = twistedPool?.rotationDeg ?? placement.headingDeg;
    const { angleDeg, isSnapped } = snapAngle(startDeg + toDegrees(rotationRad));

    if (isSnapped && angleDeg !== this.twist.snappedDeg) this.onSnap();
    this.twist.snappedDeg = isSnapped ? angleDeg : null;
    this.store.setState(
      twistedPool
        ? { pool: { ...twistedPool, rotationDeg: angleDeg } }
        : { placement: { ...placement, headingDeg: angleDeg } },
    );
  }

  endTwist(): void {
    if (!this.twist) return;
    this.twist = null;
    endGesture(this.store);
  }

  private canEdit(): boolean {
    const { mode, tracking } = this.store.getState();
    return isEditingMode(mode) && tracking === 'normal';
  }

  /** Drags the pool if the finger is on it or its panel is open, and otherwise the house. */
  private createDragHandler({ placement, pool }: Layout, startRay: Ray): (ray: Ray) => void {
    const { plotToSession, mode } = this.store.getState();
    const touchPoint = intersectGround(startRay, plotToSession.y);
    const isOnPool = (point: GroundPoint): boolean =>
      pool !== null &&
      isPointInPolygon(
        transformGroundPoint(invertTransform(plotToSession), point),
        getPoolCorners(pool, POOL_GRAB_MARGIN_M),
      );
    const draggedPool = mode === 'pool' || (touchPoint && isOnPool(touchPoint)) ? pool : null;

    const itemPoint = transformGroundPoint(plotToSession, getOffset(draggedPool ?? placement));
    const projectRay = createDragProjection(startRay, plotToSession.y, itemPoint);
    const startPoint = projectRay(startRay);

    return (ray) => {
      const point = projectRay(ray);
      if (!point || !startPoint) return;
      const displacement = rotatePoint(subtractPoints(point, startPoint), -plotToSession.yawDeg);
      this.store.setState(
        draggedPool
          ? { pool: moveBy(draggedPool, displacement) }
          : { placement: moveBy(placement, displacement) },
      );
    };
  }
}
