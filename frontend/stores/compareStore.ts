import { create } from 'zustand';
import type { ModelSummary } from '../types/catalog';

export const MIN_COMPARED_MODELS = 2;
export const MAX_COMPARED_MODELS = 3;

export const useCompareStore = create<{ models: ModelSummary[] }>(() => ({ models: [] }));

export function useIsCompared(modelId: string): boolean {
  return useCompareStore(({ models }) => models.some(({ id }) => id === modelId));
}

/** Returns false, and changes nothing, when the selection is full. */
export function addComparedModel(model: ModelSummary): boolean {
  const { models } = useCompareStore.getState();
  if (models.length >= MAX_COMPARED_MODELS) return false;
  useCompareStore.setState({ models: [...models, model] });
  return true;
}

export function removeComparedModel(modelId: string): void {
  useCompareStore.setState(({ models }) => ({ models: models.filter(({ id }) => id !== modelId) }));
}

export function clearComparedModels(): void {
  useCompareStore.setState({ models: [] });
}
