import type { Vector3 } from 'three';
import { getFootprintErrorRatio } from '../../rules/modelImport.ts';
import { groupBy, maxBy, roundTo } from '../collections.ts';
import { findFloorLevels } from '../derive/findFloorLevels.ts';
import { computeBounds, getSize, getVerticalArea, mergeBounds } from '../geometry/mesh.ts';
import { type ImportOptions, type LengthUnit, unitSchema } from '../manifestSchema.ts';
import { ModelImportError } from '../ModelImportError.ts';
import { filterByRole, type Part, type SourceModel } from '../sourceModel.ts';

export const METRES_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  in: 0.0254,
  ft: 0.3048,
};

const MAX_UNIT_ERROR_RATIO = 0.3;
const HOUSE_HEIGHT_M = { min: 2.1, max: 20 };
const HOUSE_SIDE_M = { min: 2, max: 80 };
/** Even a caller's explicit unit must give a size in this range. */
const MODEL_SIDE_M = { min: 0.5, max: 150 };
const DOOR_HEIGHT_M = { min: 1.8, max: 2.9 };
const MIN_WALL_EXTENT_RATIO = 0.25;
const MAX_HEADROOM_M = 6;

type DeclaredFootprint = NonNullable<ImportOptions['declaredFootprint']>;

function isWithin(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

function isHouseSized(size: Vector3, unit: LengthUnit): boolean {
  const { x, y, z } = size.clone().multiplyScalar(METRES_PER_UNIT[unit]);
  return isWithin(y, HOUSE_HEIGHT_M) && isWithin(x, HOUSE_SIDE_M) && isWithin(z, HOUSE_SIDE_M);
}

/** The plan extent of the walls, or of all tall upright parts when no wall is named, and the overall height. */
function measureWalls(parts: Part[], overallSize: Vector3): Vector3 {
  const namedWalls = filterByRole(parts, 'wall', 'cladding');
  const walls =
    namedWalls.length > 0
      ? namedWalls
      : parts.filter((part) => {
          const size = getSize(part.bounds);
          return (
            size.y > 0.2 * overallSize.y && getVerticalArea([part]) > 0.5 * size.y * Math.max(size.x, size.z)
          );
        });
  const size = getSize(mergeBounds(walls)).setY(overallSize.y);
  // A few stray matches do not outline the house.
  return Math.min(size.x / overallSize.x, size.z / overallSize.z) >= MIN_WALL_EXTENT_RATIO
    ? size
    : overallSize;
}

/** Builders declare either the walls or the overall size, so both are tried. */
function findUnitByFootprint(sizes: Vector3[], declared: DeclaredFootprint): LengthUnit | undefined {
  const candidates = unitSchema.options.flatMap((unit) =>
    sizes.map(({ x, z }) => {
      const measured = { widthM: x * METRES_PER_UNIT[unit], depthM: z * METRES_PER_UNIT[unit] };
      return { unit, errorRatio: getFootprintErrorRatio(measured, declared) };
    }),
  );
  const best = maxBy(candidates, ({ errorRatio }) => -errorRatio);
  return best && best.errorRatio <= MAX_UNIT_ERROR_RATIO ? best.unit : undefined;
}

/** Units differ by a factor of 2.54 or more, so at most one gives the median door a door's height. */
function findUnitByDoors(parts: Part[]): LengthUnit | undefined {
  const heights = [...groupBy(filterByRole(parts, 'door'), (part) => part.elementId).values()]
    // One object may hold the doors of several floors, so its tallest component is measured.
    .map((door) => door.reduce((height, { bounds }) => Math.max(height, getSize(bounds).y), 0))
    .sort((a, b) => a - b);
  const medianHeight = heights[Math.floor(heights.length / 2)];
  return unitSchema.options.find((unit) => isWithin(medianHeight * METRES_PER_UNIT[unit], DOOR_HEIGHT_M));
}

function hasRoomHeight(parts: Part[], unit: LengthUnit): boolean {
  const scaledParts = parts.map((part) => {
    const mesh = { ...part, positions: part.positions.map((value) => value * METRES_PER_UNIT[unit]) };
    return { ...mesh, bounds: computeBounds(mesh) };
  });
  return findFloorLevels(scaledParts)[0].headroomM <= MAX_HEADROOM_M;
}

function findUnitByContent(model: SourceModel, size: Vector3): LengthUnit | undefined {
  if (model.hasExplicitFrame && isHouseSized(size, 'm')) return 'm';
  const doorUnit = findUnitByDoors(model.parts);
  if (doorUnit && isHouseSized(size, doorUnit)) return doorUnit;
  // A cabin in feet has the overall size of a large house in metres, but rooms more than 6 units high.
  if (isHouseSized(size, 'm') && (!isHouseSized(size, 'ft') || hasRoomHeight(model.parts, 'm'))) return 'm';
  // Centimetres, inches and feet are too close to their neighbours to tell apart by size.
  return isHouseSized(size, 'mm') && hasRoomHeight(model.parts, 'mm') ? 'mm' : undefined;
}

function assertPlausibleSize(size: Vector3, unit: LengthUnit): void {
  const [widthM, heightM, depthM] = size.toArray().map((side) => roundTo(side * METRES_PER_UNIT[unit], 2));
  if ([widthM, heightM, depthM].every((sideM) => isWithin(sideM, MODEL_SIDE_M))) return;
  throw new ModelImportError(
    'implausibleSize',
    `With unit ${unit} the model measures ${widthM} x ${depthM} x ${heightM} m; ` +
      `each side must be between ${MODEL_SIDE_M.min} and ${MODEL_SIDE_M.max} m`,
    { widthM, depthM, heightM },
  );
}

function createUnitError(size: Vector3, declared: DeclaredFootprint | undefined): ModelImportError {
  const [width, height, depth] = size.toArray().map((side) => Number(side.toPrecision(4)));
  const measurement = `The model measures ${width} x ${depth} x ${height} (width x depth x height)`;
  if (!declared) {
    return new ModelImportError(
      'unitUnknown',
      `${measurement} and nothing in the file settles its unit; set the unit or the declared footprint`,
      { width, depth, height },
    );
  }
  return new ModelImportError(
    'noUnitMatches',
    `${measurement}, which matches the declared footprint of ${declared.widthM} x ${declared.depthM} m ` +
      `in none of the units ${unitSchema.options.join(', ')}`,
    { width, depth, height, declaredWidthM: declared.widthM, declaredDepthM: declared.depthM },
  );
}

/** Finds the unit of an upright, squared model without terrain. Throws rather than guess. */
export function findUnit(
  model: SourceModel,
  { unit: givenUnit, declaredFootprint }: ImportOptions,
): LengthUnit {
  const size = getSize(mergeBounds(model.parts));
  const wallSize = measureWalls(model.parts, size);
  const unit =
    givenUnit ??
    (declaredFootprint
      ? findUnitByFootprint([wallSize, size], declaredFootprint)
      : findUnitByContent(model, wallSize));
  if (!unit) throw createUnitError(wallSize, declaredFootprint);
  assertPlausibleSize(size, unit);
  return unit;
}
