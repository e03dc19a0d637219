import type { Box3, Vector3Tuple } from 'three';
import type { Warning } from './manifestSchema.ts';

/** What a part is in the building. The role decides its stage and its use in the floor plan. */
export type Role =
  | 'foundation'
  | 'framing'
  | 'wall'
  | 'cladding'
  | 'floor'
  | 'stair'
  | 'roof'
  | 'door'
  | 'window'
  | 'railing'
  | 'terrace'
  | 'furniture'
  | 'finish'
  | 'terrain'
  | 'unknown';

export interface SourceTexture {
  name: string;
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export interface SourceMaterial {
  /** Linear RGB. */
  color: Vector3Tuple;
  opacity: number;
  texture: SourceTexture | null;
  /** Whether the texture's alpha channel cuts holes in the surface. */
  isMasked: boolean;
  /** Whether the source would render black or one-sided in AR. */
  needsRepair: boolean;
}

export interface Mesh {
  /** Double precision keeps millimetres in a model that is kilometres from its origin. */
  positions: Float64Array;
  indices: Uint32Array;
  uvs?: Float32Array;
  /** Linear RGB per vertex. */
  colors?: Float32Array;
}

/** Triangles with one material and one role, with all node transforms applied. */
export interface Part extends Mesh {
  /** Shared by the parts of one source object, such as a door's frame, leaf and handle. */
  elementId: number;
  groupName: string;
  role: Role;
  material: SourceMaterial;
  bounds: Box3;
}

export interface SourceRoom extends Mesh {
  name: string;
}

export interface SourceModel {
  parts: Part[];
  rooms: SourceRoom[];
  /** True when the format records unit and up axis and the reader has converted them to metres and Y. */
  hasExplicitFrame: boolean;
  warnings: Warning[];
}

export const DEFAULT_MATERIAL: SourceMaterial = {
  color: [0.75, 0.73, 0.7],
  opacity: 1,
  texture: null,
  isMasked: false,
  needsRepair: true,
};

export function isGlass(part: Part): boolean {
  return part.material.opacity < 0.9;
}

export function filterByRole(parts: Part[], ...roles: Role[]): Part[] {
  return parts.filter((part) => roles.includes(part.role));
}
