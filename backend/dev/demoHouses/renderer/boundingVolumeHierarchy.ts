import { Box3, Vector3 } from 'three';
import { SET_STRIDE } from './rasterize.ts';
import type { TriangleSet } from './triangleSet.ts';

const LEAF_SIZE = 3;
const BIN_COUNT = 12;

interface Primitive {
  id: number;
  box: Box3;
  center: Vector3;
}

function getHalfArea({ min, max }: Box3): number {
  const [x, y, z] = [max.x - min.x, max.y - min.y, max.z - min.z];
  return x < 0 ? 0 : x * y + y * z + z * x;
}

/** Splits by the binned surface area heuristic. */
function splitPrimitives(primitives: Primitive[]): { halves: Primitive[][]; splitAxis: number } {
  const centerBox = new Box3();
  for (const { center } of primitives) centerBox.expandByPoint(center);
  let lowestCost = Infinity;
  let splitAxis = 0;
  let isLeft = (_primitive: Primitive, index: number): boolean => index % 2 === 0;
  for (const axis of [0, 1, 2]) {
    const minimum = centerBox.min.getComponent(axis);
    const scale = (BIN_COUNT - 0.001) / (centerBox.max.getComponent(axis) - minimum + 1e-9);
    const getBin = ({ center }: Primitive): number =>
      Math.floor((center.getComponent(axis) - minimum) * scale);
    const bins = Array.from({ length: BIN_COUNT }, () => ({ box: new Box3(), count: 0, rightArea: 0 }));
    for (const primitive of primitives) {
      const bin = bins[getBin(primitive)];
      bin.box.union(primitive.box);
      bin.count++;
    }
    const sweepBox = new Box3();
    for (const bin of bins.toReversed()) bin.rightArea = getHalfArea(sweepBox.union(bin.box));
    sweepBox.makeEmpty();
    for (let split = 1, leftCount = 0; split < BIN_COUNT; split++) {
      leftCount += bins[split - 1].count;
      const rightCount = primitives.length - leftCount;
      const cost =
        getHalfArea(sweepBox.union(bins[split - 1].box)) * leftCount + bins[split].rightArea * rightCount;
      if (leftCount === 0 || rightCount === 0 || cost >= lowestCost) continue;
      lowestCost = cost;
      splitAxis = axis;
      isLeft = (primitive) => getBin(primitive) < split;
    }
  }
  const halves = [
    primitives.filter(isLeft),
    primitives.filter((primitive, index) => !isLeft(primitive, index)),
  ];
  return { halves, splitAxis };
}

export class BoundingVolumeHierarchy {
  /** Six values per node. */
  private readonly bounds: Float32Array;
  /** Per node: the first child or first triangle, the triangle count (0 for inner nodes), and the split axis. */
  private readonly links: Int32Array;
  /** Per triangle in leaf order: one corner and two edges. */
  private readonly triangles: Float32Array;
  private readonly ids: number[] = [];
  private readonly stack = new Int32Array(128);

  private nodeCount = 1;

  constructor(private readonly sets: TriangleSet[]) {
    const primitives = sets.flatMap((set, setIndex) =>
      set.surfaces.map((_surface, triangle) => {
        const box = new Box3().setFromArray(set.positions.subarray(triangle * 9, triangle * 9 + 9));
        return { id: setIndex * SET_STRIDE + triangle, box, center: box.getCenter(new Vector3()) };
      }),
    );
    this.bounds = new Float32Array(primitives.length * 12);
    this.links = new Int32Array(primitives.length * 6);
    this.triangles = new Float32Array(primitives.length * 9);
    this.buildNode(0, primitives);
  }

