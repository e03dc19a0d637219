import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDiskStore } from '../../src/storage/diskStore.ts';
import type { ObjectStore } from '../../src/storage/objectStore.ts';
import { createS3Store } from '../../src/storage/s3Store.ts';
import { listKeys } from '../support/listKeys.ts';
import { createTemporaryBucket, hasS3Server } from '../support/s3Bucket.ts';

/** More than two parts of a multipart upload. */
const LARGE_SIZE_BYTES = 11 * 1024 * 1024;
/** More than one page of an S3 listing. */
const LARGE_OBJECT_COUNT = 1010;

async function openDiskStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sunplot-store-'));
  return { store: createDiskStore(directory), dispose: () => rm(directory, { recursive: true }) };
}

async function openS3Store() {
  const { config, deleteBucket } = await createTemporaryBucket();
  return { store: createS3Store(config), dispose: deleteBucket };
}

const drivers = [{ name: 'disk', openStore: openDiskStore }];
if (hasS3Server) drivers.push({ name: 's3', openStore: openS3Store });

describe.each(drivers)('the $name driver', ({ openStore }) => {
  let store: ObjectStore;
  let directoryKey: string;
  let key: string;

  beforeAll(async () => {
    const opened = await openStore();
    store = opened.store;
    return opened.dispose;
  });

  beforeEach(() => {
    directoryKey = randomUUID();
    key = `${directoryKey}/file`;
  });

  async function* failAfter(sizeBytes: number) {
    yield Buffer.alloc(sizeBytes);
    throw new Error('source failed');
  }

  test.each(['01234567', ''])('returns the content and size of the buffer "%s"', async (content) => {
    await store.put(key, Buffer.from(content));

    expect([await text(await store.get(key)), await store.getSizeBytes(key)]).toEqual([
      content,
      content.length,
    ]);
  });

  test('returns a range with both offsets included', async () => {
    await store.put(key, Buffer.from('01234567'));

    expect(await text(await store.get(key, { start: 2, end: 4 }))).toBe('234');
  });

  test('stores a large stream of unknown length', async () => {
    const content = randomBytes(LARGE_SIZE_BYTES);

    await store.put(key, Readable.from([content.subarray(0, 100), content.subarray(100)]));

    expect((await buffer(await store.get(key))).equals(content)).toBe(true);
  });

  test('replaces an object', async () => {
    await store.put(key, Buffer.from('first'));
    await store.put(key, Buffer.from('second'));

    expect(await text(await store.get(key))).toBe('second');
  });

  test('has no size for a missing object', async () => {
    expect(await store.getSizeBytes(key)).toBeNull();
  });

  test('rejects a read of a missing object', async () => {
    await expect(store.get(key)).rejects.toThrow();
  });

  test.each([5, LARGE_SIZE_BYTES])(
    'stores nothing when the source fails after %i bytes',
    async (sizeBytes) => {
      await expect(store.put(key, Readable.from(failAfter(sizeBytes)))).rejects.toThrow('source failed');

      expect(await listKeys(store, directoryKey)).toEqual([]);
    },
  );

  test('keeps the previous object when its replacement fails', async () => {
    await store.put(key, Buffer.from('first'));

    await expect(store.put(key, Readable.from(failAfter(5)))).rejects.toThrow('source failed');

    expect(await text(await store.get(key))).toBe('first');
  });

  test('lists a nested object with the time of its storing', async () => {
    await store.put(`${directoryKey}/a/b/file`, Buffer.from('1'));

    const [object] = await Readable.from(store.listObjects(directoryKey)).toArray();

    expect(object.key).toBe(`${directoryKey}/a/b/file`);
    expect(Math.abs(object.modifiedAt.getTime() - Date.now())).toBeLessThan(60_000);
  });

  test('deletes a directory of many objects', async () => {
    const keys = Array.from({ length: LARGE_OBJECT_COUNT }, (_item, index) => `${directoryKey}/${index}`);
    await Readable.from(keys).forEach((newKey) => store.put(newKey, Buffer.alloc(0)), { concurrency: 20 });

    await store.deleteDirectory(directoryKey);

    expect(await listKeys(store, directoryKey)).toEqual([]);
  });

  test('deletes a directory but not a sibling that shares its prefix', async () => {
    const siblingKey = `${directoryKey}-sibling/file`;
    await store.put(key, Buffer.from('1'));
    await store.put(siblingKey, Buffer.from('1'));

    await store.deleteDirectory(directoryKey);

    expect([await store.getSizeBytes(key), await store.getSizeBytes(siblingKey)]).toEqual([null, 1]);
  });

  test('accepts the deletion of a missing directory', async () => {
    await expect(store.deleteDirectory(directoryKey)).resolves.toBeUndefined();
  });

  test.each(['../outside', '/outside', 'a/..', ''])('refuses the key "%s"', async (invalidKey) => {
    await expect(store.getSizeBytes(invalidKey)).rejects.toThrow('key must be a path inside the store');
  });
});
