import {normalizeText} from '../text/normalizeText';
import {CELL_SEPARATOR} from './text/parseLine';
import {compileWords, MONTH, MONTHS, REWARD} from './text/vocabulary';

export interface ScreenshotHeading {
  /** From 1 to 12. Null when the screen names no month, or a longer period. */
  monthNumber: number | null;
  year: number | null;
  /** How many of the listed categories the bank lets the user choose. */
  selectionLimit: number | null;
}

const MONTH_PATTERNS = MONTHS.map(compileWords);

/** A deadline or a payout date, which may lie outside the month of the offers. */
const DATE = compileWords(
  `\\d(?:st|nd|rd|th)? (?:${MONTH})|(?:${MONTH})\\.? \\d{1,2}(?:st|nd|rd|th)?(?![\\d%])`,
);
/** A period from day 1 to day 20 or later: "1 по 28", "1 march - 31". */
const WHOLE_MONTH =
  /(?<!\d)1(?: \p{L}+)? ?(?:[-–—]|по|to) ?(?:\p{L}+ )?[23]\d/u;
const TITLE_WORD = compileWords(`categor…|категори…|выгода|offers|${REWARD}`);
/** Excludes amounts of roubles or points: "2000 ₽", "2000 баллов". */
const YEAR = /(?<!\d)20\d\d(?!\d| ?[₽рб])/;

const NUMERALS = [
  'one|одну',
  'two|две|двух',
  'three|три|трех',
  'four|четыре|четырех',
  'five|пять|пяти',
  'six|шесть|шести',
  'seven|семь|семи',
  'eight|восемь|восьми',
];
/** Captures a numeral, or a number from 1 to 99 that is not a percent. */
const COUNT = `([1-9]\\d?(?![\\d.,]* ?%|\\d)|${NUMERALS.join('|')})`;
const SELECTION_LIMITS = [
  `(?:selected|chosen|выбран[оаы]):? \\d+ (?:of|из) ${COUNT}`,
  `\\d of ${COUNT} (?:selected|chosen)`,
  `(?:choose|select|pick|выбери(?:те)?|выбрать)(?: (?:up to|any|your|до|еще|любые))* ${COUNT}(?! (?:${MONTH}))`,
].map(compileWords);

/** Reads the month that a screen's offers are for, and its "Choose 3". */
export function parseScreenshotHeading(
  lines: readonly string[],
): ScreenshotHeading {
  const texts = lines
    // A month in a row is part of a name: "5% Аптека Апрель".
    .filter(line => !line.includes('%') || TITLE_WORD.test(line))
    .flatMap(line => line.split(CELL_SEPARATOR))
    .map(normalizeText);
  const monthTexts = texts.filter(hasSingleMonth);
  const monthText =
    monthTexts.find(text => TITLE_WORD.test(text)) ?? monthTexts[0] ?? '';
  const year = YEAR.exec(monthText)?.[0];
  return {
    monthNumber: listMonthNumbers(monthText)[0] ?? null,
    year: year === undefined ? null : Number(year),
    selectionLimit: texts.flatMap(listSelectionLimits)[0] ?? null,
  };
}

function hasSingleMonth(text: string): boolean {
  return (
    listMonthNumbers(text).length === 1 &&
    (!DATE.test(text) || WHOLE_MONTH.test(text))
  );
}

function listMonthNumbers(text: string): number[] {
  return MONTH_PATTERNS.flatMap((pattern, index) =>
    pattern.test(text) ? [index + 1] : [],
  );
}

function listSelectionLimits(text: string): number[] {
  return SELECTION_LIMITS.flatMap(pattern => {
    const count = pattern.exec(text)?.[1];
    return count === undefined ? [] : [parseCount(count)];
  });
}

function parseCount(text: string): number {
  const index = NUMERALS.findIndex(forms => forms.split('|').includes(text));
  return index < 0 ? Number(text) : index + 1;
}
