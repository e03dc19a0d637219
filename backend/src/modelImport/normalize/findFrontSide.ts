import { maxBy } from '../collections.ts';
import type { Walls } from '../derive/cutWalls.ts';
import { getPlanBounds, getPlanSize, getRectanglePoint } from '../geometry/polygon.ts';
import { containsPoint } from '../geometry/region.ts';
import { type FrontSide, frontSideSchema, type GroundPoint, type ImportOptions } from '../manifestSchema.ts';

const PROBE_DISTANCE_M = 0.5;
const MAX_ENTRANCE_WIDTH_M = 1.5;

/** The rotation about Y that turns each side to +Z. */
export const FRONT_ROTATION_DEG: Record<FrontSide, number> = { '+z': 0, '+x': -90, '-z': 180, '-x': 90 };

function getSide({ x, z }: GroundPoint): FrontSide {
  if (Math.abs(x) > Math.abs(z)) return x > 0 ? '+x' : '-x';
  return z > 0 ? '+z' : '-z';
}

function listExteriorDoors({ openings, outline }: Walls): { side: FrontSide; widthM: number }[] {
  return openings
    .filter(({ kind }) => kind === 'door')
    .flatMap((door) => {
      const probes = [1, -1].map((sign) =>
        getRectanglePoint(door, 0, sign * (door.thicknessM / 2 + PROBE_DISTANCE_M)),
      );
      return probes
        .filter((probe) => !containsPoint(outline, probe))
        .map(({ x, z }) => ({
          side: getSide({ x: x - door.center.x, z: z - door.center.z }),
          widthM: door.lengthM,
        }));
    });
}

/** Prefers a side as long as the declared width, then one with a door, then +Z, glTF's own front. */
export function findFrontSide(groundFloor: Walls, { declaredFootprint }: ImportOptions): FrontSide {
  const { widthM, depthM } = getPlanSize(getPlanBounds(groundFloor.outline.flat()));
  const doors = listExteriorDoors(groundFloor);
  const scoreSide = (side: FrontSide): number => {
    const widthExcessM = side.endsWith('z') ? widthM - depthM : depthM - widthM;
    const declaredExcessM = declaredFootprint ? declaredFootprint.widthM - declaredFootprint.depthM : 0;
    const contradictsDeclared = Math.abs(widthExcessM) > 0.3 && widthExcessM * declaredExcessM < 0;
    const sideDoors = doors.filter((door) => door.side === side);
    const hasEntrance = sideDoors.some((door) => door.widthM <= MAX_ENTRANCE_WIDTH_M);
    const doorScore = sideDoors.length === 0 ? 0 : 1 + Number(hasEntrance || side === '+z');
    return doorScore - (contradictsDeclared ? 3 : 0);
  };
  return maxBy(frontSideSchema.options, scoreSide) ?? '+z';
}
