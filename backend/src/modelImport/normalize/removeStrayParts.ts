import { type Box3, Vector3 } from 'three';
import { maxBy } from '../collections.ts';
import { forEachFace, getSize } from '../geometry/mesh.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

// The unit is not known yet, so distances are ratios of a cluster's diagonal.
const MAX_GAP_RATIO = 0.05;
const MAX_ANNEX_GAP_RATIO = 0.4;
const MIN_ANNEX_AREA_RATIO = 0.1;

interface Cluster {
  parts: Part[];
  bounds: Box3;
}

function isNear(cluster: Cluster, other: Cluster, gapRatio: number): boolean {
  const gap = gapRatio * getSize(cluster.bounds).length();
  return cluster.bounds.clone().expandByScalar(gap).intersectsBox(other.bounds);
}

function mergeNearClusters(clusters: Cluster[]): Cluster[] {
  const merged: Cluster[] = [];
  for (const cluster of clusters.toSorted(
    (a, b) => getSize(b.bounds).length() - getSize(a.bounds).length(),
  )) {
    const target = merged.find((candidate) => isNear(candidate, cluster, MAX_GAP_RATIO));
    if (target) {
      for (const part of cluster.parts) target.parts.push(part);
      target.bounds.union(cluster.bounds);
    } else {
      merged.push(cluster);
    }
  }
  return merged.length < clusters.length ? mergeNearClusters(merged) : merged;
}

/** Surface area without the direction that has most of it, so that a large plane scores nothing. */
function getEnclosingArea(parts: Part[]): number {
  const areas = new Vector3();
  for (const part of parts) {
    forEachFace(part, ({ normal, area }) => {
      areas.x += Math.abs(normal.x) * area;
      areas.y += Math.abs(normal.y) * area;
      areas.z += Math.abs(normal.z) * area;
    });
  }
  return areas.manhattanLength() - Math.max(...areas);
}

/** Keeps the main cluster of touching parts, and sizeable walled buildings beside it such as a garage. */
export function removeStrayParts(parts: Part[]): Part[] {
  const clusters = mergeNearClusters(parts.map((part) => ({ parts: [part], bounds: part.bounds.clone() })));
  if (clusters.length <= 1) return parts;
  const measured = clusters.map((cluster) => ({
    ...cluster,
    area: getEnclosingArea(cluster.parts.filter((part) => part.role !== 'terrain')),
    hasWalls: filterByRole(cluster.parts, 'wall').length > 0,
  }));
  const main = maxBy(measured, ({ area }) => area) ?? measured[0];
  return measured
    .filter(
      (cluster) =>
        cluster === main ||
        (cluster.hasWalls &&
          cluster.area >= MIN_ANNEX_AREA_RATIO * main.area &&
          isNear(main, cluster, MAX_ANNEX_GAP_RATIO)),
    )
    .flatMap((cluster) => cluster.parts);
}
