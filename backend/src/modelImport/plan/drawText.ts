import { createRequire } from 'node:module';
import { type Font, type Glyph, openSync } from 'fontkit';
import { sumBy } from '../collections.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import { formatPoint } from './svg.ts';

// Text is drawn as outlines, so a plan needs no installed font and room names never enter the markup.
const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
);
const font = openSync(fontPath) as Font;
const MISSING_GLYPH_ID = 0;

interface TextStyle {
  sizeM: number;
  color: string;
  /** A halo keeps the text readable over furniture. */
  haloColor?: string;
  rotationDeg?: number;
}

/** Characters that the font lacks, such as emoji, are left out. Labels are too short to need kerning. */
function listGlyphs(text: string): Glyph[] {
  return font.glyphsForString(text.normalize('NFC')).filter((glyph) => glyph.id !== MISSING_GLYPH_ID);
}

export function measureText(text: string, sizeM: number): number {
  return (sumBy(listGlyphs(text), (glyph) => glyph.advanceWidth) * sizeM) / font.unitsPerEm;
}

/** Draws one line of text centred on `center`. */
export function drawText(text: string, center: GroundPoint, style: TextStyle): string {
  const { sizeM, color, haloColor, rotationDeg = 0 } = style;
  let offset = -measureText(text, font.unitsPerEm) / 2;
  const outlines = listGlyphs(text).map((glyph) => {
    const outline = glyph.path.translate(offset, -font.capHeight / 2).toSVG();
    offset += glyph.advanceWidth;
    return outline;
  });
  const scale = sizeM / font.unitsPerEm;
  const data = outlines.join('');
  const halo = haloColor
    ? `<path d="${data}" stroke="${haloColor}" stroke-width="${font.unitsPerEm * 0.35}" stroke-linejoin="round"/>`
    : '';
  const transform = `translate(${formatPoint(center)}) rotate(${rotationDeg}) scale(${scale} ${-scale})`;
  return `<g transform="${transform}">${halo}<path d="${data}" fill="${color}"/></g>`;
}
