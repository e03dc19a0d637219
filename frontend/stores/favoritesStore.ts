import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ModelSummary } from '../types/catalog';
import { showErrorToast } from '../utils/showErrorToast';
import { toModelSummary } from '../utils/toModelSummary';

interface Favorites {
  /** Newest first. Whole summaries are kept so that the list opens offline. */
  models: ModelSummary[];
}

export const useFavoritesStore = create<Favorites>()(
  persist((): Favorites => ({ models: [] }), {
    name: 'sunplot.favorites',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useIsFavorite(modelId: string): boolean {
  return useFavoritesStore(({ models }) => models.some(({ id }) => id === modelId));
}

/** Never rejects: a failed write shows as a toast. */
async function updateFavorites(change: (models: ModelSummary[]) => ModelSummary[]): Promise<void> {
  // After a failed read at start-up the list is empty, and writing it would erase the stored one.
  if (!useFavoritesStore.persist.hasHydrated()) await useFavoritesStore.persist.rehydrate();
  try {
    await useFavoritesStore.setState(({ models }) => ({ models: change(models) }));
  } catch (error) {
    showErrorToast(error as Error);
  }
}

export function removeFavorite(modelId: string): Promise<void> {
  return updateFavorites((models) => models.filter(({ id }) => id !== modelId));
}

export function addFavorite(model: ModelSummary): Promise<void> {
  return updateFavorites((models) => [toModelSummary(model), ...models.filter(({ id }) => id !== model.id)]);
}
