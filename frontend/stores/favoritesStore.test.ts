import AsyncStorage from '@react-native-async-storage/async-storage';
import { createModelSummary } from '../testing/catalogBuilders';
import { addFavorite, useFavoritesStore } from './favoritesStore';
import { useToastStore } from './toastStore';

test('adding a favorite after a failed read keeps the stored ones', async () => {
  const state = { models: [createModelSummary({ id: 'stored' })] };
  await AsyncStorage.setItem('sunplot.favorites', JSON.stringify({ state, version: 1 }));
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await useFavoritesStore.persist.rehydrate();

  await addFavorite(createModelSummary({ id: 'added' }));

  expect(useFavoritesStore.getState().models.map(({ id }) => id)).toEqual(['added', 'stored']);
});

test('a failed write is shown', async () => {
  await useFavoritesStore.persist.rehydrate();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await addFavorite(createModelSummary());

  expect(useToastStore.getState().toast?.kind).toBe('error');
});
