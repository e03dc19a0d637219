// Writes scene/labelFont.json: the outlines of the few Inter glyphs that are drawn on the lawn.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { TTFLoader } from 'three/examples/jsm/loaders/TTFLoader.js';

const CHARACTERS = [...'0123456789. mN'];

const fontPath = createRequire(import.meta.url).resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const { glyphs, original_font_information, ...metrics } = new TTFLoader().parse(
  new Uint8Array(readFileSync(fontPath)).buffer,
);
// The space has no outline, so the parser gives it no extent.
Object.assign(glyphs[' '], { x_min: 0, x_max: 0 });
const subset = {
  ...metrics,
  original_font_information: {
    license: original_font_information.license?.en ?? 'SIL Open Font License 1.1',
  },
  glyphs: Object.fromEntries(CHARACTERS.map((character) => [character, glyphs[character]])),
};
writeFileSync(new URL('../scene/labelFont.json', import.meta.url), `${JSON.stringify(subset, null, 2)}\n`);
