import type { UseMutationResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import type { EditorModel, ModelAdjustments } from '../../types/console';
import { useEditorMutation } from './useEditorModel';

/** Imports the stored file again, with the given adjustments added to the earlier ones. */
export function useReimport(
  model: EditorModel,
  saveSpecs?: () => Promise<void>,
): UseMutationResult<EditorModel, Error, ModelAdjustments> {
  return useEditorMutation(async (adjustments: ModelAdjustments) => {
    await saveSpecs?.();
    const body = { ...model.latestImport?.options, ...adjustments };
    return requestApi('post', '/company/models/{id}/import', { path: { id: model.id }, body });
  });
}
