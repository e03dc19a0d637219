import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../../frontend/assets');
const ICON_SIZE_PX = 1024;
const ACCENT_COLOR = '#2563EB';

/** The mark at `scale`, centred on a transparent square. */
function renderMark(scale: number): Sharp {
  const marginPx = Math.round((ICON_SIZE_PX * (1 - scale)) / 2);
  return sharp(path.join(ASSET_DIRECTORY, 'mark.svg'))
    .resize(ICON_SIZE_PX - 2 * marginPx)
    .extend({ top: marginPx, bottom: marginPx, left: marginPx, right: marginPx, background: '#00000000' });
}

const icon = await renderMark(1).toBuffer();
await sharp(icon).flatten({ background: ACCENT_COLOR }).toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
// Android's launcher masks can crop everything outside the central 61% circle.
await renderMark(0.7).toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));

// The splash shows the mark on a disc, so that its dark roof and white wall read on both backgrounds.
const disc = `<svg viewBox="0 0 2 2" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}"><circle cx="1" cy="1" r="1" fill="${ACCENT_COLOR}"/></svg>`;
await sharp(Buffer.from(disc))
  .composite([{ input: icon }])
  .toFile(path.join(ASSET_DIRECTORY, 'splash-icon.png'));