  /** The id of the nearest triangle along the ray, encoded as in VisibilityBuffer, or -1. */
  findNearestHit(origin: Vector3, direction: Vector3): number {
    const { bounds, links, stack } = this;
    const { x, y, z } = origin;
    const inverseX = 1 / direction.x;
    const inverseY = 1 / direction.y;
    const inverseZ = 1 / direction.z;
    const nearX = inverseX < 0 ? 3 : 0;
    const nearY = inverseY < 0 ? 4 : 1;
    const nearZ = inverseZ < 0 ? 5 : 2;
    const signBits = (inverseX < 0 ? 1 : 0) | (inverseY < 0 ? 2 : 0) | (inverseZ < 0 ? 4 : 0);
    let nearestM = Infinity;
    let nearestId = -1;
    let stackSize = 1;
    stack[0] = 0;
    while (stackSize > 0) {
      const node = stack[--stackSize];
      // The slab test is inline and avoids Math.min and Math.max, because this loop dominates the render time.
      const at = node * 6;
      let entry = (bounds[at + nearX] - x) * inverseX;
      let exit = (bounds[at + 3 - nearX] - x) * inverseX;
      const entryY = (bounds[at + nearY] - y) * inverseY;
      const exitY = (bounds[at + 5 - nearY] - y) * inverseY;
      const entryZ = (bounds[at + nearZ] - z) * inverseZ;
      const exitZ = (bounds[at + 7 - nearZ] - z) * inverseZ;
      if (entryY > entry) entry = entryY;
      if (entryZ > entry) entry = entryZ;
      if (exitY < exit) exit = exitY;
      if (exitZ < exit) exit = exitZ;
      if (entry > exit || exit < 0 || entry > nearestM) continue;

      const first = links[node * 3];
      const count = links[node * 3 + 1];
      if (count === 0) {
        const nearChild = (signBits >> links[node * 3 + 2]) & 1;
        stack[stackSize++] = first + 1 - nearChild;
        stack[stackSize++] = first + nearChild;
      }
      for (let triangle = first; triangle < first + count; triangle++) {
        const distanceM = this.intersectTriangle(triangle, origin, direction);
        if (distanceM >= nearestM) continue;
        nearestM = distanceM;
        nearestId = this.ids[triangle];
      }
    }
    return nearestId;
  }

  private buildNode(node: number, primitives: Primitive[]): void {
    const box = new Box3();
    for (const primitive of primitives) box.union(primitive.box);
    box.min.toArray(this.bounds, node * 6);
    box.max.toArray(this.bounds, node * 6 + 3);
    if (primitives.length > LEAF_SIZE) {
      const firstChild = this.nodeCount;
      this.nodeCount += 2;
      const { halves, splitAxis } = splitPrimitives(primitives);
      this.links.set([firstChild, 0, splitAxis], node * 3);
      halves.forEach((half, index) => this.buildNode(firstChild + index, half));
      return;
    }
    this.links.set([this.ids.length, primitives.length], node * 3);
    for (const { id } of primitives) {
      const { positions } = this.sets[Math.floor(id / SET_STRIDE)];
      const start = (id % SET_STRIDE) * 9;
      for (let index = 0; index < 9; index++) {
        const corner = index < 3 ? 0 : positions[start + (index % 3)];
        this.triangles[this.ids.length * 9 + index] = positions[start + index] - corner;
      }
      this.ids.push(id);
    }
  }

  /** Möller–Trumbore; returns the distance or Infinity. */
  private intersectTriangle(triangle: number, origin: Vector3, { x, y, z }: Vector3): number {
    const values = this.triangles;
    const at = triangle * 9;
    const px = y * values[at + 8] - z * values[at + 7];
    const py = z * values[at + 6] - x * values[at + 8];
    const pz = x * values[at + 7] - y * values[at + 6];
    const inverse = 1 / (values[at + 3] * px + values[at + 4] * py + values[at + 5] * pz);
    const sx = origin.x - values[at];
    const sy = origin.y - values[at + 1];
    const sz = origin.z - values[at + 2];
    const u = (sx * px + sy * py + sz * pz) * inverse;
    if (!(u >= 0 && u <= 1)) return Infinity;
    const qx = sy * values[at + 5] - sz * values[at + 4];
    const qy = sz * values[at + 3] - sx * values[at + 5];
    const qz = sx * values[at + 4] - sy * values[at + 3];
    const v = (x * qx + y * qy + z * qz) * inverse;
    const distanceM = (values[at + 6] * qx + values[at + 7] * qy + values[at + 8] * qz) * inverse;
    return v >= 0 && u + v <= 1 && distanceM > 0 ? distanceM : Infinity;
  }
}
