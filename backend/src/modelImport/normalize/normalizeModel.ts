import { MathUtils, Matrix4 } from 'three';
import { hasNamedWalls, inferRoles, resetStoreyRoles } from '../classify/inferRoles.ts';
import { roundTo } from '../collections.ts';
import { cutWalls, measureFootprint, transformWalls, type Walls } from '../derive/cutWalls.ts';
import { findFloorLevels, type FloorLevel } from '../derive/findFloorLevels.ts';
import { mergeBounds, transformModel } from '../geometry/mesh.ts';
import type { PlanBounds } from '../geometry/polygon.ts';
import type { Correction, ImportOptions, ModelManifest } from '../manifestSchema.ts';
import type { SourceModel } from '../sourceModel.ts';
import { findFrontSide, FRONT_ROTATION_DEG } from './findFrontSide.ts';
import { findGroundLevel } from './findGroundLevel.ts';
import { orientModel } from './orientModel.ts';

const MIN_REPORTED_OFFSET_M = 0.05;

export interface Storey extends FloorLevel, Walls {}

/** A house in the model frame, with a role for every part. */
export interface House extends SourceModel {
  /** Lowest first. */
  storeys: Storey[];
  groundFloorIndex: number;
  footprint: PlanBounds;
  settings: Pick<ModelManifest, 'unit' | 'upAxis' | 'frontSide' | 'groundLevelM'>;
  corrections: Correction[];
}

/** Moves `model` into the model frame. Its geometry is transformed in place. */
export function normalizeModel(model: SourceModel, options: ImportOptions): House {
  const { unit, upAxis, terrain, corrections } = orientModel(model, options);
  resetStoreyRoles(model.parts);

  const levels = findFloorLevels(model.parts);
  const elevationsM = levels.map((level) => level.elevationM);
  const { groundM: foundGroundM, groundFloorM } = findGroundLevel(model.parts, terrain, elevationsM);
  const groundFloorIndex = elevationsM.indexOf(groundFloorM);
  const lowestM = mergeBounds(model.parts).min.y;
  const groundM = options.groundLevelM === undefined ? foundGroundM : lowestM + options.groundLevelM;

  const areWallsNamed = hasNamedWalls(model.parts);
  model.parts = inferRoles(model.parts, { elevationsM, groundFloorM });
  const sourceWalls = elevationsM.map((elevationM) => cutWalls(model.parts, elevationM, areWallsNamed));

  const { minX, minZ, maxX, maxZ } = measureFootprint(sourceWalls.slice(groundFloorIndex));
  const [centerX, centerZ] = [(minX + maxX) / 2, (minZ + maxZ) / 2];
  const frontSide = options.frontSide ?? findFrontSide(sourceWalls[groundFloorIndex], options);
  const matrix = new Matrix4()
    .makeRotationY(MathUtils.degToRad(FRONT_ROTATION_DEG[frontSide]))
    .multiply(new Matrix4().makeTranslation(-centerX, -groundM, -centerZ));
  transformModel(model, matrix);

  const distanceM = roundTo(Math.hypot(centerX, centerZ), 2);
  if (distanceM >= MIN_REPORTED_OFFSET_M) corrections.push({ code: 'centered', parameters: { distanceM } });
  if (Math.abs(groundM) >= MIN_REPORTED_OFFSET_M) {
    corrections.push({ code: 'groundLevelSet', parameters: { offsetM: roundTo(-groundM, 2) } });
  }
  const storeys = levels.map((level, index) => ({
    ...level,
    ...transformWalls(sourceWalls[index], matrix),
    elevationM: level.elevationM - groundM,
  }));
  return {
    ...model,
    storeys,
    groundFloorIndex,
    footprint: measureFootprint(storeys.slice(groundFloorIndex)),
    settings: { unit, upAxis, frontSide, groundLevelM: roundTo(groundM - lowestM, 3) },
    corrections,
  };
}
