import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { MAX_IMAGE_SIZE_BYTES } from '../../src/services/decodeImage.ts';
import { createUser, type TestUser } from '../support/accountBuilders.ts';
import { createModel } from '../support/builders.ts';
import { createRotatedJpegWithGps, SVG_IMAGE } from '../support/imageFixtures.ts';
import { createMediaFields, createProject, uploadMedia } from '../support/projectBuilders.ts';
import { countStoredFiles } from '../support/storedFiles.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';
import { createVideo, VIDEO_FRAMES, VIDEO_LOCATION } from '../support/videoFixtures.ts';

const server = useTestServer();
let owner: TestUser;
let project: Awaited<ReturnType<typeof createProject>>;

beforeEach(async () => {
  owner = await createUser(server);
  project = await createProject(server, owner, (await createModel(server)).id, { thumbnailId: randomUUID() });
});

const uploadFile = (overrides = {}, content?: Buffer) =>
  uploadMedia(server, owner, createMediaFields(project.id, overrides), content);
const downloadFile = (url) => server.api.get(url).set(owner.headers).responseType('blob');

async function runDelayedJobs() {
  await sql`update pgboss.job set start_after = now() - interval '1 second'`.execute(server.database);
  await runQueuedJobs(server);
}

describe('photos', () => {
  test('a rotated JPEG with GPS tags is stored upright and without metadata', async () => {
    const source = await createRotatedJpegWithGps();
    expect((await sharp(source).metadata()).exif).toBeDefined();

    const { body: media } = await uploadFile({}, source);

    const { width, height, exif, orientation } = await sharp(
      (await downloadFile(media.url).expect(200)).body,
    ).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 80 });
  });

  test.each([
    ['SVG', SVG_IMAGE],
    ['HTML', Buffer.from('<script>alert(1)</script>')],
    ['a video', createVideo()],
    ['an empty file', Buffer.alloc(0)],
  ])('%s named .jpg is refused', async (_name, content) => {
    expect(await uploadFile({}, content)).toMatchObject({ status: 422, body: { code: 'unsupportedImage' } });
    expect(await countStoredFiles(server)).toBe(0);
  });

  test('a photo over the size limit is refused', async () => {
    expect(await uploadFile({}, Buffer.alloc(MAX_IMAGE_SIZE_BYTES + 1))).toMatchObject({
      status: 413,
      body: { code: 'fileTooLarge' },
    });
  });

  test('a request without a file is refused', async () => {
    await server.api
      .post('/api/v1/media')
      .set(owner.headers)
      .field(createMediaFields(project.id))
      .expect(422);
  });
});

describe('videos', () => {
  test('lose their location, and keep their frames at the same offset', async () => {
    const source = createVideo();

    const { body: media } = await uploadFile({ type: 'video' }, source);

    const { body: stored } = await downloadFile(media.url).expect('Content-Type', 'video/mp4');
    expect(stored.includes(VIDEO_LOCATION)).toBe(false);
    expect(stored.indexOf(VIDEO_FRAMES)).toBe(source.indexOf(VIDEO_FRAMES));
  });

  test('take type and duration from their content', async () => {
    const { body } = await uploadFile(
      { type: 'video', durationS: '3' },
      createVideo({ brand: 'qt  ', durationS: 12 }),
    );

    expect(body).toMatchObject({ mimeType: 'video/quicktime', durationS: 12 });
  });

  test.each([
    ['too long', createVideo({ durationS: 90 }), 'videoTooLong'],
    ['truncated', createVideo().subarray(0, -3), 'unsupportedVideo'],
    ['sound only', createVideo({ trackTypes: ['soun'] }), 'unsupportedVideo'],
    ['carrying a metadata track', createVideo({ trackTypes: ['vide', 'meta'] }), 'unsupportedVideo'],
    ['text', Buffer.from('not a video'), 'unsupportedVideo'],
  ])('are refused when %s', async (_name, content, code) => {
    expect(await uploadFile({ type: 'video' }, content)).toMatchObject({ status: 422, body: { code } });
  });

  test('are served by range', async () => {
    const source = createVideo();
    const { body: media } = await uploadFile({ type: 'video' }, source);

    const response = await downloadFile(media.url).set('Range', `bytes=-${VIDEO_FRAMES.length}`).expect(206);

    expect(response.body.toString()).toBe(VIDEO_FRAMES);
    expect(response.get('Content-Range')).toBe(
      `bytes ${source.indexOf(VIDEO_FRAMES)}-${source.length - 1}/${source.length}`,
    );
    await downloadFile(media.url).set('Range', `bytes=${source.length}-`).expect(416);
  });
});

describe('storage', () => {
  test('concurrent repeats of an upload leave one row and one file', async () => {
    const id = randomUUID();

    const responses = await Promise.all([uploadFile({ id }), uploadFile({ id })]);
    await runDelayedJobs();

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await countStoredFiles(server)).toBe(1);
    await downloadFile(responses[0].body.url).expect(200);
  });

  test('a deleted photo loses its file and cannot be uploaded again', async () => {
    const { body: media } = await uploadFile();

    await server.api.delete(`/api/v1/media/${media.id}`).set(owner.headers).expect(204);
    await runQueuedJobs(server);

    expect(await countStoredFiles(server)).toBe(0);
    expect((await uploadFile({ id: media.id })).status).toBe(410);
  });

  test('a replaced thumbnail is deleted and cannot be uploaded again', async () => {
    const thumbnail = { type: 'thumbnail', id: project.body.thumbnailId };
    expect((await uploadFile(thumbnail)).status).toBe(201);

    const body = { ...project.body, baseRevision: 1, thumbnailId: randomUUID() };
    await server.api.put(`/api/v1/projects/${project.id}`).set(owner.headers).send(body).expect(200);
    await runQueuedJobs(server);

    expect(await countStoredFiles(server)).toBe(0);
    expect((await uploadFile(thumbnail)).status).toBe(410);
  });

  test('a file that is stored after its project was deleted is cleaned up', async () => {
    const { put } = server.objectStore;
    vi.spyOn(server.objectStore, 'put').mockImplementation(async (key, content) => {
      await server.api.delete(`/api/v1/projects/${project.id}`).set(owner.headers);
      await runQueuedJobs(server);
      await put(key, content);
    });

    expect((await uploadFile()).status).toBe(410);
    await runDelayedJobs();

    expect(await countStoredFiles(server)).toBe(0);
  });

  test('an upload past the quota is refused', async () => {
    for (let index = 0; index < 3; index++) await uploadFile();
    await server.database.updateTable('media').set({ sizeBytes: 2_000_000_000 }).execute();

    expect(await uploadFile()).toMatchObject({ status: 422, body: { code: 'mediaQuotaExceeded' } });
  });
});
