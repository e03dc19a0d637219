import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { spacing } from './theme';

/** Keeps the error or hint below the input visible too. */
const INPUT_MARGIN = spacing.xxxl;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'refreshControl'> {
  children: ReactNode;
}

/** A `KeyboardAvoidingView` only shrinks its content. This view also scrolls the focused input into the rest. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    // The callback does not run for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffsetY = Math.min(y, y + height + INPUT_MARGIN - viewportRef.current.height);
      if (minOffsetY > viewportRef.current.offsetY) scrollViewRef.current?.scrollTo({ y: minOffsetY });
    });
  }, []);

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      // A hardware keyboard can then scroll content that has no controls.
      tabIndex={0}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    />
  );
}
