import {resolveCategoryKeys} from '../../category/resolveCategoryKeys';
import {isKnownName} from './knownNames';
import {
  compileWords,
  CONNECTIVE,
  CONTROL,
  HEADING,
  SUBTITLE_KEYWORD,
  SUBTITLE_START,
} from './vocabulary';

/** Ordered for comparison. A score also multiplies the weight of a pairing. */
export const NAME_SCORES = {none: 0, doubtful: 0.4, plausible: 1, known: 1.3};

const NOT_A_NAME = compileWords(
  `${HEADING}|^(?:${SUBTITLE_KEYWORD})|^(?:${CONTROL}|${CONNECTIVE})$`,
);
const SUBTITLE = compileWords(`^(?:${SUBTITLE_START})|(?:only|left)$`);
/** One or two characters, or three that start in lower case. */
const ICON_LIKE = /^\p{Ll}?..?$/u;
const AMOUNT_OR_DATE = /[$€£] ?\d|\d ?(?:₽|руб)|\d[ ,]000|\d[:/]\d\d/;

/** Rates how much `name`, a result of `extractName`, reads like a category or a merchant. */
export function scoreName(name: string): number {
  if (!/\p{L}/u.test(name)) {
    return NAME_SCORES.none;
  }
  if (isKnownName(name)) {
    return NAME_SCORES.known;
  }
  if (NOT_A_NAME.test(name) || AMOUNT_OR_DATE.test(name)) {
    return NAME_SCORES.none;
  }
  return ICON_LIKE.test(name) || SUBTITLE.test(name)
    ? NAME_SCORES.doubtful
    : NAME_SCORES.plausible;
}

/** Whether `name` is a known name, or reads like a name and covers a standard category. */
export function isRecognizedName(name: string): boolean {
  const score = scoreName(name);
  return (
    score === NAME_SCORES.known ||
    (score === NAME_SCORES.plausible && resolveCategoryKeys(name).length > 0)
  );
}
