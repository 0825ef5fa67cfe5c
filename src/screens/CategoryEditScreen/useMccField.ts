import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {resolveNarrowestKeys} from '@domain/category/resolveCategoryKeys';
import {getTypicalMccList} from '@domain/mcc/getTypicalMccList';
import {countMccChips, formatMccRange} from '@domain/mcc/mccList';
import {addMccText} from './addMccText';
import type {CategoryFields} from './categoryFields';

/** A change that adds a whole code at once is a paste, not a keystroke. */
const MIN_PASTED_LENGTH = 4;

export function useMccField() {
  const {t} = useTranslation();
  const {control, getValues, setValue, setError, clearErrors} =
    useFormContext<CategoryFields>();
  const listField = useController({control, name: 'mccList'}).field;
  const {field: textField, fieldState} = useController({
    control,
    name: 'mccText',
  });
  const hasTypicalCodes = useWatch({
    control,
    name: 'name',
    compute: name =>
      countMccChips(getTypicalMccList(resolveNarrowestKeys(name))) > 0,
  });

  function setText(text: string, errorMessage?: string) {
    setValue('mccText', text, {shouldDirty: true});
    if (errorMessage) {
      setError('mccText', {message: errorMessage});
    } else {
      clearErrors('mccText');
    }
  }

  function convertToChips(text: string) {
    if (text === '') {
      return;
    }
    const {mccList, remainingText, errorMessage} = addMccText(
      listField.value,
      text,
      t,
    );
    listField.onChange(mccList);
    setText(remainingText, errorMessage);
  }

  function changeText(text: string) {
    const isPasted = text.length - textField.value.length >= MIN_PASTED_LENGTH;
    // A space does not end a code, because a range may be typed as "3000 - 3299".
    if (isPasted || /[,;]$/.test(text)) {
      convertToChips(text);
    } else {
      setText(text);
    }
  }

  function addTypicalCodes() {
    const {mccCodes, mccRanges} = getTypicalMccList(
      resolveNarrowestKeys(getValues('name')),
    );
    convertToChips(
      [...mccCodes, ...mccRanges.map(formatMccRange), textField.value].join(
        ', ',
      ),
    );
  }

  return {
    listField,
    textField,
    errorMessage: fieldState.error?.message,
    hasTypicalCodes,
    changeText,
    submitText: () => convertToChips(getValues('mccText')),
    addTypicalCodes,
  };
}
