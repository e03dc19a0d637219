import { CapsuleGeometry, Mesh, MeshLambertMaterial, SphereGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { getModelToPlot, transformGroundPoint } from '../geometry/frames';
import type { HousePlacement } from '../geometry/types';
import type { House } from './House';

export const FIGURE_HEIGHT_M = 1.7;
const HEAD_RADIUS_M = 0.115;
const DISTANCE_FROM_HOUSE_M = 0.6;

/** A person who stands on the lawn in front of the house, for judging its size. */
export function createScaleFigure(house: House, placement: HousePlacement): Mesh {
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
  const modelPoint = { x: 0, z: house.bounds.max.z + DISTANCE_FROM_HOUSE_M };
  figure.position.copy({ ...transformGroundPoint(getModelToPlot(placement), modelPoint), y: 0 });
  figure.castShadow = true;
  return figure;
}
