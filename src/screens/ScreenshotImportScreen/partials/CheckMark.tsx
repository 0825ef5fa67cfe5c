import {StyleSheet, View} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {useTheme} from '@theme/useTheme';

/** The box of a checkbox. The control that contains it carries the role and state. */
export function CheckMark({isChecked}: {isChecked: boolean}) {
  const {colors, isDark} = useTheme();
  const colorStyle = isChecked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.outline};
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && (
        <Icon
          name="check-bold"
          size={16}
          color={isDark ? 'onAccent' : 'accent'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
});
