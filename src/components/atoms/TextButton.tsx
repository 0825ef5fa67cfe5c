import {StyleSheet} from 'react-native';

import type {ColorName} from '@theme/colors';
import {sizes} from '@theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({
  label,
  icon,
  color = 'primary',
  onPress,
}: TextButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
