import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDiskStore } from '../../src/storage/diskStore.ts';
import type { ObjectStore } from '../../src/storage/objectStore.ts';

let directory: string;
let store: ObjectStore;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sunplot-store-'));
  store = createDiskStore(directory);
});

afterEach(() => rm(directory, { recursive: true }));

test('returns a stored stream, whole or by range', async () => {
  await store.put('a/file', Readable.from(['0123', '4567']));

  expect(await store.getSizeBytes('a/file')).toBe(8);
  expect(await text(await store.get('a/file'))).toBe('01234567');
  expect(await text(await store.get('a/file', { start: 2, end: 4 }))).toBe('234');
});

test('leaves nothing behind when the source fails midway', async () => {
  async function* failMidway() {
    yield 'start';
    throw new Error('source failed');
  }

  await expect(store.put('file', Readable.from(failMidway()))).rejects.toThrow('source failed');

  expect(await readdir(directory)).toEqual([]);
});

test('deletes a directory but not a sibling that shares its prefix', async () => {
  await store.put('a/file', Buffer.from('1'));
  await store.put('ab/file', Buffer.from('1'));

  await store.deleteDirectory('a');

  expect([await store.getSizeBytes('a/file'), await store.getSizeBytes('ab/file')]).toEqual([null, 1]);
});

test.each(['../outside', ''])('refuses the key "%s"', async (key) => {
  await expect(store.getSizeBytes(key)).rejects.toThrow('key must be a path inside the store');
});
