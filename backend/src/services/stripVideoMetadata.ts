import { open, type FileHandle } from 'node:fs/promises';
import { ApiError } from '../http/apiError.ts';

// MP4 and QuickTime files are trees of boxes (ISO/IEC 14496-12): a 32-bit size, a four-letter type, a payload.

interface Box {
  type: string;
  parentType: string | undefined;
  start: number;
  payloadStart: number;
  end: number;
}

const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'moof', 'traf'];
/** Location lives in udta (©xyz, loci), meta (Apple's keys) and uuid (XMP), and can linger in padding. */
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'XMP_', 'free', 'skip'];
const MAX_BOX_COUNT = 20_000;
const ZEROS = Buffer.alloc(1024 * 1024);

function createUnsupportedError(reason: string): ApiError {
  return new ApiError(422, 'unsupportedVideo', `file must be an MP4 or QuickTime video; ${reason}`, {
    file: 'unsupportedVideo',
  });
}

/** Bytes past the end of the file read as zero. */
async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

async function readBox(
  file: FileHandle,
  start: number,
  parent: Pick<Box, 'end'> & Partial<Box>,
): Promise<Box> {
  const header = await readBytes(file, start, 16);
  const shortSize = header.readUInt32BE(0);
  // Size 1 means that a 64-bit size follows the type; size 0 means that the box fills its parent.
  const payloadStart = start + (shortSize === 1 ? 16 : 8);
  const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize || parent.end - start;
  const end = start + size;
  if (end < payloadStart || end > parent.end)
    throw createUnsupportedError(`the box at byte ${start} has size ${size}`);
  return { type: header.toString('latin1', 4, 8), parentType: parent.type, start, payloadStart, end };
}

/** Lists the boxes depth first, descending into containers. */
async function listBoxes(file: FileHandle): Promise<Box[]> {
  const root = { end: (await file.stat()).size };
  const boxes: Box[] = [];
  const ancestors: Box[] = [];
  for (let position = 0; position < root.end;) {
    while (ancestors.at(-1)?.end === position) ancestors.pop();
    const box = await readBox(file, position, ancestors.at(-1) ?? root);
    if (boxes.push(box) > MAX_BOX_COUNT) throw createUnsupportedError(`it has over ${MAX_BOX_COUNT} boxes`);
    const isContainer = CONTAINER_TYPES.includes(box.type);
    if (isContainer) ancestors.push(box);
    position = isContainer ? box.payloadStart : box.end;
  }
  return boxes;
}

async function checkTracks(file: FileHandle, boxes: Box[]): Promise<void> {
  const trackTypes: string[] = [];
  for (const box of boxes.filter(({ type, parentType }) => type === 'hdlr' && parentType === 'mdia')) {
    trackTypes.push((await readBytes(file, box.payloadStart + 8, 4)).toString('latin1'));
  }
  if (!trackTypes.includes('vide')) throw createUnsupportedError('it has no video track');
  // A timed metadata track, such as a GPS log, is interleaved with the frames and cannot be blanked as a box.
  if (trackTypes.some((type) => type !== 'vide' && type !== 'soun')) {
    throw createUnsupportedError('it has a track that is neither video nor sound');
  }
}

/** Returns null for a fragmented file, whose header states no duration. */
async function readDurationS(file: FileHandle, movieHeader: Box): Promise<number | null> {
  const payload = await readBytes(file, movieHeader.payloadStart, 32);
  const isVersion1 = payload[0] === 1;
  const timescale = payload.readUInt32BE(isVersion1 ? 20 : 12);
  const duration = isVersion1 ? Number(payload.readBigInt64BE(24)) : payload.readInt32BE(16);
  return timescale > 0 && duration > 0 ? duration / timescale : null;
}

/** The box keeps its size, because sample tables hold absolute file offsets. */
async function blankBox(file: FileHandle, { start, payloadStart, end }: Box): Promise<void> {
  await file.write('free', start + 4, 'latin1');
  for (let position = payloadStart; position < end; position += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
  }
}

/** Checks the structure of a video file and erases its metadata in place, without re-encoding it. */
export async function stripVideoMetadata(
  filePath: string,
): Promise<{ mimeType: string; durationS: number | null }> {
  const file = await open(filePath, 'r+');
  try {
    const fileHeader = (await readBytes(file, 4, 8)).toString('latin1');
    if (!fileHeader.startsWith('ftyp')) throw createUnsupportedError('it does not start with an ftyp box');

    const boxes = await listBoxes(file);
    const movieHeader = boxes.find(({ type }) => type === 'mvhd');
    if (!movieHeader || !boxes.some(({ type }) => type === 'mdat'))
      throw createUnsupportedError('it is incomplete');
    await checkTracks(file, boxes);

    for (const box of boxes.filter(({ type }) => METADATA_TYPES.includes(type))) await blankBox(file, box);
    return {
      mimeType: fileHeader === 'ftypqt  ' ? 'video/quicktime' : 'video/mp4',
      durationS: await readDurationS(file, movieHeader),
    };
  } finally {
    await file.close();
  }
}
