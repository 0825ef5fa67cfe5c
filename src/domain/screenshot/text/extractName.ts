import {cleanName} from './cleanName';
import {isKnownName} from './knownNames';
import {compileWords, LEAD_IN, PURCHASE, REWARD, TERMS} from './vocabulary';

/** Bounds the time spent on one name, whatever the length of its line. */
export const MAX_SENTENCE_LENGTH = 240;

const FILLER = `(?:${REWARD}|${LEAD_IN}|back)`;
const PREPOSITION = '(?:on|at|in|for|with|на|за|во?(?! \\S+[ая]х(?!\\S)))';

const LEADING_FILLER = compileWords(
  `^${FILLER}(?: ${FILLER})*(?: ${PREPOSITION})?`,
);
const TRAILING_FILLER = compileWords(
  `(?:(?:${FILLER}|and|и) )*(?:${FILLER}|and|и)$|(?<=, )plus$`,
);
/** A capitalised preposition belongs to the name: "На все покупки", "At Home". */
const LEADING_PREPOSITION = new RegExp(`^(?:${PREPOSITION}|ON|AT) `);
const PURCHASES_AT = compileWords(
  `^(?:${PURCHASE})(?: made)?(?: ${PREPOSITION}|$)`,
);
const CATEGORY_LABEL = compileWords('^категори(?:[июя]|ях)(?=:? [^ ]{3})');
const TERMS_START = compileWords(TERMS);

/**
 * Returns what is left of the text beside a rate without the sentence around
 * it: "cash back at Hotels this quarter" gives "Hotels". May be empty.
 */
export function extractName(text: string): string {
  const sentence = text.slice(0, MAX_SENTENCE_LENGTH);
  const [subject = ''] = sentence.split(TERMS_START, 1);
  return [
    LEADING_FILLER,
    LEADING_PREPOSITION,
    PURCHASES_AT,
    CATEGORY_LABEL,
    TRAILING_FILLER,
  ].reduce(removeFiller, cleanName(subject));
}

function removeFiller(name: string, filler: RegExp): string {
  return filler.test(name) && (/^\p{Ll}/u.test(name) || !isKnownName(name))
    ? cleanName(name.replace(filler, ''))
    : name;
}
