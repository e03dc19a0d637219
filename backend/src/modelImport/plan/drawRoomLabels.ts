import polylabel from 'polylabel';
import { maxBy } from '../collections.ts';
import { getSignedArea } from '../geometry/polygon.ts';
import { containsPoint, getLargestRing, type Region, subtractRegion } from '../geometry/region.ts';
import type { GroundPoint, Room } from '../manifestSchema.ts';
import { drawText, measureText } from './drawText.ts';
import { COLORS } from './svg.ts';

const NAME_SIZE_PX = 36;
const MIN_NAME_SIZE_PX = 16;
const LINE_HEIGHT_RATIO = 1.25;
const PADDING_RATIO = 1.15;
/** A label shrinks this far to stay clear of furniture; beyond that it is drawn over it. */
const MIN_CLEAR_SCALE = 0.85;

interface Line {
  text: string;
  sizeRatio: number;
  color: string;
}

interface Placement {
  lines: Line[];
  center: GroundPoint;
  /** The ratio of the full text size that fits. */
  scale: number;
}

/** The name on one line, and broken into two lines of similar length. */
function listLayouts({ name, areaM2 }: Room): Line[][] {
  const words = name?.split(/\s+/) ?? [];
  const breaks = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  const balanced = maxBy(breaks, (texts) => -Math.max(...texts.map((text) => text.length)));
  return [name ? [name] : [], ...(balanced ? [balanced] : [])].map((texts) => [
    ...texts.map((text) => ({ text, sizeRatio: 1, color: COLORS.ink })),
    { text: `${areaM2.toFixed(1)} m²`, sizeRatio: 0.8, color: COLORS.line },
  ]);
}

/** Scales the plan so that the label becomes a unit circle, and finds the largest circle inside `region`. */
function placeLines(lines: Line[], region: Region, sizeM: number): Placement {
  const ring = getLargestRing(region);
  if (!ring) return { lines, center: { x: 0, z: 0 }, scale: 0 };
  const holes = region.filter((hole) => getSignedArea(hole) < 0 && containsPoint([ring], hole[0]));
  const widthM = Math.max(...lines.map(({ text, sizeRatio }) => measureText(text, sizeM * sizeRatio)));
  const halfWidthM = (PADDING_RATIO * widthM) / 2;
  const halfHeightM = (PADDING_RATIO * lines.length * sizeM * LINE_HEIGHT_RATIO) / 2;
  const pole = polylabel(
    [ring, ...holes].map((polygon) => polygon.map(({ x, z }) => [x / halfWidthM, z / halfHeightM])),
    0.05,
  );
  return {
    lines,
    center: { x: pole[0] * halfWidthM, z: pole[1] * halfHeightM },
    scale: Math.min(1, pole.distance),
  };
}

function placeLabel(room: Room, region: Region, sizeM: number): Placement {
  const placements = listLayouts(room).map((lines) => placeLines(lines, region, sizeM));
  return maxBy(placements, ({ scale, lines }) => scale - 0.15 * lines.length) ?? placements[0];
}

function drawRoomLabel(room: Room, obstacles: Region, pixelM: number): string {
  const fullSizeM = NAME_SIZE_PX * pixelM;
  const clear = placeLabel(room, subtractRegion([room.polygon], obstacles), fullSizeM);
  const { lines, center, scale } =
    clear.scale >= MIN_CLEAR_SCALE ? clear : placeLabel(room, [room.polygon], fullSizeM);
  if (scale * NAME_SIZE_PX < MIN_NAME_SIZE_PX) return '';
  const sizeM = fullSizeM * scale;
  return lines
    .map(({ text, sizeRatio, color }, index) => {
      const z = center.z + (index - (lines.length - 1) / 2) * sizeM * LINE_HEIGHT_RATIO;
      return drawText(text, { x: center.x, z }, { sizeM: sizeM * sizeRatio, color, haloColor: COLORS.floor });
    })
    .join('');
}

/** Writes each room's name and area, clear of `obstacles` where the room has space. */
export function drawRoomLabels(rooms: Room[], obstacles: Region, pixelM: number): string {
  return rooms.map((room) => drawRoomLabel(room, obstacles, pixelM)).join('');
}
