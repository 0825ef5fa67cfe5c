import type {Rate} from './findRates';
import {isRecognizedName, NAME_SCORES, scoreName} from './scoreName';

/** A rate and the name that it applies to. */
export interface ParsedOffer {
  /** Empty when the line holds nothing but the rate. */
  name: string;
  rate: Rate;
  /** Their order in one phrase, or "separate" for two cells or lines. */
  format: 'nameFirst' | 'rateFirst' | 'separate';
  /** False for a discount, an interest rate and the like. */
  isCashback: boolean;
}

export interface ParsedLine {
  text: string;
  offers: ParsedOffer[];
}

export const TRUNCATION_MARK = '…';

/** A symbol inside a word shows that the word was misread. */
const GARBLED_WORD = /\p{L}[№$@#\\|{}[\]<>=_~^]+\p{L}/u;

/** Whether `offer` is a complete cashback row. */
export function isSelectable({name, rate, isCashback}: ParsedOffer): boolean {
  return (
    isCashback &&
    rate.percent !== null &&
    scoreName(name) > NAME_SCORES.none &&
    !GARBLED_WORD.test(name) &&
    (!name.includes(TRUNCATION_MARK) || isRecognizedName(name))
  );
}

/** Whether the `offers` of a line are one rate whose name is elsewhere. */
export function isBareRate(offers: readonly ParsedOffer[]): boolean {
  return offers.length === 1 && offers[0]?.name === '';
}
