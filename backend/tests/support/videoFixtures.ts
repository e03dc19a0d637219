export const VIDEO_LOCATION = '-38.7400-072.6000/';
export const VIDEO_FRAMES = 'encoded frames';

function createBox(type: string, ...payloads: (Buffer | string)[]): Buffer {
  const box = Buffer.concat([
    Buffer.from(`size${type}`, 'latin1'),
    ...payloads.map((payload) => Buffer.from(payload)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The boxes of a video, with a location in each box where phones and editors write one. */
export function createVideo({ durationS = 12, trackTypes = ['vide', 'soun'], brand = 'isom' } = {}): Buffer {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(600, 12);
  movieHeader.writeUInt32BE(durationS * 600, 16);
  const tracks = trackTypes.map((type) =>
    createBox(
      'trak',
      createBox('mdia', createBox('hdlr', Buffer.alloc(8), type)),
      createBox('udta', createBox('loci', VIDEO_LOCATION)),
    ),
  );
  return Buffer.concat([
    createBox('ftyp', brand, Buffer.alloc(4)),
    createBox('uuid', Buffer.alloc(16), VIDEO_LOCATION),
    createBox(
      'moov',
      createBox('mvhd', movieHeader),
      ...tracks,
      createBox('udta', createBox('©xyz', VIDEO_LOCATION)),
      createBox('meta', createBox('ilst', VIDEO_LOCATION)),
    ),
    createBox('mdat', VIDEO_FRAMES),
  ]);
}
