import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Shrinks the view to 300 points while a 50-point input at `inputY` has the focus. Returns the `scrollTo` mock. */
function openKeyboard(inputY: number) {
  const input = {
    measureLayout: (_content: unknown, respond: (...box: number[]) => void) => respond(0, inputY, 200, 50),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  render(<FormScrollView>{null}</FormScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo;
}

test('scrolls to an input that the keyboard covers', () => {
  expect(openKeyboard(500)).toHaveBeenCalledWith({ y: 290 });
});

test('does not scroll while the input is visible', () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});
