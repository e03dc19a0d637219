import { MathUtils, Vector3 } from 'three';
import type { Rectangle } from '../generator/houseDesign.ts';
import { type Random, sampleFractalNoise, sampleNoise } from '../generator/noise.ts';
import { containsPoint } from '../generator/rectangles.ts';
import { toLinearColor } from '../renderer/addMeshParts.ts';
import type { SceneGeometry, Surface, TriangleSet, Vertex } from '../renderer/triangleSet.ts';
import type { Landscape } from './landscapes.ts';
import { FOLIAGE, UP } from './plantBuilder.ts';

const WHITE = new Vector3(1, 1, 1);
const SNOW_COLOR = new Vector3(0.72, 0.76, 0.86);
const LAWN_BLADE_COUNT = 700_000;
const VOLCANO_DISTANCE_M = 2700;

type GetGroundColor = (x: number, z: number, target: Vector3) => Vector3;

export function addHorizontalQuad(
  set: TriangleSet,
  surface: Surface,
  [minX, minZ, maxX, maxZ]: Rectangle,
  y: number,
): void {
  const [first, second, third, fourth] = [
    [minX, maxZ],
    [maxX, maxZ],
    [maxX, minZ],
    [minX, minZ],
  ].map(([x, z]) => ({
    position: new Vector3(x, y, z),
    normal: UP,
    color: WHITE,
  }));
  set.addTriangle(surface, [first, second, third]);
  set.addTriangle(surface, [first, third, fourth]);
}

function createGroundColorGetter(landscape: Landscape): GetGroundColor {
  const [darkColor, lightColor, meadowColor] = [...landscape.lawnColors, landscape.meadowColor].map(
    toLinearColor,
  );
  return (x, z, target) => {
    const patchiness = sampleFractalNoise(x * 0.45, z * 0.45, 3);
    const meadowWeight = MathUtils.smoothstep(Math.hypot(x - 6, z - 14) + patchiness * 8, 24, 32);
    return target
      .lerpVectors(darkColor, lightColor, MathUtils.smoothstep(patchiness, 0.2, 0.8))
      .lerp(meadowColor, meadowWeight);
  };
}

/** Blades are densest near the viewpoints, and wider where they are sparse. */
export function addLawn(
  geometry: SceneGeometry,
  landscape: Landscape,
  viewpoints: Vector3[],
  pavedAreas: Rectangle[],
  random: Random,
): void {
  const getGroundColor = createGroundColorGetter(landscape);
  const ground: Surface = {
    kind: 'matte',
    sampleColor: ({ x, z }, _u, _v, _footprintM, target) => getGroundColor(x, z, target),
  };
  addHorizontalQuad(geometry.solid, ground, [-3000, -3000, 3000, 3000], 0);

  for (let index = 0; index < LAWN_BLADE_COUNT; index++) {
    const viewpoint = viewpoints[index % viewpoints.length];
    const distanceM = 3 + 36 * random() ** 1.9;
    const angleRad = Math.atan2(6 - viewpoint.x, 6 - viewpoint.z) + random(-0.85, 0.85);
    const root = new Vector3().setFromCylindricalCoords(distanceM, angleRad, -viewpoint.y).add(viewpoint);
    if (pavedAreas.some((area) => containsPoint(area, root.x, root.z))) continue;
    const heightM = random(0.035, 0.07) * (0.7 + 0.9 * sampleNoise(root.x * 2.5, root.z * 2.5));
    const side = new Vector3().setFromCylindricalCoords(
      0.002 + distanceM * 0.00045,
      random(0, 2 * Math.PI),
      0,
    );
    const normal = new Vector3(random(-0.45, 0.45), 0.8, random(-0.45, 0.45));
    const color = getGroundColor(root.x, root.z, new Vector3()).multiplyScalar(random(0.95, 1.45));
    const rootColor = color.clone().multiplyScalar(0.6);
    geometry.decoration.addTriangle(FOLIAGE, [
      { position: root.clone().sub(side), normal, color: rootColor },
      { position: root.clone().add(side), normal, color: rootColor },
      { position: root.clone().addScaledVector(normal, heightM), normal, color },
    ]);
  }
}

/** A ring of ridges on the horizon. `volcanoBearingRad` is measured from +Z towards +X. */
export function addMountains(
  geometry: SceneGeometry,
  { mountains }: Landscape,
  volcanoBearingRad: number,
): void {
  const rockColor = toLinearColor(mountains.color);
  const volcano = new Vector3().setFromCylindricalCoords(VOLCANO_DISTANCE_M, volcanoBearingRad, 0);
  const getHeightM = (x: number, z: number): number => {
    let ridge = 0;
    for (const frequency of [1, 2.1, 4.3, 9, 19, 37]) {
      const noise = sampleNoise(
        ((x * 0.8 + z * 0.6) * frequency) / 1200,
        ((z * 0.8 - x * 0.6) * frequency) / 1200,
      );
      ridge += (0.55 * (1 - Math.abs(2 * noise - 1))) / frequency;
    }
    const rangeM =
      mountains.heightM *
      ridge ** 2 *
      MathUtils.smoothstep(Math.hypot(x, z), 500, 3000) *
      (0.55 + 0.6 * sampleNoise(x / 1300, z / 1300));
    const coneM =
      720 *
      Math.exp(-Math.hypot(x - volcano.x, z - volcano.z) / 760) *
      (0.86 + 0.15 * ridge + 0.05 * sampleFractalNoise(Math.atan2(x - volcano.x, z - volcano.z) * 7, 0, 3));
    const heightM = mountains.hasVolcano ? Math.max(rangeM, coneM) : rangeM;
    return heightM * MathUtils.smoothstep(Math.hypot(x, z), 500, 900) - 1;
  };
  const createVertex = (ring: number, sector: number): Vertex => {
    const position = new Vector3().setFromCylindricalCoords(500 + ring * 30, (sector * Math.PI) / 450, 0);
    const { x, z } = position;
    position.y = getHeightM(x, z);
    const normal = new Vector3(
      position.y - getHeightM(x + 12, z),
      12,
      position.y - getHeightM(x, z + 12),
    ).normalize();
    return { position, normal, color: WHITE };
  };
  const surface: Surface = {
    kind: 'foliage',
    sampleColor: ({ x, y, z }, _u, _v, _footprintM, target) => {
      const mottling = sampleFractalNoise((Math.atan2(x, z) * VOLCANO_DISTANCE_M) / 45, y / 70, 5);
      const snowWeight = MathUtils.smoothstep(
        y + (mottling - 0.5) * 420,
        mountains.snowLineM,
        mountains.snowLineM + 30,
      );
      target
        .copy(rockColor)
        .multiplyScalar(0.2 + 1.8 * mottling)
        .lerp(SNOW_COLOR, snowWeight);
    },
  };
  const rings = Array.from({ length: 100 }, (_, ring) =>
    Array.from({ length: 901 }, (_, sector) => createVertex(ring, sector)),
  );
  for (let ring = 1; ring < rings.length; ring++) {
    const [inner, outer] = [rings[ring - 1], rings[ring]];
    for (let sector = 1; sector < inner.length; sector++) {
      geometry.decoration.addTriangle(surface, [inner[sector - 1], inner[sector], outer[sector]]);
      geometry.decoration.addTriangle(surface, [inner[sector - 1], outer[sector], outer[sector - 1]]);
    }
  }
}
