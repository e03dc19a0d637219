import { computeBounds } from '../geometry/mesh.ts';
import { getRectangleCorners, getSignedArea, type Polygon } from '../geometry/polygon.ts';
import {
  closeGaps,
  getLargestRing,
  listOuterRings,
  projectFaces,
  removeSlivers,
  simplifyRegion,
  subtractRegion,
  uniteRegions,
} from '../geometry/region.ts';
import type { Room } from '../manifestSchema.ts';
import type { Storey } from '../normalize/normalizeModel.ts';
import type { SourceRoom } from '../sourceModel.ts';

const MAX_ROOM_OFFSET_M = 0.6;
const MIN_ROOM_AREA_M2 = 1.2;
const MAX_ROOM_NAME_LENGTH = 60;

function createRoom(name: string | null, polygon: Polygon): Room {
  return { name, polygon, areaM2: getSignedArea(polygon) };
}

function listNamedRooms(sourceRooms: SourceRoom[], { elevationM }: Storey): Room[] {
  return sourceRooms
    .filter((room) => Math.abs(computeBounds(room).min.y - elevationM) <= MAX_ROOM_OFFSET_M)
    .flatMap((room) => {
      const polygon = getLargestRing(simplifyRegion(closeGaps(projectFaces([room]), 0.02), 0.01));
      return polygon ? [createRoom(room.name.trim().slice(0, MAX_ROOM_NAME_LENGTH) || null, polygon)] : [];
    });
}

function listEnclosedRooms({ outline, solid, glazing, openings }: Storey): Room[] {
  const partitions = uniteRegions(
    solid,
    glazing,
    openings.map((opening) => getRectangleCorners(opening, 0.05)),
  );
  return listOuterRings(simplifyRegion(removeSlivers(subtractRegion(outline, partitions), 0.5), 0.03))
    .map((polygon) => createRoom(null, polygon))
    .filter(({ areaM2 }) => areaM2 >= MIN_ROOM_AREA_M2);
}

/** The file's own rooms on this floor, or else the unnamed spaces that its walls enclose. */
export function findRooms(sourceRooms: SourceRoom[], storey: Storey): Room[] {
  const namedRooms = listNamedRooms(sourceRooms, storey);
  return namedRooms.length > 0 ? namedRooms : listEnclosedRooms(storey);
}
