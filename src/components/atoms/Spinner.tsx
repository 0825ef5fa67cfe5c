import {ActivityIndicator} from 'react-native';

import type {ColorName} from '@theme/colors';
import {useTheme} from '@theme/useTheme';

/** A decorative spinner. The control that contains it sets `aria-busy`. */
export function Spinner({color = 'primary'}: {color?: ColorName}) {
  const {colors} = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
