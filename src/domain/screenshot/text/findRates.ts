import {parsePercent} from '../../category/parsePercent';

/** A percentage in a text. `start` and `end` include its "up to" and sign. */
export interface Rate {
  start: number;
  end: number;
  /** Null when the number cannot be a cashback percent. */
  percent: number | null;
  isUpperLimit: boolean;
  isRounded: boolean;
  /** Written with a minus sign, as discounts are. */
  isNegative: boolean;
}

/** Stands for a rate whose digits could not be read. */
export const UNREAD_RATE = '?%';

const UP_TO = /(?<!\p{L})(?:до|up ?to) ?/u;
/** The lower bound of a range, which makes its rate an upper limit: "1–", "от 1% до ". */
const RANGE_START =
  /(?<!\S)(?:\d{1,2}(?:[.,]\d)?%?[-–—]|(?:от|from) \d{1,2}(?:[.,]\d)? ?%? (?:до|to) )/u;
const SIGN = /(?<!\S)(?:[-−–]|\+ ?)/u;
/** An entire numeric token, or "1, 5", ".5" or the "?" of `UNREAD_RATE`. */
const NUMBER = /(?<!\S)(?:\d, \d|\.\d+|\?)|(?<!\d[.,]?)\d+(?:[.,]\d+)*/u;
const RATE = new RegExp(
  `(${UP_TO.source}|${RANGE_START.source})?(${SIGN.source})?(${NUMBER.source}) ?[%％]`,
  'giu',
);

/** Returns the percentages of `text`, whose spaces must be single. */
export function findRates(text: string): Rate[] {
  if (!/[%％]/.test(text)) {
    return [];
  }
  return [...text.matchAll(RATE)].map(match => {
    const [rateText, limitText, sign = '+', numberText = ''] = match;
    return {
      start: match.index,
      end: match.index + rateText.length,
      ...parseNumber(numberText),
      isUpperLimit: limitText !== undefined,
      isNegative: !sign.startsWith('+'),
    };
  });
}

export function hasRate(text: string): boolean {
  return findRates(text).length > 0;
}

/** Rounds down, so that a card is never said to pay more than it does. */
function parseNumber(text: string): Pick<Rate, 'percent' | 'isRounded'> {
  const [integer = '', fraction = '', ...surplus] = text.split(/[.,] ?/);
  const result = parsePercent(`${integer}.${fraction.slice(0, 1)}`);
  // "05" is either "0.5" without its separator or "5" behind a round icon.
  const isAmbiguous = /^0\d/.test(integer) || surplus.length > 0;
  return result.isValid && !isAmbiguous
    ? {percent: result.percent, isRounded: /[1-9]/.test(fraction.slice(1))}
    : {percent: null, isRounded: false};
}
