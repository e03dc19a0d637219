import type { ViewState } from '../../backend/src/rules/cast';
import { getPoolCorners } from '../../backend/src/rules/pool';
import { getModelToPlot, invertTransform, transformGroundPoint } from '../geometry/frames';
import { getOffset } from '../geometry/placement';
import type { HouseSize } from '../geometry/shadowBox';
import type { HousePlacement } from '../geometry/types';
import { getDistance, getMidpoint } from '../geometry/vectors';
import { WalkableFloor, type HouseLayout } from '../geometry/WalkableFloor';
import { getFramingDistanceM, OrbitRig, type Framing } from './OrbitRig';
import { ORIGIN_PLACEMENT } from './PlotScene';

/** A house on its plot. A model manifest is a valid `layout`. */
export interface TourSite extends Pick<ViewState, 'pool' | 'plot'> {
  layout: HouseLayout & HouseSize;
  placement: HousePlacement;
  /** Adds a 1.7 m figure. */
  hasScaleFigure?: boolean;
}

const MIN_RANGE_M = 25;
const COPING_MARGIN_M = 0.1;
const CORNER_VIEW_DEG = 28;
const PLOT_PITCH_DEG = -20;
const HOUSE_PITCH_DEG = -11;
const ROOF_OFF_PITCH_DEG = -62;
const HOUSE_MARGIN_M = 1.5;
/** A large plot is cropped, so that the house stays readable in the first picture. */
const MAX_PLOT_TO_HOUSE_RATIO = 1.3;

/** The site of a catalog model, which has no plot yet. */
export function createPreviewSite(layout: TourSite['layout'], hasScaleFigure = false): TourSite {
  return { layout, placement: ORIGIN_PLACEMENT, pool: null, plot: null, hasScaleFigure };
}

function getHouseRadiusM({ footprintWidthM, footprintDepthM }: HouseSize): number {
  return Math.hypot(footprintWidthM, footprintDepthM) / 2;
}

function getPlotRadiusM({ plot }: TourSite): number {
  return plot ? Math.hypot(plot.widthM, plot.depthM) / 2 : 0;
}

/** Returns a radius that holds the plot, the house and the pool, around the plot's or the house's centre. */
export function getSiteRangeM(site: TourSite): number {
  const { placement, pool, layout } = site;
  const poolRangeM = pool ? Math.hypot(pool.offsetX, pool.offsetZ) + pool.lengthM : 0;
  const rangeM = Math.max(MIN_RANGE_M, getPlotRadiusM(site), poolRangeM, 2 * getHouseRadiusM(layout));
  return rangeM + Math.hypot(placement.offsetX, placement.offsetZ);
}

/** Frames the house and the pool, with some of the plot around them. */
export function getOverviewFraming(site: TourSite): Framing {
  const { placement, layout, pool } = site;
  const houseRadiusM = Math.max(getHouseRadiusM(layout), layout.heightM * 0.75) + HOUSE_MARGIN_M;
  const plotRadiusM = Math.min(getPlotRadiusM(site), houseRadiusM * MAX_PLOT_TO_HOUSE_RATIO);
  const houseCenter = getOffset(placement);
  const center = pool ? getMidpoint(houseCenter, getMidpoint(houseCenter, getOffset(pool))) : houseCenter;
  const poolRadiusM = pool ? getDistance(center, getOffset(pool)) + pool.widthM / 2 : 0;
  return {
    ...center,
    y: Math.max(placement.elevationM + layout.heightM * 0.3, 0),
    pitchDeg: site.plot ? PLOT_PITCH_DEG : HOUSE_PITCH_DEG,
    distanceM: getFramingDistanceM(Math.max(houseRadiusM, plotRadiusM, poolRadiusM)),
  };
}

/** Looks steeply into the rooms of one floor. */
export function getFloorFraming({ placement, layout }: TourSite, floorIndex: number): Framing {
  return {
    ...getOffset(placement),
    y: Math.max(placement.elevationM + layout.floors[floorIndex].elevationM, 0),
    pitchDeg: ROOF_OFF_PITCH_DEG,
    distanceM: getFramingDistanceM(getHouseRadiusM(layout) + HOUSE_MARGIN_M / 2),
  };
}

/** The camera starts on a front corner of the house. */
export function createOrbitRig(site: TourSite): OrbitRig {
  const bearingDeg = site.placement.headingDeg + 180 + CORNER_VIEW_DEG;
  return new OrbitRig({ ...getOverviewFraming(site), bearingDeg }, getSiteRangeM(site));
}

export function createWalkableFloor(
  { layout, placement, pool }: TourSite,
  floorIndex: number,
): WalkableFloor {
  const plotToModel = invertTransform(getModelToPlot(placement));
  const poolPolygon =
    pool && getPoolCorners(pool, COPING_MARGIN_M).map((corner) => transformGroundPoint(plotToModel, corner));
  return new WalkableFloor(layout, floorIndex, { groundElevationM: -placement.elevationM, poolPolygon });
}
