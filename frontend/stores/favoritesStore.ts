import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ModelSummary } from '../types/catalog';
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

export function removeFavorite(modelId: string): void {
  useFavoritesStore.setState(({ models }) => ({ models: models.filter(({ id }) => id !== modelId) }));
}

export function addFavorite(model: ModelSummary): void {
  useFavoritesStore.setState(({ models }) => ({
    models: [toModelSummary(model), ...models.filter(({ id }) => id !== model.id)],
  }));
}
