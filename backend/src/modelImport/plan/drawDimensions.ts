import { getDistance, getPlanSize, type PlanBounds } from '../geometry/polygon.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import { drawText } from './drawText.ts';
import { COLORS, drawLines, drawRegion } from './svg.ts';

const DIMENSION_INSET_PX = 112;
const SCALE_BAR_INSET_PX = 66;
const SCALE_BAR_LENGTHS_M = [20, 10, 5, 2];

/** A dimension line with architectural ticks, and its length written on the side away from the house. */
function drawDimension(start: GroundPoint, end: GroundPoint, pixelM: number): string {
  const isVertical = start.x === end.x;
  const shift = ({ x, z }: GroundPoint, alongPx: number, outwardPx: number): GroundPoint =>
    isVertical
      ? { x: x - outwardPx * pixelM, z: z + alongPx * pixelM }
      : { x: x + alongPx * pixelM, z: z - outwardPx * pixelM };
  const ends = [start, end];
  const guides = [
    [shift(start, -16, 0), shift(end, 16, 0)],
    ...ends.map((point) => [shift(point, 0, 16), shift(point, 0, -40)]),
  ];
  const ticks = ends.map((point) => [shift(point, -10, -10), shift(point, 10, 10)]);
  const middle = { x: (start.x + end.x) / 2, z: (start.z + end.z) / 2 };
  return [
    drawLines(guides, { stroke: COLORS.line, strokeWidthM: 2 * pixelM }),
    drawLines(ticks, { stroke: COLORS.ink, strokeWidthM: 4 * pixelM }),
    drawText(`${getDistance(start, end).toFixed(2)} m`, shift(middle, 0, 36), {
      sizeM: 44 * pixelM,
      color: COLORS.ink,
      rotationDeg: isVertical ? -90 : 0,
    }),
  ].join('');
}

function drawScaleBar(footprint: PlanBounds, page: PlanBounds, pixelM: number): string {
  const lengthM = SCALE_BAR_LENGTHS_M.find((candidate) => candidate <= 0.45 * getPlanSize(page).widthM) ?? 1;
  const stepCount = lengthM === 2 ? 2 : 5;
  const stepM = lengthM / stepCount;
  const top = page.maxZ - SCALE_BAR_INSET_PX * pixelM;
  const bottom = top + 14 * pixelM;
  const steps = Array.from({ length: stepCount }, (_, index) => {
    const [left, right] = [index, index + 1].map((step) => footprint.minX + step * stepM);
    const corners = [
      { x: left, z: top },
      { x: right, z: top },
      { x: right, z: bottom },
      { x: left, z: bottom },
    ];
    const fill = index % 2 ? COLORS.paper : COLORS.ink;
    return drawRegion([corners], { fill, stroke: COLORS.ink, strokeWidthM: 2 * pixelM });
  });
  const labels = [0, lengthM].map((valueM) =>
    drawText(
      valueM === 0 ? '0' : `${valueM} m`,
      { x: footprint.minX + valueM, z: top - 26 * pixelM },
      { sizeM: 32 * pixelM, color: COLORS.line },
    ),
  );
  return [...steps, ...labels].join('');
}

/** Overall width above the plan, overall depth to its left, and a scale bar below. */
export function drawDimensions(footprint: PlanBounds, page: PlanBounds, pixelM: number): string {
  const z = page.minZ + DIMENSION_INSET_PX * pixelM;
  const x = page.minX + DIMENSION_INSET_PX * pixelM;
  return [
    drawDimension({ x: footprint.minX, z }, { x: footprint.maxX, z }, pixelM),
    drawDimension({ x, z: footprint.minZ }, { x, z: footprint.maxZ }, pixelM),
    drawScaleBar(footprint, page, pixelM),
  ].join('');
}
