import { Color, IcosahedronGeometry, InstancedMesh, MathUtils, MeshLambertMaterial, Object3D } from 'three';

const CROWN_COUNT = 220;
const MIN_DISTANCE_M = 130;
const MAX_DISTANCE_M = 170;

/** Distant woods in one draw call. They give the horizon depth and cast no shadow on the plot. */
export function createTreeLine(): InstancedMesh {
  const crowns = new InstancedMesh(new IcosahedronGeometry(1, 1), new MeshLambertMaterial(), CROWN_COUNT);
  const transform = new Object3D();
  const darkGreen = new Color('#3f6343');
  const lightGreen = new Color('#6d8c52');
  const color = new Color();
  MathUtils.seededRandom(7);

  for (let index = 0; index < CROWN_COUNT; index += 1) {
    const angle = MathUtils.seededRandom() * Math.PI * 2;
    const distanceM = MathUtils.lerp(MIN_DISTANCE_M, MAX_DISTANCE_M, MathUtils.seededRandom());
    const radiusM = 2.5 + 2.5 * MathUtils.seededRandom() + Math.sin(angle * 5);
    transform.position.set(Math.cos(angle) * distanceM, radiusM * 0.45, Math.sin(angle) * distanceM);
    transform.scale.set(radiusM * 1.25, radiusM, radiusM * 1.25);
    transform.updateMatrix();
    crowns.setMatrixAt(index, transform.matrix);
    crowns.setColorAt(index, color.lerpColors(darkGreen, lightGreen, MathUtils.seededRandom()));
  }
  return crowns;
}
