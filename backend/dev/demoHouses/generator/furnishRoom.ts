import * as furniture from './furniture.ts';
import type { Finishes } from './furniture.ts';
import type { RoomKind } from './houseDesign.ts';
import type { MeshBuilder, Point } from './meshBuilder.ts';
import type { RoomFurnisher } from './roomFurnisher.ts';

type FurnishRoom = (furnisher: RoomFurnisher, finishes: Finishes) => void;

/** Builds a piece that the room can do without, if a corner is free. */
function addOptionalPiece(
  furnisher: RoomFurnisher,
  size: Point,
  build: (builder: MeshBuilder) => void,
): void {
  const builder = furnisher.placeAgainstWall(size, 'corner');
  if (builder) build(builder);
}

function createNoSpaceError({ room }: RoomFurnisher, pieceName: string): Error {
  return new Error(`The ${room.kind} at [${room.bounds.join(', ')}] has no free position for a ${pieceName}`);
}

const furnishLiving: FurnishRoom = (furnisher, { textile }) => {
  const [minX, minZ, maxX, maxZ] = furnisher.room.bounds;
  const isSpacious = Math.min(maxX - minX, maxZ - minZ) >= 3.9;
  const widthM = isSpacious ? 2.4 : 1.9;
  const againstPlainWall = furnisher.placeAgainstWall([widthM, 2.1, 2], 'center');
  const builder =
    againstPlainWall ??
    furnisher.placeAgainstWall([widthM, 0.9, 2], 'center') ??
    furnisher.placeFreestanding(widthM, 2)?.moveFrame([0, 0, -1]);
  if (!builder) throw createNoSpaceError(furnisher, 'sofa');
  furniture.buildSofa(builder, widthM, 'linen', textile);
  furniture.buildCoffeeTable(builder.moveFrame([0, 0, 1.6]));
  builder.addBox('wool', [0, 0, 1.5], [widthM + 0.2, 0.012, 1.8]);
  if (againstPlainWall) furniture.buildPicture(builder, textile);
  addOptionalPiece(furnisher, [0.6, 0, 0.6], furniture.buildPottedPlant);
  addOptionalPiece(furnisher, [0.5, 0, 0.5], furniture.buildFloorLamp);
  if (isSpacious) {
    addOptionalPiece(furnisher, [1.1, 0, 1.1], (frame) => furniture.buildSofa(frame, 0.9, textile, textile));
  }
};

const furnishDining: FurnishRoom = (furnisher, { textile }) => {
  const [, minZ, , maxZ] = furnisher.room.bounds;
  const lengthM = maxZ - minZ >= 3.9 ? 1.9 : 1.3;
  const builder = furnisher.placeFreestanding(1.4, lengthM)?.moveFrame([0, 0, 0], Math.PI / 2);
  if (!builder) throw createNoSpaceError(furnisher, 'table');
  furniture.buildDiningSet(builder, lengthM, 'walnut');
  for (const x of lengthM > 1.5 ? [-0.42, 0.42] : [0]) furniture.buildPendant(builder.moveFrame([x, 0, 0]));
  if (lengthM > 1.5)
    addOptionalPiece(furnisher, [1.5, 2.1, 0.4], (frame) => furniture.buildSideboard(frame, textile));
};

const furnishKitchen: FurnishRoom = (furnisher, finishes) => {
  for (const heightM of [2.3, 0.95]) {
    for (const widthM of [3.7, 3.1, 2.5, 2.1]) {
      const builder = furnisher.placeAgainstWall([widthM, heightM, 0.62], 'corner');
      if (builder) return furniture.buildKitchen(builder, widthM, finishes, heightM > 1);
    }
  }
  throw createNoSpaceError(furnisher, 'counter');
};

const furnishBedroom: FurnishRoom = (furnisher, { textile }) => {
  for (const widthM of [1.5, 0.95]) {
    const builder = furnisher.placeAgainstWall([widthM + 0.1, 0.95, 2], 'center');
    if (!builder) continue;
    furniture.buildBed(builder, widthM, textile);
    addOptionalPiece(furnisher, [1, 2.1, 0.55], (frame) =>
      furniture.buildCabinet(frame, 'linen', [1, 2.1, 0.55]),
    );
    return;
  }
  throw createNoSpaceError(furnisher, 'bed');
};

const furnishBathroom: FurnishRoom = (furnisher) => {
  addOptionalPiece(furnisher, [0.8, 1.6, 0.8], furniture.buildShower);
  addOptionalPiece(furnisher, [0.6, 0.8, 0.65], furniture.buildToilet);
  addOptionalPiece(furnisher, [0.7, 0.9, 0.45], furniture.buildVanity);
};

const furnishStudy: FurnishRoom = (furnisher, { textile }) => {
  addOptionalPiece(furnisher, [1.7, 0.9, 0.95], (frame) => furniture.buildSofa(frame, 1.7, textile, 'linen'));
  addOptionalPiece(furnisher, [1.5, 2.1, 0.4], (frame) => furniture.buildSideboard(frame, textile));
};

const FURNISH_BY_KIND: Partial<Record<RoomKind, FurnishRoom>> = {
  living: furnishLiving,
  dining: furnishDining,
  kitchen: furnishKitchen,
  bedroom: furnishBedroom,
  bathroom: furnishBathroom,
  study: furnishStudy,
};

export function furnishRoom(furnisher: RoomFurnisher, finishes: Finishes): void {
  FURNISH_BY_KIND[furnisher.room.kind]?.(furnisher, finishes);
}
