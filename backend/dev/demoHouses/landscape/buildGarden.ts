import { MathUtils, Vector3 } from 'three';
import { getEntranceBounds } from '../generator/buildTerrace.ts';
import type { HouseDesign, Rectangle } from '../generator/houseDesign.ts';
import { MeshBuilder } from '../generator/meshBuilder.ts';
import { createRandom, sampleNoise } from '../generator/noise.ts';
import {
  containsPoint,
  divideRange,
  expandRectangle,
  getCenter,
  getUnionBounds,
  hasOverlap,
} from '../generator/rectangles.ts';
import { addMeshParts, toLinearColor } from '../renderer/addMeshParts.ts';
import type { SceneGeometry, Surface } from '../renderer/triangleSet.ts';
import { BEDDING_PLANTS } from './beddingPlants.ts';
import type { Landscape } from './landscapes.ts';
import { PlantBuilder } from './plantBuilder.ts';
import { addHorizontalQuad, addLawn, addMountains } from './terrain.ts';
import { TREES } from './trees.ts';

export interface Garden {
  design: HouseDesign;
  landscape: Landscape;
  hasPool: boolean;
  seed: number;
  sunDirection: Vector3;
  /** The outdoor camera positions, the front view's first. Planting leaves their lines of sight open. */
  viewpoints: Vector3[];
}

const WATER_COLOR = toLinearColor('#3d9cb4');
const WATER: Surface = {
  kind: 'water',
  sampleColor: ({ x, z }, _u, _v, _footprintM, target) => {
    const caustic = (1 - Math.abs(2 * sampleNoise(x * 3.5 + sampleNoise(x * 2, z * 2), z * 3.5) - 1)) ** 5;
    target.copy(WATER_COLOR).multiplyScalar(0.72 + 0.22 * caustic);
  },
};

export function getHouseBounds(design: HouseDesign): Rectangle {
  return getUnionBounds(design.floors.flat().map(({ bounds }) => bounds));
}

/** Adds a pool or a stepping-stone path in front of the terrace, and returns the areas that they cover. */
function addPaving(geometry: SceneGeometry, { design, hasPool }: Garden): Rectangle[] {
  const builder = new MeshBuilder();
  const [minX, , maxX, maxZ] = design.terrace.bounds;
  const [pathX, entranceZ] = getCenter(getEntranceBounds(design));
  const poolDeck: Rectangle = [minX, maxZ + 0.36, maxX, maxZ + 5.2];
  const stones = divideRange(entranceZ + 1.1, entranceZ + 19, 0.85)
    .map((z): Rectangle => [pathX - 0.65, z - 0.3, pathX + 0.65, z + 0.3])
    .filter((stone) => !hasOverlap(stone, hasPool ? [minX, 0, maxX, Infinity] : [minX, 0, maxX, maxZ + 0.4]));
  for (const stone of stones) builder.addPrism('limestone', stone, 0, 0.045);
  if (hasPool) {
    const water: Rectangle = [minX + 0.45, maxZ + 1.3, maxX - 0.45, maxZ + 4.75];
    addHorizontalQuad(geometry.solid, WATER, water, 0.02);
    builder.addPrism('limestone', [minX, poolDeck[1], maxX, water[1]], 0, 0.08);
    builder.addPrism('limestone', [minX, water[3], maxX, poolDeck[3]], 0, 0.08);
    builder.addPrism('limestone', [minX, water[1], water[0], water[3]], 0, 0.08);
    builder.addPrism('limestone', [water[2], water[1], maxX, water[3]], 0, 0.08);
  }
  addMeshParts(geometry, [...builder.parts.values()]);
  return hasPool ? [...stones, poolDeck] : stones;
}

function addBeds(
  builder: PlantBuilder,
  { design, landscape, viewpoints }: Garden,
  builtAreas: Rectangle[],
): void {
  const { random } = builder;
  const terrace = design.terrace.bounds;
  const borders = [...design.floors[0].map(({ bounds }) => bounds), terrace].map((area) =>
    expandRectangle(area, 1.7),
  );
  const [minX, minZ, maxX, maxZ] = expandRectangle(getUnionBounds(borders), 6);
  for (const gridX of divideRange(minX, maxX, 0.72)) {
    for (const gridZ of divideRange(minZ + 5, maxZ - 4, 0.72)) {
      const root = new Vector3(gridX + random(-0.22, 0.22), 0, gridZ + random(-0.22, 0.22));
      const { x, z } = root;
      const isBorder = borders.some((area) => containsPoint(area, x, z));
      const isDrift = sampleNoise(x * 0.3 + 3, z * 0.3) > 0.62 && z < terrace[3] - 1;
      const isBeforeTerrace = x > terrace[0] + 0.3 && x < terrace[2] - 0.3 && z > terrace[3];
      const isBlocked = builtAreas.some((area) => containsPoint(expandRectangle(area, 0.4), x, z));
      const isNearCamera = viewpoints.some((viewpoint) => viewpoint.distanceTo(root) < 3);
      if (
        !(isBorder || isDrift) ||
        isBeforeTerrace ||
        isBlocked ||
        isNearCamera ||
        (z < 0 && x > 0 && x < maxX - 8)
      )
        continue;
      const speciesIndex =
        Math.floor(sampleNoise(x * 0.55, z * 0.55 + 40) * 9) % landscape.beddingPlants.length;
      BEDDING_PLANTS[landscape.beddingPlants[speciesIndex]](builder, root, random(0.75, 1.15));
    }
  }
}

