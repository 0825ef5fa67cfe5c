import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;
const VERY_NARROW_WIDTH = 300;

/** Classifies the window by how much text fits in a line, so large text narrows it too. */
export function useWindowClass() {
  const {width, fontScale} = useWindowDimensions();
  const textWidth = width / fontScale;
  return {
    isNarrow: textWidth < NARROW_WIDTH,
    isVeryNarrow: textWidth < VERY_NARROW_WIDTH,
  };
}
