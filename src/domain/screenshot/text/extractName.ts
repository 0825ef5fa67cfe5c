import {cleanName} from './cleanName';
import {isKnownName} from './knownNames';
import {
  compileWords,
  LEAD_IN,
  PURCHASE,
  REWARD,
  SUBTITLE_START,
  TERMS,
} from './vocabulary';

/** Bounds the time spent on one name, whatever the length of its line. */
export const MAX_SENTENCE_LENGTH = 240;

const FILLER = `(?:${REWARD}|${LEAD_IN}|back)`;
/** "в" stays before an inflected noun, which cannot stand alone: "в аптеках". */
const PREPOSITION =
  '(?:on|at|in|for|with|на|за|во?(?! \\S+(?:[аяы]х|е)(?!\\S)))';

const LEADING_FILLER = compileWords(
  `^${FILLER}(?: ${FILLER})*(?: ${PREPOSITION}|[ ,:–—-]+(?:${SUBTITLE_START}) .*)?`,
);
/** Filler and conjunctions before the next rate: "dining and earn", ", plus". */
const TRAILING_FILLER = compileWords(
  `(?:(?:${FILLER}|and|и) )*(?:${FILLER}|and|и)$|(?<=^|, )plus$`,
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
  const name = removeFillers(subject);
  // The terms may come first: "on up to $1,500 in purchases at Gas Stations".
  const laterSubject = / at (.+)/.exec(sentence.slice(subject.length))?.[1];
  return name === '' && laterSubject ? extractName(laterSubject) : name;
}

function removeFillers(text: string): string {
  return [
    LEADING_FILLER,
    LEADING_PREPOSITION,
    PURCHASES_AT,
    CATEGORY_LABEL,
    TRAILING_FILLER,
  ].reduce(removeFiller, cleanName(text));
}

function removeFiller(name: string, filler: RegExp): string {
  return filler.test(name) && (/^\p{Ll}/u.test(name) || !isKnownName(name))
    ? cleanName(name.replace(filler, ''))
    : name;
}
