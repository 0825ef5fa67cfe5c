import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '@theme/colors';
import {sizes} from '@theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  color = 'text',
  size = 24,
  isDisabled,
  style,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
