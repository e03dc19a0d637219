import {
  CEILING_HEIGHT_M,
  CLADDING_THICKNESS_M,
  type HouseDesign,
  LINING_THICKNESS_M,
  SLAB_THICKNESS_M,
} from './houseDesign.ts';
import type { MaterialName } from './materials.ts';
import type { MeshBuilder } from './meshBuilder.ts';
import { containsPoint, divideRange, getCenter } from './rectangles.ts';
import { getSideStrip, hasWall, isAlongX, type Opening, type WallSpan } from './wallLayout.ts';

type Range = [number, number];
/** Adds a box given in wall coordinates: along the wall, above the floor, and outwards. */
type AddWallBox = (material: MaterialName, along: Range, height: Range, depth: Range) => void;

/** The solid rectangles that remain of a wall layer after its openings are cut. */
function getPanels(openings: Opening[], [startM, endM]: Range, [bottomM, topM]: Range): [Range, Range][] {
  const panels: [Range, Range][] = [];
  let cursorM = startM;
  for (const opening of openings) {
    const along: Range = [opening.startM, opening.endM];
    panels.push([
      [cursorM, opening.startM],
      [bottomM, topM],
    ]);
    if (opening.sillM > bottomM) panels.push([along, [bottomM, Math.min(opening.sillM, topM)]]);
    if (opening.headM < topM) panels.push([along, [opening.headM, topM]]);
    cursorM = opening.endM;
  }
  return [
    ...panels,
    [
      [cursorM, endM],
      [bottomM, topM],
    ],
  ];
}

function addFrame(addWallBox: AddWallBox, trim: MaterialName, opening: Opening, depth: Range): void {
  const { startM, endM, sillM, headM } = opening;
  addWallBox(trim, [startM - 0.02, startM + 0.04], [sillM, headM - 0.04], depth);
  addWallBox(trim, [endM - 0.04, endM + 0.02], [sillM, headM - 0.04], depth);
  addWallBox(trim, [startM - 0.02, endM + 0.02], [headM - 0.04, headM + 0.02], depth);
}

function addWindow(addWallBox: AddWallBox, trim: MaterialName, opening: Opening): void {
  const { startM, endM, sillM, headM } = opening;
  addFrame(addWallBox, trim, opening, [0, CLADDING_THICKNESS_M + 0.02]);
  addWallBox(trim, [startM, endM], [sillM - 0.02, sillM + 0.04], [0, CLADDING_THICKNESS_M + 0.04]);
  for (const mullionM of divideRange(startM, endM, 1.55).slice(1, -1)) {
    addWallBox(trim, [mullionM - 0.025, mullionM + 0.025], [sillM, headM], [0.01, 0.09]);
  }
  addWallBox('glass', [startM, endM], [sillM, headM], [0.045, 0.055]);
}

/** Gathered at both ends of the glazing, as alternating folds. */
function addCurtains(addWallBox: AddWallBox, { startM, endM }: Opening): void {
  for (const edgeM of [startM - 0.2, endM - 0.2]) {
    for (let fold = 0; fold < 9; fold++) {
      const foldM = edgeM + fold * 0.045;
      addWallBox(
        'linen',
        [foldM, foldM + 0.045],
        [0.02, CEILING_HEIGHT_M - 0.03],
        [fold % 2 ? -0.1 : -0.14, -0.08],
      );
    }
  }
}

function addEntrance(addWallBox: AddWallBox, trim: MaterialName, opening: Opening): void {
  const { startM, endM, headM } = opening;
  addFrame(addWallBox, trim, opening, [0, CLADDING_THICKNESS_M + 0.02]);
  addWallBox('stainedTimber', [startM, endM], [0, headM], [0.02, 0.07]);
  addWallBox('graphite', [endM - 0.17, endM - 0.14], [0.75, 1.55], [-0.02, 0.12]);
}

/** The leaf stands open inside the enclosed room. */
function addInteriorDoor(addWallBox: AddWallBox, opening: Opening): void {
  const { startM, headM } = opening;
  addFrame(addWallBox, 'oak', opening, [-LINING_THICKNESS_M - 0.01, LINING_THICKNESS_M + 0.01]);
  addWallBox('oak', [startM, startM + 0.04], [0.01, headM - 0.04], [-0.88, -0.07]);
}

