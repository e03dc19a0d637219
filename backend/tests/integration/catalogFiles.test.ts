import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_THUMBNAIL_SIZE_BYTES, storeImage } from '../../src/services/storeImage.ts';
import { storeModelVersion } from '../../src/services/storeModelVersion.ts';
import { createMember } from '../support/accountBuilders.ts';
import { createManifest, createModel } from '../support/builders.ts';
import { createRotatedJpegWithGps, SVG_IMAGE } from '../support/imageFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const GLB_CONTENT = Buffer.from('glTF'.repeat(1000));
const SHADE_CONTENT = '{"terraceSky":null}';

async function createModelWithFiles(overrides = {}, imageSource?: Buffer) {
  const model = await createModel(server, overrides);
  const outputDirectory = path.join(server.config.STORAGE_DIRECTORY, 'import-output');
  await mkdir(outputDirectory);
  const contentByFileName = {
    'manifest.json': JSON.stringify(createManifest()),
    'model.glb': GLB_CONTENT,
    'model.glb.gz': gzipSync(GLB_CONTENT),
    'shade.json': SHADE_CONTENT,
    'shade.json.gz': gzipSync(SHADE_CONTENT),
    'plan-0.png': 'plan',
  };
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }

  const version = await storeModelVersion(server, { outputDirectory, modelId: model.id });
  const source = imageSource ?? (await createRotatedJpegWithGps());
  const image = await storeImage(server, { source, companyId: model.companyId });
  await server.database.updateTable('houseModels').set({ versionId: version.id }).execute();
  await server.database.updateTable('houseModelImages').set({ imageId: image.id }).execute();
  return { model, version, image };
}

function downloadFile(url: string) {
  return server.api.get(url).responseType('blob');
}

describe('model files', () => {
  test('are served gzipped and immutable', async () => {
    const { version } = await createModelWithFiles();

    const response = await downloadFile(version.modelFileUrl).expect(200);

    expect(response.headers).toMatchObject({
      'content-type': 'model/gltf-binary',
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect(response.body).toEqual(GLB_CONTENT);
    expect(version.fileSizeBytes).toBe(GLB_CONTENT.length + SHADE_CONTENT.length);
  });

  test('include the shade description, gzipped', async () => {
    const { version } = await createModelWithFiles();

    await server.api.get(version.shadeFileUrl).expect('Content-Encoding', 'gzip').expect(200, SHADE_CONTENT);
  });

  test('are decompressed for a client that does not accept gzip', async () => {
    const { version } = await createModelWithFiles();

    const response = await downloadFile(version.modelFileUrl).set('Accept-Encoding', 'identity').expect(200);

    expect(response.get('Content-Encoding')).toBeUndefined();
    expect(response.body).toEqual(GLB_CONTENT);
  });

  test('revalidate with 304', async () => {
    const { version } = await createModelWithFiles();
    const { headers } = await downloadFile(version.modelFileUrl);

    await downloadFile(version.modelFileUrl).set('If-None-Match', headers.etag).expect(304);
  });

  test('stay public after the model is archived and its company suspended', async () => {
    const { version } = await createModelWithFiles();
    await server.database.updateTable('houseModels').set({ status: 'archived' }).execute();
    await server.database.updateTable('companies').set({ publishStatus: 'suspended' }).execute();

    await downloadFile(version.modelFileUrl).expect(200);
  });

  test.each(['glass.glb', 'model.glb.gz', '..%2Fimages'])('answer 404 for the name %s', async (fileName) => {
    const { version } = await createModelWithFiles();

    await downloadFile(`/files/versions/${version.id}/${fileName}`).expect(404);
  });
});

test("a draft's files are served only to its company", async () => {
  const { model, version, image } = await createModelWithFiles({ status: 'draft' });
  const member = await createMember(server, { companyId: model.companyId });
  const otherMember = await createMember(server);

  for (const url of [version.modelFileUrl, version.shadeFileUrl, version.planImageUrls[0], image.url]) {
    await downloadFile(url).expect(404);
    await downloadFile(url).set(otherMember.headers).expect(404);
    await downloadFile(url).set(member.headers).expect(200).expect('Cache-Control', 'private, no-cache');
  }
});

describe('images', () => {
  test('are stored upright and without metadata', async () => {
    const { image } = await createModelWithFiles();

    const metadata = await sharp((await downloadFile(image.url).expect(200)).body).metadata();

    expect([metadata.width, metadata.height, metadata.exif]).toEqual([40, 80, undefined]);
    expect(isBlurhashValid(image.blurhash).result).toBe(true);
  });

  test('have a thumbnail within the size budget even when they compress badly', async () => {
    const raw = { width: 800, height: 600, channels: 3 } as const;
    const noise = await sharp(randomBytes(800 * 600 * 3), { raw })
      .png()
      .toBuffer();
    const { image } = await createModelWithFiles({}, noise);

    const { body } = await downloadFile(image.thumbnailUrl).expect(200);

    expect(body.length).toBeLessThanOrEqual(MAX_THUMBNAIL_SIZE_BYTES);
  });

  test.each([
    ['SVG', SVG_IMAGE],
    ['text', Buffer.from('not an image')],
  ])('refuse %s', async (_name, source) => {
    await expect(createModelWithFiles({}, source)).rejects.toMatchObject({
      status: 422,
      code: 'unsupportedImage',
    });
  });
});
