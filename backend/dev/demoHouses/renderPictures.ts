import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Sharp } from 'sharp';
import { z } from 'zod';
import { createPictureScene } from './createPictureScene.ts';
import { type DemoHouseName, demoHouses, getPicturePath, PICTURE_VIEWS } from './demoHouses.ts';
import { onboardingPictures } from './pictureSetups.ts';
import { renderView } from './renderer/renderView.ts';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../../frontend/assets');
const MAX_PICTURE_SIZE_BYTES = 250_000;
const MAX_ONBOARDING_SIZE_BYTES = 149_000;

/** Writes the highest JPEG quality that fits `maxSizeBytes`. */
async function writeJpeg(image: Sharp, outputPath: string, maxSizeBytes: number): Promise<void> {
  for (let quality = 88; ; quality -= 3) {
    const { size } = await image.clone().jpeg({ quality, mozjpeg: true }).toFile(outputPath);
    if (size <= maxSizeBytes) return;
  }
}

const allHouseNames = Object.keys(demoHouses) as DemoHouseName[];
const { positionals } = parseArgs({ allowPositionals: true });
const houseNames = positionals.length > 0 ? z.array(z.enum(allHouseNames)).parse(positionals) : allHouseNames;

for (const houseName of houseNames) {
  const { lighting, views } = createPictureScene(houseName);
  for (const view of PICTURE_VIEWS) {
    await writeJpeg(
      renderView(lighting, views[view], 1440, 960),
      getPicturePath(houseName, view),
      MAX_PICTURE_SIZE_BYTES,
    );
  }
  for (const { fileName, view, framing } of onboardingPictures.filter(
    (picture) => picture.houseName === houseName,
  )) {
    const image = renderView(lighting, { ...views[view], ...framing }, 960, 1200);
    await writeJpeg(image, path.join(ASSET_DIRECTORY, fileName), MAX_ONBOARDING_SIZE_BYTES);
  }
  console.log(`Rendered ${houseName}`);
}