/** A drift of low plants in the lower right corner of the front view, for depth. */
function addForegroundDrift(
  builder: PlantBuilder,
  { design, landscape, viewpoints: [viewpoint] }: Garden,
  builtAreas: Rectangle[],
): void {
  const [centerX, centerZ] = getCenter(getHouseBounds(design));
  const viewBearingRad = Math.atan2(centerX - viewpoint.x, centerZ - viewpoint.z);
  for (let index = 0; index < 22; index++) {
    const offsetRad = builder.random(0.17, 0.55);
    const distanceM = builder.random(6, 6 + offsetRad * 6);
    const root = new Vector3()
      .setFromCylindricalCoords(distanceM, viewBearingRad - offsetRad, -viewpoint.y)
      .add(viewpoint);
    if (builtAreas.some((area) => containsPoint(expandRectangle(area, 0.4), root.x, root.z))) continue;
    BEDDING_PLANTS[index % 2 ? 'featherGrass' : landscape.foregroundPlant](
      builder,
      root,
      builder.random(0.8, 1.1),
    );
  }
}

function addTrees(builder: PlantBuilder, { design, landscape, sunDirection, viewpoints }: Garden): void {
  const { random } = builder;
  const { gardenTrees, woodlandTrees, woodlandTreeCount } = landscape;
  const houseBounds = getHouseBounds(design);
  const [minX, , maxX, maxZ] = houseBounds;
  const [centerX, centerZ] = getCenter(houseBounds);
  const center = new Vector3(centerX, 0, centerZ);
  const sunBearingRad = Math.atan2(sunDirection.x, sunDirection.z);
  const gardenPositions = [
    [minX - 5, maxZ - 3],
    [minX + 1, -9],
    [maxX + 3.5, -6],
    [centerX + 2, -12],
    [minX - 9, maxZ + 2],
    [maxX + 7, -3],
  ];
  gardenPositions.forEach(([x, z], index) => {
    TREES[gardenTrees[index % gardenTrees.length]](builder, new Vector3(x, 0, z), random(0.8, 1), 1);
  });

  // Outside the frame, this tree casts a dappled shadow across the foreground.
  const foreground = viewpoints[0].clone().lerp(center, 0.24).setY(0);
  TREES.oak(builder, foreground.addScaledVector(sunDirection, 17).setY(0), 0.95, 1.4);

  for (let index = 0; index < woodlandTreeCount * 4; index++) {
    const isDistant = index >= woodlandTreeCount;
    const distanceM = isDistant ? random(85, 190) : random(34, 70);
    const bearingRad = index * 2.4;
    const isTowardsSun = Math.cos(bearingRad - sunBearingRad) > 0.8;
    const root = new Vector3().setFromCylindricalCoords(distanceM, bearingRad, 0).add(center);
    if (!isDistant && (isTowardsSun || root.distanceTo(viewpoints[0]) < 14)) continue;
    const coarseness = MathUtils.clamp(distanceM / 24, 1.7, 6);
    TREES[woodlandTrees[index % woodlandTrees.length]](builder, root, random(0.6, 1), coarseness);
  }
  for (let index = 0; index < 90; index++) {
    const bearingRad = (index / 90) * 2 * Math.PI;
    const root = new Vector3().setFromCylindricalCoords(random(27, 33), bearingRad, -1.5).add(center);
    if (root.distanceTo(viewpoints[0]) > 9) TREES.oak(builder, root.setY(-0.7), random(0.28, 0.45), 1.3);
  }
}

export function buildGarden(geometry: SceneGeometry, garden: Garden): void {
  const { design, landscape, seed, viewpoints } = garden;
  const random = createRandom(seed);
  const builder = new PlantBuilder(geometry, random);
  const builtAreas = [
    ...design.floors[0].map(({ bounds }) => expandRectangle(bounds, 0.15)),
    design.terrace.bounds,
    getEntranceBounds(design),
    ...addPaving(geometry, garden),
  ];
  addLawn(geometry, landscape, viewpoints, builtAreas, random);
  addBeds(builder, garden, builtAreas);
  addTrees(builder, garden);
  addForegroundDrift(builder, garden, builtAreas);
  const [centerX, centerZ] = getCenter(getHouseBounds(design));
  addMountains(geometry, landscape, Math.atan2(centerX - viewpoints[0].x, centerZ - viewpoints[0].z) + 0.3);
}
