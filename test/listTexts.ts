import {screen} from '@testing-library/react-native';

/** Returns the texts on screen that match `pattern`, in render order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map(text => text.props.children);
}
