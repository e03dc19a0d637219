import { Group, MathUtils } from 'three';

import { createGroundDecal, createGroundGeometry, getRectangleCorners } from './groundDecal';

/** A rectangle centred on the origin of the plot frame. */
export interface PlotRectangle {
  widthM: number;
  depthM: number;
  /** The bearing of the depth axis, clockwise from true north. */
  headingDeg: number;
}

const LINE_WIDTH_M = 0.16;

export function createPlotOutline({ widthM, depthM, headingDeg }: PlotRectangle): Group {
  const inner = getRectangleCorners(widthM - LINE_WIDTH_M, depthM - LINE_WIDTH_M);
  const outer = getRectangleCorners(widthM + LINE_WIDTH_M, depthM + LINE_WIDTH_M);
  const outline = new Group().add(
    createGroundDecal(createGroundGeometry(inner), '#e4f5a8', 0.1),
    createGroundDecal(createGroundGeometry(outer, inner), '#ffffff', 0.9),
  );
  outline.rotation.y = -MathUtils.degToRad(headingDeg);
  return outline;
}
