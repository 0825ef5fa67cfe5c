import type {Ref} from 'react';
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  View,
} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {FieldError} from './FieldError';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'error' | 'label' | 'ref'
> {
  label: string;
  errorMessage?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({label, errorMessage, ...props}: TextFieldProps) {
  const {colors, isDark} = useTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={errorMessage !== undefined}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={{backgroundColor: colors.surface}}
        {...props}
      />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: radii.control},
  error: {paddingHorizontal: 16, paddingTop: 4},
});
