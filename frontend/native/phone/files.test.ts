import { File } from 'expo-file-system';
import { phoneFiles } from './files';

test('an upload names its multipart part `file`, which is the only name that the server accepts', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await phoneFiles.upload('file:///mock/cache/photo.jpg', 'https://api.sunplot.example/media', {
    method: 'POST',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  expect(upload.mock.lastCall![1]).toMatchObject({ fieldName: 'file' });
});

test('writing a file creates its directories', async () => {
  await phoneFiles.writeText('document/models/version-1/model.glb', 'glb');

  expect(await phoneFiles.listDirectory('document/models/version-1')).toEqual(['model.glb']);
  expect(await phoneFiles.getSizeBytes('document/models/version-1/model.glb')).toBe(3);
});
