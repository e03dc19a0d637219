import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from './useBackButton';

const addListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  addListener.mockClear();
});

function renderWithChangedCallback(onBack: () => void) {
  renderHook((callback: () => void) => useBackButton(true, callback), { initialProps: jest.fn() }).rerender(
    onBack,
  );
}

test('a new callback does not subscribe again, which would change the order of the listeners', () => {
  renderWithChangedCallback(jest.fn());

  expect(addListener).toHaveBeenCalledTimes(1);
});

test('the back button calls the latest callback', () => {
  const onBack = jest.fn();
  renderWithChangedCallback(onBack);

  addListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onBack).toHaveBeenCalledTimes(1);
});
