import {
  CEILING_HEIGHT_M,
  CLADDING_THICKNESS_M,
  getFloorElevationM,
  type HouseDesign,
  type Rectangle,
  type RoofDesign,
  type Side,
} from './houseDesign.ts';
import type { MeshBuilder, Point } from './meshBuilder.ts';
import { divideRange, expandRectangle, getCenter } from './rectangles.ts';

const PITCHED_THICKNESS_M = 0.2;
const FLAT_THICKNESS_M = 0.34;

/** One roof plane in a frame centred on the roof: it falls along +Z, from `topZ` to the eave. */
interface Slope {
  yawRad: number;
  halfWidthM: number;
  /** Less than `halfWidthM` on a hip roof. */
  topHalfWidthM: number;
  topZ: number;
  eaveZ: number;
}

/** Moves each side outwards by `marginM`, except the abutting side. */
function expandFreeSides(
  { bounds: [minX, minZ, maxX, maxZ], abuttingSide }: RoofDesign,
  marginM: number,
): Rectangle {
  const getMarginM = (side: Side): number => (side === abuttingSide ? 0 : marginM);
  return [
    minX - getMarginM('left'),
    minZ - getMarginM('back'),
    maxX + getMarginM('right'),
    maxZ + getMarginM('front'),
  ];
}

function getSlopes(roof: RoofDesign, [minX, minZ, maxX, maxZ]: Rectangle): Slope[] {
  const quarterTurns = {
    shed: [2],
    flat: [],
    hip: [0, 1, 2, 3],
    gable: roof.ridgeAxis === 'z' ? [1, 3] : [0, 2],
  };
  return quarterTurns[roof.type].map((turnCount) => {
    const halfSizes = [(maxX - minX) / 2, (maxZ - minZ) / 2];
    const [halfWidthM, eaveZ] = turnCount % 2 ? halfSizes.toReversed() : halfSizes;
    const hipRunM = roof.type === 'hip' ? Math.min(halfWidthM, eaveZ) : 0;
    const topZ = roof.type === 'shed' ? -eaveZ : eaveZ - (hipRunM || eaveZ);
    return {
      yawRad: (turnCount * Math.PI) / 2,
      halfWidthM,
      topHalfWidthM: halfWidthM - hipRunM,
      topZ,
      eaveZ,
    };
  });
}

function buildSlope(builder: MeshBuilder, { finishes }: HouseDesign, roof: RoofDesign, slope: Slope): void {
  const { halfWidthM, topHalfWidthM, topZ, eaveZ } = slope;
  const gradient = Math.tan((roof.pitchDeg * Math.PI) / 180);
  const getPoint = (x: number, z: number, liftM: number): Point => [x, (eaveZ - z) * gradient + liftM, z];
  const getOutline = (liftM: number): Point[] => [
    getPoint(-halfWidthM, eaveZ, liftM),
    getPoint(halfWidthM, eaveZ, liftM),
    getPoint(topHalfWidthM, topZ, liftM),
    getPoint(-topHalfWidthM, topZ, liftM),
  ];
  const covering = builder.selectNode('Roof');
  const lower = getOutline(0);
  const upper = getOutline(PITCHED_THICKNESS_M);
  covering.addPolygon(finishes.roofing, upper);
  covering.addPolygon('larch', lower.toReversed());
  lower.forEach((point, index) => {
    const next = (index + 1) % lower.length;
    covering.addPolygon(finishes.trim, [point, lower[next], upper[next], upper[index]]);
  });

  const isTiled = finishes.roofing === 'terracotta';
  const capMaterial = isTiled ? 'rust' : finishes.roofing;
  if (topHalfWidthM > 0) covering.addBeam(capMaterial, upper[2], upper[3], 0.16, 0.08);
  if (roof.type === 'hip') covering.addBeam(capMaterial, upper[1], upper[2], 0.16, 0.1);

  const getStartZ = (x: number): number => topZ + Math.max(0, Math.abs(x) - topHalfWidthM);
  for (const x of isTiled ? [] : divideRange(0.03 - halfWidthM, halfWidthM - 0.03, 0.45)) {
    const [start, end] = [getStartZ(x), eaveZ].map((z) => getPoint(x, z, PITCHED_THICKNESS_M + 0.015));
    covering.addBeam(finishes.roofing, start, end, 0.025, 0.04);
  }
  for (const x of divideRange(0.4 - halfWidthM, halfWidthM - 0.4, 0.8)) {
    const [start, end] = [getStartZ(x) + 0.06, eaveZ - 0.1].map((z) =>
      getPoint(x, z, PITCHED_THICKNESS_M / 2),
    );
    builder.selectNode('Framing').addBeam('pine', start, end, 0.05, 0.12);
  }
}