function addStuds(addWallBox: AddWallBox, span: WallSpan): void {
  const depth: Range = span.neighbor ? [-0.04, 0] : [-0.03, 0.09];
  const panels = getPanels(span.openings, [span.startM, span.endM], [0, CEILING_HEIGHT_M - 0.01]);
  for (const [[startM, endM], [bottomM, topM]] of panels) {
    for (const studM of divideRange(startM + 0.03, endM - 0.03, 0.65)) {
      addWallBox('pine', [studM - 0.022, studM + 0.022], [bottomM + 0.05, topM - 0.05], depth);
    }
    for (const plateM of [bottomM + 0.005, topM - 0.05]) {
      addWallBox('pine', [startM + 0.005, endM - 0.005], [plateM, plateM + 0.045], depth);
    }
  }
}

/** Front and back cladding runs past each convex corner to close it. */
function getCladdingRange(span: WallSpan, spans: WallSpan[]): Range {
  const getExtensionM = (beyondM: number): number => {
    const [x, z] = getCenter(getSideStrip(span.room.bounds, span.side, [beyondM, beyondM], [-0.1, -0.1]));
    const isConvexCorner = !spans.some(({ room }) => containsPoint(room.bounds, x, z));
    return isAlongX(span.side) && isConvexCorner ? CLADDING_THICKNESS_M : 0;
  };
  return [span.startM - getExtensionM(span.startM - 0.1), span.endM + getExtensionM(span.endM + 0.1)];
}

function createWallBoxAdder(builder: MeshBuilder, { room, side }: WallSpan): AddWallBox {
  return (material, along, height, depth) =>
    builder.addPrism(material, getSideStrip(room.bounds, side, along, depth), ...height);
}

function buildOpening(builder: MeshBuilder, trim: MaterialName, span: WallSpan, opening: Opening): void {
  const isDoor = opening.kind === 'entrance' || opening.kind === 'doorway';
  const addWallBox = createWallBoxAdder(builder.selectNewNode(isDoor ? 'Door' : 'Window'), span);
  if (opening.kind === 'entrance') addEntrance(addWallBox, trim, opening);
  else if (!isDoor) addWindow(addWallBox, trim, opening);
  else if (opening.enclosedRoom === span.room) addInteriorDoor(addWallBox, opening);
  if (opening.kind === 'glazing')
    addCurtains(createWallBoxAdder(builder.selectNode('Curtain trim'), span), opening);
}

/**
 * `builder` has its origin on the floor's walking surface. Both wall layers are named as cladding,
 * which the import assigns to the finishes stage, so that the structure stage shows the studs.
 */
export function buildWalls(
  builder: MeshBuilder,
  design: HouseDesign,
  spans: WallSpan[],
  floorIndex: number,
): void {
  const { cladding, trim } = design.finishes;
  for (const span of spans.filter(hasWall)) {
    const addWallBox = createWallBoxAdder(builder.selectNode('Cladding'), span);
    const cornerOverlapM = LINING_THICKNESS_M - 0.001;
    const liningRange: Range = [span.startM - cornerOverlapM, span.endM + cornerOverlapM];
    const liningBottomM = span.room.kind === 'stairwell' ? -SLAB_THICKNESS_M : 0;
    for (const panel of getPanels(span.openings, liningRange, [liningBottomM, CEILING_HEIGHT_M])) {
      addWallBox('plaster', ...panel, [-LINING_THICKNESS_M, 0]);
    }
    if (!span.neighbor) {
      const height: Range = [floorIndex === 0 ? -0.12 : -SLAB_THICKNESS_M, CEILING_HEIGHT_M];
      for (const panel of getPanels(span.openings, getCladdingRange(span, spans), height)) {
        addWallBox(span.room.cladding ?? cladding, ...panel, [0, CLADDING_THICKNESS_M]);
      }
    }
    addStuds(createWallBoxAdder(builder.selectNode('Framing'), span), span);
    for (const opening of span.openings) buildOpening(builder, trim, span, opening);
  }
}
