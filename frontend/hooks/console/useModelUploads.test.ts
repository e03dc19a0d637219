import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createMemoryFiles } from '../../testing/createMemoryFiles';
import { createProviders } from '../../testing/renderWithProviders';
import type { EditorModel } from '../../types/console';
import { useModelUploads } from './useModelUploads';

const model = { id: 'model-1', images: [] as EditorModel['images'] } as EditorModel;

test('an upload of two images does not resend the edits from before it started', async () => {
  const files = createMemoryFiles();
  jest.mocked(files.upload).mockResolvedValue({ status: 200, body: JSON.stringify(model) });
  const pickers = { pickImages: async () => ['file:///a.jpg', 'file:///b.jpg'], pickDocument: jest.fn() };
  const saveSpecs = jest.fn().mockResolvedValue(undefined);
  const { result } = renderHook(() => useModelUploads(model, saveSpecs), {
    wrapper: createProviders({ files, pickers }),
  });

  act(() => result.current.images.start());
  await waitFor(() => expect(files.upload).toHaveBeenCalledTimes(2), { timeout: 20_000 });

  expect(saveSpecs).toHaveBeenCalledTimes(1);
});