/** Closes the space between the ceiling and the underside of a pitched roof. */
function buildAtticWalls(
  builder: MeshBuilder,
  design: HouseDesign,
  roof: RoofDesign,
  eaves: Rectangle,
): void {
  const [minX, minZ, maxX, maxZ] = expandFreeSides(roof, CLADDING_THICKNESS_M);
  const [centerX, centerZ] = getCenter(eaves);
  const getHeightM = (x: number, z: number): number => {
    const runX = Math.min(x - eaves[0], eaves[2] - x);
    const runZ = Math.min(z - eaves[1], eaves[3] - z);
    const gableRunM = roof.ridgeAxis === 'z' ? runX : runZ;
    const runM = { shed: z - eaves[1], hip: Math.min(runX, runZ), gable: gableRunM, flat: 0 }[roof.type];
    return runM * Math.tan((roof.pitchDeg * Math.PI) / 180) + 0.02;
  };
  const ring = [
    [minX, maxZ],
    [centerX, maxZ],
    [maxX, maxZ],
    [maxX, centerZ],
    [maxX, minZ],
    [centerX, minZ],
    [minX, minZ],
    [minX, centerZ],
  ];
  ring.forEach(([x, z], index) => {
    const [nextX, nextZ] = ring[(index + 1) % ring.length];
    builder.selectNode('Roof').addPolygon(roof.cladding ?? design.finishes.cladding, [
      [x, 0, z],
      [nextX, 0, nextZ],
      [nextX, getHeightM(nextX, nextZ), nextZ],
      [x, getHeightM(x, z), z],
    ]);
  });
}

function buildFlatRoof(builder: MeshBuilder, design: HouseDesign, roof: RoofDesign, eaves: Rectangle): void {
  const covering = builder.selectNode('Roof');
  covering.addPrism(roof.cladding ?? design.finishes.trim, eaves, 0, FLAT_THICKNESS_M);
  covering.addPrism(
    design.finishes.roofing,
    expandRectangle(eaves, 0.02),
    FLAT_THICKNESS_M,
    FLAT_THICKNESS_M + 0.03,
  );
  const [minX, minZ, maxX, maxZ] = roof.bounds;
  for (const x of divideRange(minX + 0.05, maxX - 0.05, 0.6)) {
    builder
      .selectNode('Framing')
      .addPrism('pine', [x - 0.025, minZ + 0.02, x + 0.025, maxZ - 0.02], 0.02, 0.24);
  }
}

/** The eaves are level with the ceiling, so that roofs can intersect without entering a room. */
export function buildRoof(houseBuilder: MeshBuilder, design: HouseDesign, roof: RoofDesign): void {
  const ceilingM = getFloorElevationM(roof.floorIndex ?? design.floors.length - 1) + CEILING_HEIGHT_M;
  const builder = houseBuilder.moveFrame([0, ceilingM, 0]);
  const eaves = expandFreeSides(roof, CLADDING_THICKNESS_M + design.eaveDepthM);
  const isFlat = roof.type === 'flat';
  const ceilingBounds = expandFreeSides(
    roof,
    CLADDING_THICKNESS_M + (isFlat ? design.eaveDepthM - 0.08 : -0.01),
  );
  builder.selectNode('Roof').addPrism(design.finishes.ceiling, ceilingBounds, -0.012, 0.005);
  if (isFlat) {
    buildFlatRoof(builder, design, roof, eaves);
    return;
  }
  const [centerX, centerZ] = getCenter(eaves);
  for (const slope of getSlopes(roof, eaves)) {
    buildSlope(builder.moveFrame([centerX, 0.01, centerZ], slope.yawRad), design, roof, slope);
  }
  buildAtticWalls(builder, design, roof, eaves);
}
