import {StyleSheet, View} from 'react-native';

import {getCategoryIconName, Icon} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Touchable} from '@components/atoms/Touchable';
import type {ResolvedRow} from '@domain/screenshot/review/resolveRow';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

interface RowIconButtonProps extends Pick<ResolvedRow, 'icon' | 'status'> {
  label: string;
  onPress: () => void;
}

export function RowIconButton({
  label,
  icon,
  status,
  onPress,
}: RowIconButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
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
}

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
