import { act, renderHook } from '@testing-library/react-native';
import { useIncrementalMap } from './useIncrementalMap';

const ITEMS = [1, 2, 3];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMap() {
  return renderHook((mapItem: (item: number) => number) => useIncrementalMap(ITEMS, mapItem), {
    initialProps: (item) => item,
  });
}

it('publishes results while the function changes on every frame', () => {
  const { result, rerender } = renderMap();
  for (let frameIndex = 0; frameIndex <= ITEMS.length; frameIndex += 1) {
    rerender((item) => item);
    act(() => jest.advanceTimersToNextTimer());
  }
  expect(result.current).toEqual(ITEMS);
});

it('ends with the results of the latest function', () => {
  const { result, rerender } = renderMap();
  rerender((item) => item * 10);
  act(() => jest.runAllTimers());
  expect(result.current).toEqual([10, 20, 30]);
});
