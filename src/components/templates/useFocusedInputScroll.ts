import {useCallback, useEffect, useRef} from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
} from 'react-native';

/** Leaves room for the error message below a field. */
const INPUT_BOTTOM_MARGIN = 32;

/** Returns ScrollView props that reveal the focused input when the keyboard shrinks the view. */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealFocusedInput = useCallback(() => {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) {
      return;
    }
    const hiddenHeight =
      input.getBoundingClientRect().bottom +
      INPUT_BOTTOM_MARGIN -
      viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
      ref.current?.scrollTo({y: scrollOffset.current + hiddenHeight});
    }
  }, []);

  // iOS shrinks the view before this event. Android does so after it, hence `onLayout`.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function recordScrollOffset(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  return {
    ref,
    onLayout: revealFocusedInput,
    onScroll: recordScrollOffset,
    scrollEventThrottle: 16,
  };
}
