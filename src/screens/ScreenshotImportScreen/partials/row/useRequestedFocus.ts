import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';

/** Focuses an input whenever `isFocusRequested` turns true, and tracks its focus. */
export function useRequestedFocus(isFocusRequested: boolean) {
  const ref = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (isFocusRequested) {
      // Only a change of focus scrolls an input into view.
      ref.current?.blur();
      ref.current?.focus();
    }
  }, [isFocusRequested]);

  return {
    isFocused,
    focusProps: {
      ref,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
