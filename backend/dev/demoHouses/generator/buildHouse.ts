import { buildFloor } from './buildFloor.ts';
import { buildRoof } from './buildRoof.ts';
import { buildTerrace } from './buildTerrace.ts';
import { buildWalls } from './buildWalls.ts';
import { furnishRoom } from './furnishRoom.ts';
import { getFloorElevationM, type HouseDesign, type Rectangle } from './houseDesign.ts';
import { MeshBuilder, type MeshPart } from './meshBuilder.ts';
import { RoomFurnisher } from './roomFurnisher.ts';
import { layOutWalls } from './wallLayout.ts';

export interface HouseMesh {
  parts: MeshPart[];
  /** The floor area that furniture occupies, per floor. */
  furnitureFootprints: Rectangle[][];
}

export function buildHouse(design: HouseDesign): HouseMesh {
  const builder = new MeshBuilder();
  const furnitureFootprints = design.floors.map((rooms, floorIndex) => {
    const floorBuilder = builder.moveFrame([0, getFloorElevationM(floorIndex), 0]);
    const spans = layOutWalls(rooms);
    buildFloor(floorBuilder, design, spans, floorIndex);
    buildWalls(floorBuilder, design, spans, floorIndex);
    return rooms.flatMap((room) => {
      const furnisher = new RoomFurnisher(floorBuilder, room, spans);
      furnishRoom(furnisher, design.finishes);
      return furnisher.footprints;
    });
  });
  for (const roof of design.roofs) buildRoof(builder, design, roof);
  buildTerrace(builder, design);
  return { parts: [...builder.parts.values()], furnitureFootprints };
}
