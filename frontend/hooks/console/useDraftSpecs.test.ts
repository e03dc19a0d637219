import { act, renderHook, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '../../dev/fakeApi';
import { createProviders } from '../../testing/renderWithProviders';
import type { EditorModel } from '../../types/console';
import { useDraftSpecs } from './useDraftSpecs';

const model = { id: 'model-1', specs: { name: '', areaM2: 96, bedrooms: null } } as EditorModel;
const WAIT_OPTIONS = { timeout: 20_000 };

function renderDraft() {
  const api = installFakeApi();
  const savedBodies: unknown[] = [];
  const { result } = renderHook(() => useDraftSpecs(model), { wrapper: createProviders() });
  const startServer = () =>
    api.addRoute('patch', '/company/models/{id}', ({ body }) => {
      savedBodies.push(body);
      return model;
    });
  return { result, savedBodies, startServer };
}

test('saves only the edited fields, in one call', async () => {
  const { result, savedBodies, startServer } = renderDraft();
  startServer();

  act(() => result.current.editSpecs({ name: 'Raulí' }));
  act(() => result.current.editSpecs({ bedrooms: 3 }));

  await waitFor(() => expect(result.current.status).toBe('saved'), WAIT_OPTIONS);
  expect(savedBodies).toEqual([{ name: 'Raulí', bedrooms: 3 }]);
});

test('keeps a trailing space that the server trims', async () => {
  const { result, startServer } = renderDraft();
  startServer();

  act(() => result.current.editSpecs({ name: 'Casa ' }));

  await waitFor(() => expect(result.current.status).toBe('saved'), WAIT_OPTIONS);
  expect(result.current.specs.name).toBe('Casa ');
});

test('never sends an invalid number', async () => {
  const { result, savedBodies, startServer } = renderDraft();
  startServer();
  act(() => result.current.editSpecs({ areaM2: NaN, bedrooms: 3 }));

  await act(() => result.current.saveSpecs());

  expect(savedBodies).toEqual([{ bedrooms: 3 }]);
  expect(result.current.status).toBe('invalid');
});

test('keeps an edit that failed to save, and sends it on retry', async () => {
  const { result, savedBodies, startServer } = renderDraft();
  act(() => result.current.editSpecs({ bedrooms: 3 }));
  await waitFor(() => expect(result.current.status).toBe('failed'), WAIT_OPTIONS);
  startServer();

  await act(() => result.current.saveSpecs());

  expect(savedBodies).toEqual([{ bedrooms: 3 }]);
});
