import { Box3, MathUtils, Vector3, Vector4 } from 'three';
import { type DemoHouseName, demoHouses, type PictureView } from './demoHouses.ts';
import { buildHouse } from './generator/buildHouse.ts';
import {
  getFloorElevationM,
  CEILING_HEIGHT_M,
  GROUND_FLOOR_ELEVATION_M,
  type HouseDesign,
} from './generator/houseDesign.ts';
import { getCenter } from './generator/rectangles.ts';
import { buildGarden, getHouseBounds } from './landscape/buildGarden.ts';
import { type PictureSetup, pictureSetups } from './pictureSetups.ts';
import { addMeshParts } from './renderer/addMeshParts.ts';
import { Camera, type View } from './renderer/camera.ts';
import { Lighting } from './renderer/lighting.ts';
import { Sky } from './renderer/sky.ts';
import { SceneGeometry, type TriangleSet } from './renderer/triangleSet.ts';

const SUN_ALTITUDE_DEG = 16;

export interface PictureScene {
  lighting: Lighting;
  views: Record<PictureView, View>;
}

/** Aims and zooms so that the house fills a fixed share of a 3:2 picture. */
function createFrontView(design: HouseDesign, setup: PictureSetup, house: TriangleSet): View {
  const bounds = getHouseBounds(design);
  const [centerX, centerZ] = getCenter(bounds);
  const target = new Vector3(centerX, 0, centerZ + 1.5);
  const distanceM = 11.5 + (bounds[2] - bounds[0]) * 0.7 + design.floors.length * 2;
  const bearingRad = MathUtils.degToRad(setup.cameraBearingDeg);
  const position = new Vector3()
    .setFromCylindricalCoords(distanceM, bearingRad, setup.hasPool ? 1.9 : 1.6)
    .add(target);

  const camera = new Camera({ position, target, focalRatio: 1, horizonRatio: 0, exposure: 1 }, 1, 1);
  const extent = new Box3();
  const projected = new Vector4();
  for (let vertex = 0; vertex < house.count * 3; vertex++) {
    camera.projectPoint(new Vector3().fromArray(house.positions, vertex * 3), projected);
    extent.expandByPoint(new Vector3(projected.x / projected.z - 0.5, projected.y / projected.z, 0));
  }
  const size = extent.getSize(new Vector3());
  const middle = extent.getCenter(new Vector3());
  const focalRatio = Math.min(0.81 / size.x, 0.41 / size.y);
  const middleRatio = 0.63 - 0.25 * size.y * focalRatio;
  target
    .sub(position)
    .applyAxisAngle(new Vector3(0, 1, 0), -Math.atan(middle.x))
    .add(position);
  return {
    position,
    target,
    focalRatio,
    horizonRatio: middleRatio - middle.y * focalRatio * 1.5,
    exposure: 0.88,
  };
}

/** Looks along the terrace from beyond its right-hand corner, or across the pool. */
function createTerraceView({ terrace, floors, roofs }: HouseDesign, { hasPool }: PictureSetup): View {
  const [minX, minZ, maxX, maxZ] = terrace.bounds;
  const position = hasPool
    ? new Vector3(maxX + 0.6, 1.55, maxZ + 6.4)
    : new Vector3(maxX + 1.6, 1.55, maxZ + 3.6);
  const target = new Vector3(MathUtils.lerp(minX, maxX, 0.42), 0, minZ + 0.6);
  const isTall = floors.length > 1 || roofs[0].ridgeAxis === 'z';
  const horizonRatio = (hasPool ? 0.48 : 0.54) + (isTall ? 0.09 : 0);
  return { position, target, focalRatio: isTall ? 0.72 : 0.82, horizonRatio, exposure: 0.85 };
}

function createInteriorView({ interior: [x, z, targetX, targetZ], interiorExposure }: PictureSetup): View {
  const position = new Vector3(x, GROUND_FLOOR_ELEVATION_M + 1.3, z);
  return {
    position,
    target: new Vector3(targetX, 0, targetZ),
    focalRatio: 0.6,
    horizonRatio: 0.43,
    exposure: interiorExposure,
  };
}

function listIndoorVolumes({ floors }: HouseDesign): Box3[] {
  return floors.flatMap((rooms, floorIndex) =>
    rooms.map(({ bounds: [minX, minZ, maxX, maxZ] }) => {
      const elevationM = getFloorElevationM(floorIndex);
      return new Box3(
        new Vector3(minX, elevationM - 0.3, minZ),
        new Vector3(maxX, elevationM + CEILING_HEIGHT_M, maxZ),
      );
    }),
  );
}

export function createPictureScene(houseName: DemoHouseName): PictureScene {
  const design = demoHouses[houseName];
  const setup = pictureSetups[houseName];
  const seed = Object.keys(demoHouses).indexOf(houseName) + 1;
  const geometry = new SceneGeometry();
  addMeshParts(geometry, buildHouse(design).parts);
  const views = {
    front: createFrontView(design, setup, geometry.solid),
    terrace: createTerraceView(design, setup),
    interior: createInteriorView(setup),
  };
  const sunDirection = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - SUN_ALTITUDE_DEG),
    MathUtils.degToRad(setup.sunBearingDeg),
  );
  buildGarden(geometry, {
    ...setup,
    design,
    seed,
    sunDirection,
    viewpoints: [views.front.position, views.terrace.position],
  });
  return { lighting: new Lighting(geometry, new Sky(sunDirection, seed), listIndoorVolumes(design)), views };
}
