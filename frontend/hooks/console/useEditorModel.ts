import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import type { EditorModel } from '../../types/console';
import { isImportRunning } from '../../utils/editorSteps';
import { showErrorToast } from '../../utils/showErrorToast';
import { useConsoleQuery, useConsoleQueryKey } from './useConsoleQuery';

const POLLING_INTERVAL_MS = 1500;

/** Polls during an import, and while `isAwaitingUpload`, when a file can arrive from a computer. */
export function useEditorModel(id: string, { isAwaitingUpload = false } = {}): UseQueryResult<EditorModel> {
  return useConsoleQuery(
    ['model', id],
    (signal) => requestApi('get', '/company/models/{id}', { path: { id }, signal }),
    {
      refetchInterval: ({ state }) =>
        isAwaitingUpload || (state.data && isImportRunning(state.data)) ? POLLING_INTERVAL_MS : false,
    },
  );
}

/** Returns a function that shows a model as an operation returned it. */
export function useStoreEditorModel(): (model: EditorModel) => Promise<void> {
  const queryClient = useQueryClient();
  const keyPrefix = useConsoleQueryKey('model');
  return async (model) => {
    const queryKey = [...keyPrefix, model.id];
    // A poll that started earlier would bring the previous state back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, model);
  };
}

export function useEditorMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<EditorModel>,
): UseMutationResult<EditorModel, Error, Variables> {
  return useMutation({ mutationFn, onSuccess: useStoreEditorModel(), onError: showErrorToast });
}
