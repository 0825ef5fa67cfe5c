import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {InlineInput} from '@components/atoms/InlineInput';
import {Text} from '@components/atoms/Text';
import {typography} from '@theme/typography';
import type {RowInputProps} from './rowInputProps';
import {useRequestedFocus} from './useRequestedFocus';

const PENCIL_SIZE = 14;
const PENCIL_GAP = 4;
/** Extends one line of text to a full touch target. */
const VERTICAL_PADDING = 12;

/** A name that wraps, so that all of it stays readable while it is edited. */
export const NameInput = memo(function NameInput({
  name,
  value,
  hasError,
  isFocusRequested,
  onEdit,
}: RowInputProps) {
  const {t} = useTranslation();
  const {isFocused, focusProps} = useRequestedFocus(isFocusRequested);
  const placeholder = t('common.name');
  return (
    <View style={styles.container}>
      {/* An invisible copy of the text sizes the input and positions the pencil. */}
      <Text
        aria-hidden
        variant="rowTitle"
        textBreakStrategy="simple"
        style={styles.invisible}>
        {value || placeholder}
      </Text>
      <Icon
        name={isFocused ? 'pencil' : 'pencil-outline'}
        size={PENCIL_SIZE}
        color={isFocused ? 'primary' : 'textSecondary'}
      />
      <InlineInput
        {...focusProps}
        multiline
        label={t('screenshot.row.name', {name})}
        variant="rowTitle"
        color={hasError ? 'error' : 'text'}
        value={value}
        placeholder={placeholder}
        autoCorrect={false}
        spellCheck={false}
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={text => onEdit({name: text.replaceAll('\n', ' ')})}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: PENCIL_GAP,
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
  },
  invisible: {opacity: 0},
  input: {
    paddingTop: VERTICAL_PADDING,
    paddingRight: PENCIL_SIZE + PENCIL_GAP,
    lineHeight: typography.rowTitle.lineHeight,
    verticalAlign: 'top',
  },
});
