import { createMemoryFiles } from '../testing/createMemoryFiles';
import { downloadFile, uploadFile } from './fileTransfer';

const FILE_BYTES = 5_000_000;
const BYTES_PER_SECOND = 125_000;

/** Transfers 5 MB at 1 Mbit/s, and makes no progress after `stallAfterBytes`. */
function createSlowFiles(stallAfterBytes = Infinity) {
  const files = createMemoryFiles();
  files.download = (_url, path, { signal, onProgress }) =>
    new Promise((resolve, reject) => {
      let receivedBytes = 0;
      files.contents.set(path, 'content');
      signal.addEventListener('abort', () => reject(new Error('aborted')));
      setInterval(() => {
        if (receivedBytes >= Math.min(stallAfterBytes, FILE_BYTES)) return;
        receivedBytes += BYTES_PER_SECOND;
        onProgress(receivedBytes, -1);
        if (receivedBytes === FILE_BYTES) resolve();
      }, 1000);
    });
  return files;
}

async function runDownload(files: ReturnType<typeof createSlowFiles>, onProgress = jest.fn()) {
  const outcome = Promise.allSettled([downloadFile(files, '/files/a.glb', 'cache/a.glb', { onProgress })]);
  await jest.advanceTimersByTimeAsync(60_000);
  return (await outcome)[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('downloadFile', () => {
  it('completes a transfer that takes 40 s', async () => {
    const files = createSlowFiles();
    await runDownload(files);
    expect([...files.contents.keys()]).toEqual(['cache/a.glb']);
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();
    await runDownload(createSlowFiles(), onProgress);
    expect(onProgress).toHaveBeenCalledWith(FILE_BYTES / 2, -1);
  });

  it('times out on a stall', async () => {
    expect(await runDownload(createSlowFiles(1_000_000))).toMatchObject({ reason: { code: 'timeout' } });
  });

  it('leaves no file after a stall', async () => {
    const files = createSlowFiles(1_000_000);
    await runDownload(files);
    expect(files.contents.size).toBe(0);
  });
});

describe('uploadFile', () => {
  it('sends nothing when its signal is already aborted', async () => {
    const files = createMemoryFiles();
    const controller = new AbortController();
    controller.abort();

    const upload = uploadFile(files, 'post', '/media', {
      sourceUri: 'file:///a.jpg',
      signal: controller.signal,
    });

    await expect(upload).rejects.toThrow('aborted');
    expect(files.upload).not.toHaveBeenCalled();
  });
});
