import type {TFunction} from 'i18next';

import {countMccChips, type MccList, mergeMccLists} from '@domain/mcc/mccList';
import {parseMccCodes} from '@domain/mcc/parseMccCodes';
import {MAX_MCC_CHIP_COUNT} from '@domain/userData/limits';

const MAX_QUOTED_LENGTH = 80;

interface MccTextResult {
  mccList: MccList;
  /** The part of the text that did not become chips. */
  remainingText: string;
  errorMessage?: string;
}

/** Adds the valid codes of `text` to `mccList`, unless that exceeds the chip limit. */
export function addMccText(
  mccList: MccList,
  text: string,
  t: TFunction,
): MccTextResult {
  const {codes, ranges, invalidTokens} = parseMccCodes(text);
  const mergedList = mergeMccLists(mccList, {
    mccCodes: codes,
    mccRanges: ranges,
  });
  if (countMccChips(mergedList) > MAX_MCC_CHIP_COUNT) {
    return {
      mccList,
      remainingText: text,
      errorMessage: t('categoryEdit.mcc.tooMany', {limit: MAX_MCC_CHIP_COUNT}),
    };
  }

  const remainingText = invalidTokens.join(', ');
  const tokens =
    remainingText.length > MAX_QUOTED_LENGTH
      ? `${remainingText.slice(0, MAX_QUOTED_LENGTH)}…`
      : remainingText;
  return {
    mccList: mergedList,
    remainingText,
    errorMessage: tokens ? t('categoryEdit.mcc.invalid', {tokens}) : undefined,
  };
}
