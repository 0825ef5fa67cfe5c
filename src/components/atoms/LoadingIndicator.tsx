import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '@theme/useTheme';

/** A spinner outside any control, with its own accessibility label. */
export function LoadingIndicator() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
    />
  );
}
