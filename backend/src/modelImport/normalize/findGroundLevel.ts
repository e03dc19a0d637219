import { maxBy } from '../collections.ts';
import { sampleSurfaces } from '../geometry/sampleSurfaces.ts';
import { mergeBounds } from '../geometry/mesh.ts';
import type { Part } from '../sourceModel.ts';

const MIN_PLINTH_HEIGHT_M = 0.08;
const MAX_PLINTH_HEIGHT_M = 1.3;
/** A base no deeper than this is a slab or plinth that stands on the ground; a deeper one is footings. */
const MAX_EXPOSED_BASE_M = 0.6;
const DEFAULT_PLINTH_HEIGHT_M = 0.15;

export interface GroundLevel {
  groundM: number;
  /** The elevation of the entrance floor. Floors below it are basements. */
  groundFloorM: number;
}

/** The median height of the terrain's top surface under and around the house. */
function measureTerrainHeight(parts: Part[], terrain: Part[]): number | undefined {
  const { columns } = sampleSurfaces(terrain, mergeBounds(parts).expandByScalar(1));
  const heightsM = columns.flatMap((hits) => hits.at(-1)?.heightM ?? []).sort((a, b) => a - b);
  return heightsM.at(Math.floor(heightsM.length / 2));
}

/** Takes the source's terrain, then the source's own zero, then the underside of the house as the ground. */
export function findGroundLevel(parts: Part[], terrain: Part[], elevationsM: number[]): GroundLevel {
  const lowestM = mergeBounds(parts).min.y;
  const terrainM = measureTerrainHeight(parts, terrain);
  const referenceM = terrainM ?? 0;
  const nearestFloorM = maxBy(elevationsM, (elevationM) => -Math.abs(elevationM - referenceM)) ?? lowestM;
  // Without terrain, zero marks a floor only when it is exactly there; an exporter may have centred the model.
  const toleranceM = terrainM === undefined ? 0.2 : MAX_PLINTH_HEIGHT_M;
  const groundFloorM = Math.abs(nearestFloorM - referenceM) <= toleranceM ? nearestFloorM : elevationsM[0];

  const isPlausible = (heightM: number | undefined): boolean =>
    heightM !== undefined &&
    heightM >= lowestM - 0.01 &&
    groundFloorM - heightM >= MIN_PLINTH_HEIGHT_M &&
    groundFloorM - heightM <= MAX_PLINTH_HEIGHT_M;
  const baseM =
    groundFloorM - lowestM <= MAX_EXPOSED_BASE_M ? lowestM : groundFloorM - DEFAULT_PLINTH_HEIGHT_M;
  return { groundM: [terrainM, 0].find(isPlausible) ?? baseM, groundFloorM };
}
