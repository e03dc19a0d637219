import { transformAnchorRecord } from '../../geometry/anchorRecord';
import { getAngleDifference } from '../../geometry/angles';
import {
  getFrameChange,
  getNorthBearing,
  type RigidTransform,
  transformBearing,
  transformPlacement,
  transformPool,
  withNorthBearing,
} from '../../geometry/frames';
import type { NorthEstimate } from '../../geometry/heading';
import type { ArStore, Layout } from './arStore';

/** Smaller changes in the compass estimate would only make shadows jitter. */
const MIN_COMPASS_CHANGE_DEG = 1;

/** Replaces the plot frame and recomputes everything stored in it, so nothing moves on the real ground. */
export function changePlotFrame(store: ArStore, plotToSession: RigidTransform): void {
  const state = store.getState();
  const frameChange = getFrameChange(state.plotToSession, plotToSession);
  const convertLayout = ({ placement, pool }: Layout): Layout => ({
    placement: transformPlacement(frameChange, placement),
    pool: pool && transformPool(frameChange, pool),
  });
  store.setState({
    plotToSession,
    ...convertLayout(state),
    undoStack: state.undoStack.map(convertLayout),
    plotHeadingDeg: transformBearing(frameChange, state.plotHeadingDeg),
    anchor: state.anchor && transformAnchorRecord(frameChange, state.anchor),
  });
}

function setNorth(store: ArStore, northBearingDeg: number): void {
  changePlotFrame(store, withNorthBearing(store.getState().plotToSession, northBearingDeg));
}

export function reportCompass(store: ArStore, compass: NorthEstimate): void {
  store.setState({ compass });
  const { northSource, gestureStart, plotToSession } = store.getState();
  const changeDeg = Math.abs(getAngleDifference(getNorthBearing(plotToSession), compass.northBearingDeg));
  if (northSource === 'compass' && !gestureStart && changeDeg >= MIN_COMPASS_CHANGE_DEG) {
    setNorth(store, compass.northBearingDeg);
  }
}

export function correctNorth(store: ArStore, northBearingDeg: number): void {
  setNorth(store, northBearingDeg);
  store.setState({ northSource: 'corrected', hasUnsavedChanges: true });
}

export function resetNorthToCompass(store: ArStore): void {
  const { compass } = store.getState();
  if (compass) setNorth(store, compass.northBearingDeg);
  store.setState({ northSource: 'compass', hasUnsavedChanges: true });
}
