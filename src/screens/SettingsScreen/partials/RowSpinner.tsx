import {ActivityIndicator} from 'react-native';

import {useTheme} from '@theme/useTheme';

/** Replaces the chevron of a row, which reports the state through `aria-busy`. */
export function RowSpinner() {
  const {colors} = useTheme();
  return <ActivityIndicator aria-hidden color={colors.primary} />;
}
