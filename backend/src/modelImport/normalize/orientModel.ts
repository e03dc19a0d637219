import { MathUtils, Matrix4 } from 'three';
import { roundTo } from '../collections.ts';
import { transformModel } from '../geometry/mesh.ts';
import type { Correction, ImportOptions, LengthUnit, UpAxis } from '../manifestSchema.ts';
import { filterByRole, type Part, type SourceModel } from '../sourceModel.ts';
import { findTerrain } from './findTerrain.ts';
import { findUnit, METRES_PER_UNIT } from './findUnit.ts';
import { findUpAxis } from './findUpAxis.ts';
import { findWallAngleDeg } from './findWallAngle.ts';
import { removeStrayParts } from './removeStrayParts.ts';
import { splitComponents } from './splitComponents.ts';

const MIN_SQUARING_ANGLE_DEG = 0.01;

export interface Orientation {
  unit: LengthUnit;
  upAxis: UpAxis;
  /** The removed terrain, in the same frame as the house. */
  terrain: Part[];
  corrections: Correction[];
}

/** Rotates the walls onto the axes and returns the angle by which they were off. */
function squareToAxes(model: SourceModel, houseParts: Part[]): number {
  const angleDeg = findWallAngleDeg(houseParts);
  if (Math.abs(angleDeg) < MIN_SQUARING_ANGLE_DEG) return 0;
  transformModel(model, new Matrix4().makeRotationY(MathUtils.degToRad(-angleDeg)));
  return angleDeg;
}

/** Reduces `model`, in place, to the house alone: upright, square to the axes and in metres. */
export function orientModel(model: SourceModel, options: ImportOptions): Orientation {
  const components = model.parts.flatMap(splitComponents);
  model.parts = removeStrayParts(components);

  const upAxis = options.upAxis ?? (model.hasExplicitFrame ? 'y' : findUpAxis(model.parts));
  if (upAxis === 'z') transformModel(model, new Matrix4().makeRotationX(-Math.PI / 2));

  let angleDeg = squareToAxes(model, model.parts);
  const terrainParts = findTerrain(model.parts);
  const terrain = [...terrainParts];
  // Trees, cars and markers touch only the terrain, so they are detached now.
  const house = removeStrayParts(model.parts.filter((part) => !terrainParts.has(part)));
  for (const part of filterByRole(house, 'terrain')) part.role = 'unknown';
  model.parts = [...house, ...terrain];
  // The sides of a terrain block may have outweighed the walls.
  if (terrain.length > 0) angleDeg += squareToAxes(model, house);

  const unit = findUnit({ ...model, parts: house }, options);
  const factor = METRES_PER_UNIT[unit];
  if (unit !== 'm') transformModel(model, new Matrix4().makeScale(factor, factor, factor));
  model.parts = house;

  const strayCount = components.length - house.length - terrain.length;
  const corrections: Correction[] = [];
  if (unit !== 'm') corrections.push({ code: 'unitConverted', parameters: { unit } });
  if (upAxis !== 'y') corrections.push({ code: 'upAxisConverted', parameters: { upAxis } });
  if (roundTo(angleDeg, 1) !== 0) {
    corrections.push({ code: 'squaredToAxes', parameters: { angleDeg: roundTo(angleDeg, 1) } });
  }
  if (terrain.length > 0)
    corrections.push({ code: 'terrainRemoved', parameters: { partCount: terrain.length } });
  if (strayCount > 0) corrections.push({ code: 'strayPartsRemoved', parameters: { partCount: strayCount } });
  return { unit, upAxis, terrain, corrections };
}
