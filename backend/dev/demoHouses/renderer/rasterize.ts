import { Vector3, Vector4 } from 'three';
import type { TriangleSet } from './triangleSet.ts';

/** Writes homogeneous pixel coordinates to x, y and z, and to w a value such that w / z grows towards the viewer. */
export type Project = (position: Vector3, target: Vector4) => void;

class VisibilityBuffer {
  /** Greater is nearer. */
  readonly nearness: Float32Array;
  /** The index into the drawn sets times SET_STRIDE, plus the triangle index; -1 where nothing is drawn. */
  readonly ids: Int32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.nearness = new Float32Array(width * height).fill(-Infinity);
    this.ids = new Int32Array(width * height).fill(-1);
  }
}

export const SET_STRIDE = 2 ** 26;

const position = new Vector3();
const corners = [new Vector4(), new Vector4(), new Vector4()];
const edges = [new Vector3(), new Vector3(), new Vector3()];
const plane = new Vector3();

/** Edge functions in homogeneous coordinates (Olano and Greer, 1997) need no clipping at the near plane. */
function drawTriangle({ width, height, nearness, ids }: VisibilityBuffer, id: number): void {
  const [a, b, c] = corners;
  let firstRow = 0;
  let lastRow = height - 1;
  if (a.z <= 0 && b.z <= 0 && c.z <= 0) return;
  if (Math.max(a.x, b.x, c.x) < 0 || (a.x > a.z * width && b.x > b.z * width && c.x > c.z * width)) return;
  if (a.z > 0 && b.z > 0 && c.z > 0) {
    firstRow = Math.max(firstRow, Math.ceil(Math.min(a.y / a.z, b.y / b.z, c.y / c.z)));
    lastRow = Math.min(lastRow, Math.floor(Math.max(a.y / a.z, b.y / b.z, c.y / c.z)));
  }
  for (let index = 0; index < 3; index++) {
    const p = corners[(index + 1) % 3];
    const q = corners[(index + 2) % 3];
    edges[index].set(p.y * q.z - p.z * q.y, p.z * q.x - p.x * q.z, p.x * q.y - p.y * q.x);
  }
  const determinant = edges[0].x * a.x + edges[0].y * a.y + edges[0].z * a.z;
  if (determinant === 0) return;
  plane.set(0, 0, 0);
  for (let index = 0; index < 3; index++)
    plane.addScaledVector(edges[index].divideScalar(determinant), corners[index].w);

  for (let row = firstRow; row <= lastRow; row++) {
    let startX = 0;
    let endX = width - 1;
    for (const edge of edges) {
      const offset = edge.y * row + edge.z;
      if (edge.x > 0) startX = Math.max(startX, -offset / edge.x);
      else if (edge.x < 0) endX = Math.min(endX, -offset / edge.x);
      else if (offset < 0) endX = -1;
    }
    for (let column = Math.ceil(startX); column <= endX; column++) {
      const value = plane.x * column + plane.y * row + plane.z;
      const index = row * width + column;
      if (value <= nearness[index]) continue;
      nearness[index] = value;
      ids[index] = id;
    }
  }
}

export function rasterize(
  sets: TriangleSet[],
  project: Project,
  width: number,
  height: number,
): VisibilityBuffer {
  const buffer = new VisibilityBuffer(width, height);
  sets.forEach((set, setIndex) => {
    for (let triangle = 0; triangle < set.count; triangle++) {
      for (let corner = 0; corner < 3; corner++) {
        project(position.fromArray(set.positions, triangle * 9 + corner * 3), corners[corner]);
      }
      drawTriangle(buffer, setIndex * SET_STRIDE + triangle);
    }
  });
  return buffer;
}
