import type { Vector3 } from 'three';

/** Writes the linear colour at a surface point. `footprintM` is the width that one sample covers there. */
export type SampleColor = (
  position: Vector3,
  u: number,
  v: number,
  footprintM: number,
  target: Vector3,
) => void;

export interface Surface {
  /** Foliage is lit from its vertex normals and colours alone; the other kinds receive traced light. */
  kind: 'matte' | 'glossy' | 'water' | 'foliage';
  /** Multiplied by the vertex colour. */
  sampleColor?: SampleColor;
}

export interface Vertex {
  position: Vector3;
  normal: Vector3;
  color: Vector3;
  u?: number;
  v?: number;
}

/** Per vertex: normal, colour, U and V. */
export const ATTRIBUTE_STRIDE = 8;

function doubleCapacity(values: Float32Array): Float32Array {
  const grown = new Float32Array(values.length * 2);
  grown.set(values);
  return grown;
}

export class TriangleSet {
  positions: Float32Array = new Float32Array(9 * 1024);
  attributes: Float32Array = new Float32Array(3 * ATTRIBUTE_STRIDE * 1024);
  readonly surfaces: Surface[] = [];

  get count(): number {
    return this.surfaces.length;
  }

  addTriangle(surface: Surface, vertices: Vertex[]): void {
    if (this.count * 9 === this.positions.length) {
      this.positions = doubleCapacity(this.positions);
      this.attributes = doubleCapacity(this.attributes);
    }
    for (let corner = 0; corner < 3; corner++) {
      const { position, normal, color, u = 0, v = 0 } = vertices[corner];
      const vertexIndex = this.count * 3 + corner;
      const offset = vertexIndex * ATTRIBUTE_STRIDE;
      position.toArray(this.positions, vertexIndex * 3);
      normal.toArray(this.attributes, offset);
      color.toArray(this.attributes, offset + 3);
      this.attributes[offset + 6] = u;
      this.attributes[offset + 7] = v;
    }
    this.surfaces.push(surface);
  }
}

/** The geometry of a picture, split by how each part takes part in the lighting. */
export class SceneGeometry {
  /** Drawn, casts sun shadows, and is hit by rays. */
  readonly solid = new TriangleSet();
  /** Drawn and casts sun shadows. Rays hit a coarse copy in `foliageProxy` instead. */
  readonly foliage = new TriangleSet();
  /** Hit by rays only. */
  readonly foliageProxy = new TriangleSet();
  /** Drawn only: lawn blades and distant terrain. */
  readonly decoration = new TriangleSet();
  readonly glass = new TriangleSet();
}
