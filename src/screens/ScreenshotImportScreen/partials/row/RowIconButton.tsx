import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getCategoryIconName, Icon} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Touchable} from '@components/atoms/Touchable';
import type {ResolvedRow} from '@domain/screenshot/review/resolveRow';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

interface RowIconButtonProps extends Pick<ResolvedRow, 'icon' | 'status'> {
  name: string;
  onOpenSheet: (sheet: 'menu') => void;
}

export const RowIconButton = memo(function RowIconButton({
  name,
  icon,
  status,
  onOpenSheet,
}: RowIconButtonProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Touchable
      label={t('screenshot.row.menu', {name})}
      onPress={() => onOpenSheet('menu')}
      style={styles.button}>
      <IconBadge
        icon={getCategoryIconName(icon)}
        tone={status === 'active' ? 'neutral' : 'warning'}
      />
      <View
        style={[
          styles.indicator,
          {backgroundColor: colors.outline, borderColor: colors.surface},
        ]}>
        <Icon name="chevron-down" size={12} color="surface" />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {padding: 4},
  indicator: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
