import { Box3, Vector3 } from 'three';
import { SET_STRIDE } from './rasterize.ts';
import type { TriangleSet } from './triangleSet.ts';

const LEAF_SIZE = 4;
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
function splitPrimitives(primitives: Primitive[]): [Primitive[], Primitive[]] {
  const centerBox = new Box3();
  for (const { center } of primitives) centerBox.expandByPoint(center);
  let lowestCost = Infinity;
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
      isLeft = (primitive) => getBin(primitive) < split;
    }
  }
  return [primitives.filter(isLeft), primitives.filter((primitive, index) => !isLeft(primitive, index))];
}

export class BoundingVolumeHierarchy {
  /** Six values per node. */
  private readonly bounds: Float32Array;
  /** Per node: the first child or first triangle, and the triangle count, which is 0 for inner nodes. */
  private readonly links: Int32Array;
  /** Per triangle in leaf order: one corner and two edges. */
  private readonly triangles: Float32Array;
  private readonly ids: number[] = [];
  private readonly stack = new Int32Array(128);
  private readonly inverseDirection = new Vector3();
  private nodeCount = 1;

  constructor(private readonly sets: TriangleSet[]) {
    const primitives = sets.flatMap((set, setIndex) =>
      set.surfaces.map((_surface, triangle) => {
        const box = new Box3().setFromArray(set.positions.subarray(triangle * 9, triangle * 9 + 9));
        return { id: setIndex * SET_STRIDE + triangle, box, center: box.getCenter(new Vector3()) };
      }),
    );
    this.bounds = new Float32Array(primitives.length * 12);
    this.links = new Int32Array(primitives.length * 4);
    this.triangles = new Float32Array(primitives.length * 9);
    this.buildNode(0, primitives);
  }

  /** The id of the nearest triangle along the ray, encoded as in VisibilityBuffer, or -1. */
  findNearestHit(origin: Vector3, direction: Vector3): number {
    const { links, stack } = this;
    this.inverseDirection.set(1 / direction.x, 1 / direction.y, 1 / direction.z);
    let nearestM = Infinity;
    let nearestId = -1;
    let stackSize = 1;
    stack[0] = 0;
    while (stackSize > 0) {
      const node = stack[--stackSize];
      const first = links[node * 2];
      const count = links[node * 2 + 1];
      for (let triangle = first; triangle < first + count; triangle++) {
        const distanceM = this.intersectTriangle(triangle, origin, direction);
        if (distanceM >= nearestM) continue;
        nearestM = distanceM;
        nearestId = this.ids[triangle];
      }
      if (count > 0) continue;
      const leftM = this.intersectBox(first, origin);
      const rightM = this.intersectBox(first + 1, origin);
      const nearChild = leftM < rightM ? 0 : 1;
      if ((nearChild ? leftM : rightM) < nearestM) stack[stackSize++] = first + 1 - nearChild;
      if ((nearChild ? rightM : leftM) < nearestM) stack[stackSize++] = first + nearChild;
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
      this.links[node * 2] = firstChild;
      splitPrimitives(primitives).forEach((half, index) => this.buildNode(firstChild + index, half));
      return;
    }
    this.links.set([this.ids.length, primitives.length], node * 2);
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

  /** The slab test, with comparisons because Math.min and Math.max are slower in this loop. */
  private intersectBox(node: number, origin: Vector3): number {
    const { bounds, inverseDirection: inverse } = this;
    const offset = node * 6;
    let entry = (bounds[offset + (inverse.x < 0 ? 3 : 0)] - origin.x) * inverse.x;
    let exit = (bounds[offset + (inverse.x < 0 ? 0 : 3)] - origin.x) * inverse.x;
    const entryY = (bounds[offset + (inverse.y < 0 ? 4 : 1)] - origin.y) * inverse.y;
    const exitY = (bounds[offset + (inverse.y < 0 ? 1 : 4)] - origin.y) * inverse.y;
    const entryZ = (bounds[offset + (inverse.z < 0 ? 5 : 2)] - origin.z) * inverse.z;
    const exitZ = (bounds[offset + (inverse.z < 0 ? 2 : 5)] - origin.z) * inverse.z;
    if (entryY > entry) entry = entryY;
    if (entryZ > entry) entry = entryZ;
    if (exitY < exit) exit = exitY;
    if (exitZ < exit) exit = exitZ;
    return entry <= exit && exit >= 0 ? entry : Infinity;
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
