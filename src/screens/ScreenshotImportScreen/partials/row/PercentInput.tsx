import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {InlineInput} from '@components/atoms/InlineInput';
import {Text} from '@components/atoms/Text';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {RowInputProps} from './rowInputProps';
import {useRequestedFocus} from './useRequestedFocus';
import {useRowMetrics} from './useRowMetrics';

/** Widths at the default text size: the number fits "88.8". */
const NUMBER_WIDTH = 40;
const SIGN_WIDTH = 24;

export const PercentInput = memo(function PercentInput({
  name,
  value,
  hasError,
  isFocusRequested,
  onEdit,
}: RowInputProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {textScale} = useRowMetrics();
  const {isFocused, focusProps} = useRequestedFocus(isFocusRequested);
  const signWidth = SIGN_WIDTH * textScale;
  const colorStyle = hasError
    ? {backgroundColor: colors.errorContainer, borderColor: colors.error}
    : {
        backgroundColor: colors.background,
        borderColor: isFocused ? colors.primary : colors.background,
      };
  return (
    <View style={[styles.box, colorStyle]}>
      <Text
        aria-hidden
        variant="label"
        color="textSecondary"
        style={[styles.sign, {width: signWidth}]}>
        %
      </Text>
      <InlineInput
        {...focusProps}
        label={t('screenshot.row.percent', {name})}
        value={value}
        variant="rowTitle"
        placeholder="–"
        inputMode="decimal"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        selectTextOnFocus
        onChangeText={text =>
          onEdit({percentText: text.trim().replace(/%$/, '')})
        }
        style={[
          styles.input,
          {
            width: NUMBER_WIDTH * textScale + signWidth,
            paddingRight: signWidth,
          },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {justifyContent: 'center', borderWidth: 1, borderRadius: radii.badge},
  sign: {position: 'absolute', right: 0, paddingLeft: 1, pointerEvents: 'none'},
  input: {textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums']},
});
