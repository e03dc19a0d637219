import { MathUtils, Vector3 } from 'three';
import type { Rectangle } from '../generator/houseDesign.ts';
import { type Random, sampleFractalNoise, sampleNoise } from '../generator/noise.ts';
import { containsPoint } from '../generator/rectangles.ts';
import { toLinearColor } from '../renderer/addMeshParts.ts';
import type { SceneGeometry, Surface, TriangleSet, Vertex } from '../renderer/triangleSet.ts';
import type { Landscape } from './landscapes.ts';
import { FOLIAGE, UP } from './plantBuilder.ts';

const WHITE = new Vector3(1, 1, 1);
const SNOW_COLOR = new Vector3(0.56, 0.6, 0.7);
const LAWN_BLADE_COUNT = 520_000;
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
    const heightM = random(0.04, 0.085) * (0.7 + 0.9 * sampleNoise(root.x * 2.5, root.z * 2.5));
    const side = new Vector3().setFromCylindricalCoords(
      0.003 + distanceM * 0.0005,
      random(0, 2 * Math.PI),
      0,
    );
    const normal = new Vector3(random(-0.6, 0.6), 0.7, random(-0.6, 0.6));
    const color = getGroundColor(root.x, root.z, new Vector3()).multiplyScalar(random(0.7, 1.2));
    const rootColor = color.clone().multiplyScalar(0.55);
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
    for (const frequency of [1, 2.1, 4.3, 9, 19]) {
      const noise = sampleNoise(
        ((x * 0.8 + z * 0.6) * frequency) / 900,
        ((z * 0.8 - x * 0.6) * frequency) / 900,
      );
      ridge += (0.55 * (1 - Math.abs(2 * noise - 1))) / frequency;
    }
    const rangeM =
      mountains.heightM *
      ridge ** 2 *
      MathUtils.smoothstep(Math.hypot(x, z), 500, 3000) *
      (0.55 + 0.6 * sampleNoise(x / 1300, z / 1300));
    const coneM = 720 * Math.exp(-Math.hypot(x - volcano.x, z - volcano.z) / 760) * (0.9 + 0.13 * ridge);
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
    const mottling = sampleFractalNoise(x / 70, z / 70, 3);
    const snowWeight = MathUtils.smoothstep(
      position.y + (mottling - 0.5) * 260,
      mountains.snowLineM,
      mountains.snowLineM + 30,
    );
    return {
      position,
      normal,
      color: rockColor
        .clone()
        .multiplyScalar(0.5 + mottling)
        .lerp(SNOW_COLOR, snowWeight),
    };
  };
  const rings = Array.from({ length: 100 }, (_, ring) =>
    Array.from({ length: 901 }, (_, sector) => createVertex(ring, sector)),
  );
  for (let ring = 1; ring < rings.length; ring++) {
    const [inner, outer] = [rings[ring - 1], rings[ring]];
    for (let sector = 1; sector < inner.length; sector++) {
      geometry.decoration.addTriangle(FOLIAGE, [inner[sector - 1], inner[sector], outer[sector]]);
      geometry.decoration.addTriangle(FOLIAGE, [inner[sector - 1], outer[sector], outer[sector - 1]]);
    }
  }
}
