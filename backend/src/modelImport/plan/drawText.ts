import { createRequire } from 'node:module';
import { type Font, openSync } from 'fontkit';
import type { GroundPoint } from '../manifestSchema.ts';
import { formatPoint } from './svg.ts';

// Text is drawn as outlines, so a plan needs no installed font and room names never enter the markup.
const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
);
const font = openSync(fontPath) as Font;

interface TextStyle {
  sizeM: number;
  color: string;
  /** A halo keeps the text readable over furniture. */
  haloColor?: string;
  rotationDeg?: number;
}

function layOutText(text: string): ReturnType<Font['layout']> {
  const drawable = [...text].filter((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return font.layout(drawable.join('').trim());
}

export function measureText(text: string, sizeM: number): number {
  return (layOutText(text).advanceWidth * sizeM) / font.unitsPerEm;
}

/** Draws one line of text centred on `center`. */
export function drawText(text: string, center: GroundPoint, style: TextStyle): string {
  const { sizeM, color, haloColor, rotationDeg = 0 } = style;
  const run = layOutText(text);
  let offset = -run.advanceWidth / 2;
  const outlines = run.glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(offset, -font.capHeight / 2).toSVG();
    offset += run.positions[index].xAdvance;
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
