import { Group, PlaneGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import type { GroundPoint } from '../../../geometry/types';
import { getDistance, getMidpoint } from '../../../geometry/vectors';
import { createGroundDecal, createGroundGeometry } from '../../../scene/groundDecal';

const LINE_WIDTH_M = 0.22;

export function createFootprintOutline(polygon: GroundPoint[]): Group {
  const edges = polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const { x, z } = getMidpoint(start, end);
    return new PlaneGeometry(getDistance(start, end) + LINE_WIDTH_M, LINE_WIDTH_M)
      .rotateX(-Math.PI / 2)
      .rotateY(Math.atan2(start.z - end.z, end.x - start.x))
      .translate(x, 0, z);
  });
  return new Group().add(
    createGroundDecal(createGroundGeometry(polygon), '#2563eb', 0.5),
    createGroundDecal(mergeGeometries(edges), '#ffffff', 1),
  );
}
