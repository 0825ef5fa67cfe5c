import {useWindowDimensions} from 'react-native';

import {getMaxFontScale, typography} from '@theme/typography';

/** Below this width, at the default text size, a long word no longer fits between the controls. */
const MIN_SINGLE_LINE_WIDTH = 360;

export function useRowMetrics() {
  const {width, fontScale} = useWindowDimensions();
  const textScale = Math.min(
    fontScale,
    getMaxFontScale(typography.rowTitle.fontSize),
  );
  return {textScale, isStacked: width / textScale < MIN_SINGLE_LINE_WIDTH};
}
