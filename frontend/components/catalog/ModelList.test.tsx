import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { installFakeApi } from '../../dev/fakeApi';
import { CatalogScreen } from '../../screens/CatalogScreen';
import { queryClient } from '../../services/queryClient';
import { createModelPage, createModelSummary } from '../../testing/catalogBuilders';
import { renderAsScreen } from '../../testing/renderAsScreen';
import type { ModelSummary } from '../../types/catalog';

const MODEL_COUNT = 1000;
const PAGE_SIZE = 20;
// The sizes that testing/setup.ts reports.
const CARD_HEIGHT = 430;
const VIEWPORT = { width: 390, height: 844 };

// Every render of a card renders its FavoriteButton. The card's other content is left out to keep the test quick.
const mockRenderedIds = new Set<string>();
const mockRerenderedIds: string[] = [];
jest.mock('./FavoriteButton', () => ({
  FavoriteButton: function FavoriteButton({ model }: { model: ModelSummary }) {
    // The list recycles a card for another model; rendering the same model twice in a row is the waste.
    const previousId = require('react').useRef(null);
    if (previousId.current === model.id) mockRerenderedIds.push(model.id);
    previousId.current = model.id;
    mockRenderedIds.add(model.id);
    return null;
  },
}));
jest.mock('./CompareCheckbox', () => ({ CompareCheckbox: () => null }));
jest.mock('../interactive/PressableScale', () => ({ PressableScale: () => null }));

const waitForCard = (index: number) =>
  waitFor(() => expect(mockRenderedIds.has(String(index))).toBe(true), { interval: 1, timeout: 20_000 });

async function renderCatalog() {
  mockRenderedIds.clear();
  mockRerenderedIds.length = 0;
  installFakeApi().addRoute('get', '/models', ({ query }) => {
    const offset = Number(query.cursor ?? 0);
    const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
      createModelSummary({ id: String(offset + index) }),
    );
    const nextCursor = offset + PAGE_SIZE < MODEL_COUNT ? String(offset + PAGE_SIZE) : null;
    return { ...createModelPage(items), nextCursor, resultCount: MODEL_COUNT };
  });
  renderAsScreen(CatalogScreen);
  await waitForCard(0);
}

async function scrollToCard(list: typeof screen.root, index: number) {
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * CARD_HEIGHT },
      contentSize: { width: VIEWPORT.width, height: MODEL_COUNT * CARD_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
  // At high speed the list renders ahead of the offset, and returns to a skipped card only once scrolling rests.
  await waitForCard(index);
  await waitForCard(index + 1);
}

test('scrolling through 1,000 cards renders no unchanged card again', async () => {
  await renderCatalog();
  const [list] = screen.UNSAFE_getAllByType(ScrollView);

  for (let index = 2; index < MODEL_COUNT; index += 2) await scrollToCard(list, index);

  expect(mockRenderedIds.size).toBe(MODEL_COUNT);
  expect(mockRerenderedIds).toEqual([]);
}, 300_000);

test('a refetch that changes no model renders no card again', async () => {
  await renderCatalog();

  await act(() => queryClient.refetchQueries());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(mockRerenderedIds).toEqual([]);
});
