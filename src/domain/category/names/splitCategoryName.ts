import {normalizeText, splitIntoWords} from '../../text/normalizeText';

/** The normalised words of one part of a name. */
export type Phrase = readonly string[];

interface CategoryNameParts {
  /** The items that the name lists: "Такси" and "каршеринг". */
  conjuncts: Phrase[];
  /** The items after "excluding" or "кроме". */
  exclusions: Phrase[];
  /** Text in brackets, and a label before a colon. */
  remarks: Phrase[];
}

/** Normalisation would turn these into letters. */
const TRADEMARK_SIGN = /[™℠]/g;

/** "5%", "up to 1.5%", a points multiplier such as "3x", or "cash back". */
const RATE = /(?:up to |до )?\d+(?:[.,]\d+)? ?(?:%|x\b)|\bcash back\b/g;

/** A cap, a minimum amount or a required plan, up to the end of its clause. */
const CONDITION =
  /([ (])(?:(?:up to|on the first|over|до|от|свыше) [$£€]?\d|с подпиской)[^)]*/g;

/** Captures the space or bracket before an "except" clause, and the items that it lists. */
const EXCLUSION =
  /([ (])(?:excluding|excludes|excl|except|not including|other than|but not|кроме|за исключением|исключая|не включая|без)[ .:]([^)]*)/g;

/** Text in brackets, which may be unclosed, or a leading label such as "q1:". */
const REMARK = /\([^)]*\)?|^[^:(]*:(?=.*[a-zа-я])/g;

/** A slash before a single letter is part of an abbreviation: "ж/д". */
const SEPARATOR =
  /[,;&+|•·]|\/(?! ?[a-zа-я](?![a-zа-я]))| (?:and|or|plus|including|и|или|а также|включая)(?= )/;

/** Splits `name` by its punctuation and conjunctions, dropping rates and caps. */
export function splitCategoryName(name: string): CategoryNameParts {
  const text = normalizeText(name.replace(TRADEMARK_SIGN, ''))
    .replace(RATE, '')
    .replace(CONDITION, '$1');
  const exclusions = [...text.matchAll(EXCLUSION)].map(match => match[2]);
  const includedText = removeExclusions(text);
  return {
    conjuncts: splitIntoPhrases(includedText.replace(REMARK, ' ')),
    exclusions: splitIntoPhrases(exclusions.join(',')),
    remarks: splitIntoPhrases(includedText.match(REMARK)?.join(',') ?? ''),
  };
}

/** Removes the "excluding" and "кроме" clauses of normalised `text`. */
export function removeExclusions(text: string): string {
  return text.replace(EXCLUSION, '$1');
}

function splitIntoPhrases(text: string): Phrase[] {
  return text
    .split(SEPARATOR)
    .map(splitIntoWords)
    .filter(words => words.length > 0);
}
