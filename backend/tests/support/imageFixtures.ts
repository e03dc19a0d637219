import sharp from 'sharp';

/** Stored as 80 by 40 pixels with an EXIF rotation, so it is 40 by 80 when upright. */
export function createRotatedJpegWithGps(): Promise<Buffer> {
  return sharp({ create: { width: 80, height: 40, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '38/1 44/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export const SVG_IMAGE = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
