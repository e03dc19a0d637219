import { maxBy } from '../collections.ts';
import type { Opening } from '../derive/findOpenings.ts';
import { getRectangleCorners, getRectanglePoint } from '../geometry/polygon.ts';
import { containsPoint } from '../geometry/region.ts';
import type { GroundPoint, Room } from '../manifestSchema.ts';
import type { Storey } from '../normalize/normalizeModel.ts';
import { COLORS, drawLines, drawPath, drawRegion, formatPoint, type Style } from './svg.ts';

const MAX_HINGED_WIDTH_M = 1.3;
const LEAF_THICKNESS_M = 0.04;

function drawWindow(window: Opening, style: Style): string {
  const pane = [-1, 1].map((sign) => getRectanglePoint(window, (sign * window.lengthM) / 2, 0));
  return (
    drawRegion([getRectangleCorners(window)], { ...style, fill: COLORS.glass }) + drawLines([pane], style)
  );
}

function drawSlidingDoor(door: Opening, style: Style): string {
  const leaves = [-1, 1].map((sign) =>
    getRectangleCorners({
      center: getRectanglePoint(door, sign * door.lengthM * 0.23, (sign * LEAF_THICKNESS_M) / 2),
      direction: door.direction,
      lengthM: door.lengthM * 0.54,
      thicknessM: LEAF_THICKNESS_M,
    }),
  );
  return drawRegion(leaves, { ...style, fill: COLORS.paper });
}

/** Files rarely record the swing, so it follows the convention: into the house, and out of a corridor. */
function findSwingSign(door: Opening, storey: Storey, rooms: Room[]): number {
  const scoreSide = (sign: number): number => {
    const getProbe = (distanceM: number): GroundPoint =>
      getRectanglePoint(door, 0, sign * (door.thicknessM / 2 + distanceM));
    if (!containsPoint(storey.outline, getProbe(0.4))) return -Infinity;
    const room = rooms.find(({ polygon }) => containsPoint([polygon], getProbe(0.4)));
    if (!room) return -1000;
    const doorCount = storey.openings.filter(
      (other) =>
        other.kind !== 'window' &&
        [-1, 1].some((side) => containsPoint([room.polygon], getRectanglePoint(other, 0, side * 0.45))),
    ).length;
    return -doorCount - room.areaM2 / 1000;
  };
  return maxBy([1, -1], scoreSide) ?? 1;
}

/** The hinge is on the side of the nearer cross wall, against which the leaf rests. */
function findHingeSign(door: Opening, swingSign: number, storey: Storey): number {
  for (let distanceM = 0.05; distanceM < 1.5; distanceM += 0.05) {
    const hingeSign = [1, -1].find((sign) =>
      containsPoint(
        storey.solid,
        getRectanglePoint(
          door,
          sign * (door.lengthM / 2 + distanceM),
          swingSign * (door.thicknessM / 2 + 0.3),
        ),
      ),
    );
    if (hingeSign) return hingeSign;
  }
  return 1;
}

function drawHingedDoor(door: Opening, storey: Storey, rooms: Room[], style: Style): string {
  const swingSign = findSwingSign(door, storey, rooms);
  const hingeSign = findHingeSign(door, swingSign, storey);
  const [alongM, acrossM] = [(hingeSign * door.lengthM) / 2, (swingSign * door.thicknessM) / 2];
  const hinge = getRectanglePoint(door, alongM, acrossM);
  const tip = getRectanglePoint(door, alongM, acrossM + swingSign * door.lengthM);
  const latch = getRectanglePoint(door, -alongM, acrossM);
  const sweepFlag = Number(hingeSign === swingSign);
  const arc = `M${formatPoint(tip)}A${door.lengthM} ${door.lengthM} 0 0 ${sweepFlag} ${formatPoint(latch)}`;
  return (
    drawPath(arc, style) +
    drawLines([[hinge, tip]], { stroke: COLORS.ink, strokeWidthM: LEAF_THICKNESS_M * 0.7 })
  );
}

export function drawOpenings(storey: Storey, rooms: Room[], pixelM: number): string {
  const style = { stroke: COLORS.line, strokeWidthM: 2 * pixelM };
  const symbols = storey.openings.map((opening) => {
    if (opening.kind === 'passage') return '';
    if (opening.kind === 'window') return drawWindow(opening, style);
    return opening.lengthM > MAX_HINGED_WIDTH_M
      ? drawSlidingDoor(opening, style)
      : drawHingedDoor(opening, storey, rooms, style);
  });
  return drawRegion(storey.glazing, { ...style, fill: COLORS.glass }) + symbols.join('');
}
