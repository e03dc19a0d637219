import * as clipper from 'clipper2-ts';
import { maxBy, sumBy } from '../collections.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import type { Mesh } from '../sourceModel.ts';
import { type Face, forEachFace } from './mesh.ts';
import { getSignedArea, type Polygon } from './polygon.ts';

/** An area of the plan in metres: outer rings with positive area and holes with negative area. */
export type Region = Polygon[];

// Clipper computes on integers.
const UNITS_PER_METRE = 1000;
const MITER_LIMIT = 3;
const { NonZero } = clipper.FillRule;

function toClipperPoint({ x, z }: GroundPoint): clipper.Point64 {
  return { x: Math.round(x * UNITS_PER_METRE), y: Math.round(z * UNITS_PER_METRE) };
}

function toPaths(region: Region): clipper.Paths64 {
  return region.map((polygon) => polygon.map(toClipperPoint));
}

function toRegion(paths: clipper.Paths64): Region {
  return paths.map((path) => path.map(({ x, y }) => ({ x: x / UNITS_PER_METRE, z: y / UNITS_PER_METRE })));
}

export function uniteRegions(...regions: Region[]): Region {
  return toRegion(clipper.union(toPaths(regions.flat()), NonZero));
}

export function subtractRegion(region: Region, removed: Region): Region {
  return toRegion(clipper.difference(toPaths(region), toPaths(removed), NonZero));
}

export function intersectRegions(first: Region, second: Region): Region {
  return toRegion(clipper.intersect(toPaths(first), toPaths(second), NonZero));
}

/** Drops vertices that lie within `toleranceM` of the line through their neighbours. */
export function simplifyRegion(region: Region, toleranceM: number): Region {
  const paths = clipper.simplifyPaths(toPaths(region), toleranceM * UNITS_PER_METRE, true);
  return toRegion(paths).filter((polygon) => polygon.length >= 3);
}

function inflatePaths(paths: Polygon[], distanceM: number, endType: clipper.EndType): Region {
  const distance = distanceM * UNITS_PER_METRE;
  return toRegion(
    clipper.inflatePaths(toPaths(paths), distance, clipper.JoinType.Miter, endType, MITER_LIMIT),
  );
}

export function offsetRegion(region: Region, distanceM: number): Region {
  // Rounding leaves millimetre steps along slanted edges, and mitred joins would magnify them.
  return inflatePaths(simplifyRegion(region, 0.002), distanceM, clipper.EndType.Polygon);
}

export function strokeLines(lines: GroundPoint[][], halfWidthM: number): Region {
  return inflatePaths(lines, halfWidthM, clipper.EndType.Square);
}

/** Morphological closing: fills gaps and holes narrower than `widthM`. */
export function closeGaps(region: Region, widthM: number): Region {
  return uniteRegions(region, offsetRegion(offsetRegion(region, widthM / 2), -widthM / 2));
}

/** Morphological opening: removes everything narrower than `widthM`. */
export function removeSlivers(region: Region, widthM: number): Region {
  return offsetRegion(offsetRegion(region, -widthM / 2), widthM / 2);
}

export function listOuterRings(region: Region): Polygon[] {
  return region.filter((polygon) => getSignedArea(polygon) > 0);
}

export function fillHoles(region: Region): Region {
  return uniteRegions(listOuterRings(region));
}

export function getRegionArea(region: Region): number {
  return sumBy(region, getSignedArea);
}

export function getLargestRing(region: Region): Polygon | undefined {
  return maxBy(region, getSignedArea);
}

export function containsPoint(region: Region, point: GroundPoint): boolean {
  const target = toClipperPoint(point);
  const enclosingPaths = toPaths(region).filter(
    (path) => clipper.pointInPolygon(target, path) !== clipper.PointInPolygonResult.IsOutside,
  );
  return enclosingPaths.length % 2 === 1;
}

/** The area that the accepted faces cover, seen from above. */
export function projectFaces(meshes: Mesh[], isAccepted: (face: Face) => boolean = () => true): Region {
  const triangles: Polygon[] = [];
  for (const mesh of meshes) {
    forEachFace(mesh, (face) => {
      if (Math.abs(face.normal.y) < 0.01 || !isAccepted(face)) return;
      const corners = [face.triangle.a, face.triangle.b, face.triangle.c].map(({ x, z }) => ({ x, z }));
      triangles.push(getSignedArea(corners) > 0 ? corners : corners.toReversed());
    });
  }
  return uniteRegions(triangles);
}
