import { CapsuleGeometry, Mesh, MeshLambertMaterial, SphereGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

export const FIGURE_HEIGHT_M = 1.7;
const HEAD_RADIUS_M = 0.115;

/** A standing person for judging the size of a house. */
export function createScaleFigure(): Mesh {
  const limbs = [-1, 1].flatMap((side) => [
    new CapsuleGeometry(0.08, 0.76).translate(side * 0.095, 0.46, 0),
    new CapsuleGeometry(0.05, 0.56).rotateZ(side * 0.1).translate(side * 0.245, 1.08, 0),
  ]);
  const torso = new CapsuleGeometry(0.19, 0.3).scale(1, 1, 0.65).translate(0, 1.12, 0);
  const head = new SphereGeometry(HEAD_RADIUS_M, 12, 8).translate(0, FIGURE_HEIGHT_M - HEAD_RADIUS_M, 0);
  const figure = new Mesh(
    mergeGeometries([...limbs, torso, head]),
    new MeshLambertMaterial({ color: '#2563eb' }),
  );
  figure.castShadow = true;
  return figure;
}
