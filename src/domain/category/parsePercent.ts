import {percentSchema} from './category';

export type PercentErrorCode =
  'required' | 'invalid' | 'outOfRange' | 'tooPrecise';

type PercentResult =
  {isValid: true; percent: number} | {isValid: false; error: PercentErrorCode};

/** Stricter than `Number`, which also accepts "1e1" and "0x5". */
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Parses a percentage as people type it: "5", "5,5", ".5" or "5 %". */
export function parsePercent(text: string): PercentResult {
  const numberText = text.trim().replace(/%$/, '').trim().replace(',', '.');
  if (numberText === '') {
    return {isValid: false, error: 'required'};
  }
  if (!DECIMAL_NUMBER.test(numberText)) {
    return {isValid: false, error: 'invalid'};
  }

  const parsed = percentSchema.safeParse(Number(numberText));
  if (parsed.success) {
    return {isValid: true, percent: parsed.data};
  }
  const isInRange = parsed.error.issues.every(({code}) => code === 'custom');
  return {isValid: false, error: isInRange ? 'tooPrecise' : 'outOfRange'};
}
