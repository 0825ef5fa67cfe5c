import {StyleSheet} from 'react-native';

import {sizes} from '@theme/metrics';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  /** Shows a spinner. */
  isBusy?: boolean;
  onPress: () => void;
}

export function TextButton({label, icon, isBusy, onPress}: TextButtonProps) {
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.button}>
      {isBusy && <Spinner />}
      {icon && <Icon name={icon} size={18} />}
      <Text variant="label" color="primary">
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
