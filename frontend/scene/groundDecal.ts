import {
  CustomBlending,
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  OneFactor,
  Path,
  Shape,
  ShapeGeometry,
  Vector2,
  type BufferGeometry,
  type ColorRepresentation,
} from 'three';
import type { GroundPoint } from '../geometry/types';

/** Objects that stand on the ground keep the default of 0. The sky is last, so covered pixels are skipped. */
export const RENDER_ORDER = { lawn: -2, decal: -1, sky: 1 } as const;

/** A flat polygon at y = 0 that faces up. Its texture coordinates are metres. */
export function createGroundGeometry(outline: GroundPoint[], hole?: GroundPoint[]): BufferGeometry {
  const toShapePoint = ({ x, z }: GroundPoint): Vector2 => new Vector2(x, -z);
  const shape = new Shape(outline.map(toShapePoint));
  if (hole) shape.holes.push(new Path(hole.map(toShapePoint)));
  return new ShapeGeometry(shape).rotateX(-Math.PI / 2);
}

/**
 * A marking on the lawn. expo-gl has a 16-bit depth buffer on Android, where coplanar surfaces flicker,
 * so a decal skips the depth test and is blended in the opaque pass, after the lawn and before all else.
 */
export function createGroundDecal(
  geometry: BufferGeometry,
  color: ColorRepresentation,
  opacity: number,
): Mesh<BufferGeometry, MeshBasicMaterial> {
  const material = new MeshBasicMaterial({
    color,
    opacity,
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
    depthTest: false,
    side: DoubleSide,
    toneMapped: false,
  });
  const decal = new Mesh(geometry, material);
  decal.renderOrder = RENDER_ORDER.decal;
  return decal;
}
