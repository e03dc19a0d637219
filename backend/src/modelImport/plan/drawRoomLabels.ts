import polylabel from 'polylabel';
import { maxBy } from '../collections.ts';
import { getPlanBounds, getPlanSize } from '../geometry/polygon.ts';
import { intersectRegions } from '../geometry/region.ts';
import type { GroundPoint, Room } from '../manifestSchema.ts';
import { drawText, measureText } from './drawText.ts';
import { COLORS } from './svg.ts';

const NAME_SIZE_PX = 36;
const MIN_NAME_SIZE_PX = 16;
const LINE_HEIGHT_RATIO = 1.25;

/** The point furthest from the room's walls; in a rectangle that is its centre. */
function findLabelPoint({ polygon }: Room): GroundPoint {
  const [x, z] = polylabel([polygon.map((point) => [point.x, point.z])], 0.1);
  return { x, z };
}

/** The room's free width along the line through `point`, and that stretch's middle. */
function measureSpan(room: Room, point: GroundPoint): { widthM: number; centerX: number } {
  const { minX, maxX } = getPlanBounds(room.polygon);
  const strip = [
    { x: minX, z: point.z - 0.05 },
    { x: maxX, z: point.z - 0.05 },
    { x: maxX, z: point.z + 0.05 },
    { x: minX, z: point.z + 0.05 },
  ];
  const spans = intersectRegions([room.polygon], [strip]).map(getPlanBounds);
  const span =
    spans.find((bounds) => bounds.minX <= point.x && point.x <= bounds.maxX) ?? getPlanBounds(strip);
  return { widthM: getPlanSize(span).widthM, centerX: (span.minX + span.maxX) / 2 };
}

/** Breaks the name into two lines of similar width when one line is too wide. */
function wrapName(name: string, maxWidthM: number, sizeM: number): string[] {
  if (measureText(name, sizeM) <= maxWidthM) return [name];
  const words = name.split(/\s+/);
  const breaks = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  return maxBy(breaks, (lines) => -Math.max(...lines.map((line) => measureText(line, sizeM)))) ?? [name];
}

function drawRoomLabel(room: Room, pixelM: number): string {
  const point = findLabelPoint(room);
  const { widthM, centerX } = measureSpan(room, point);
  const maxWidthM = 0.88 * widthM;
  const fullSizeM = NAME_SIZE_PX * pixelM;
  const nameLines = room.name ? wrapName(room.name, maxWidthM, fullSizeM) : [];
  const lines = [
    ...nameLines.map((text) => ({ text, sizeRatio: 1, color: COLORS.ink })),
    { text: `${room.areaM2.toFixed(1)} m²`, sizeRatio: 0.8, color: COLORS.line },
  ];
  const widestM = Math.max(...lines.map(({ text, sizeRatio }) => measureText(text, fullSizeM * sizeRatio)));
  const heightM = lines.length * fullSizeM * LINE_HEIGHT_RATIO;
  const maxHeightM = 0.8 * getPlanSize(getPlanBounds(room.polygon)).depthM;
  const sizeM = fullSizeM * Math.min(1, maxWidthM / widestM, maxHeightM / heightM);
  if (sizeM < MIN_NAME_SIZE_PX * pixelM) return '';
  return lines
    .map(({ text, sizeRatio, color }, index) => {
      const z = point.z + (index - (lines.length - 1) / 2) * sizeM * LINE_HEIGHT_RATIO;
      return drawText(text, { x: centerX, z }, { sizeM: sizeM * sizeRatio, color, haloColor: COLORS.floor });
    })
    .join('');
}

export function drawRoomLabels(rooms: Room[], pixelM: number): string {
  return rooms.map((room) => drawRoomLabel(room, pixelM)).join('');
}
