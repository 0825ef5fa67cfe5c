import {extractName} from './extractName';
import type {ParsedLine, ParsedOffer} from './parsedOffer';
import {getFirstCell} from './parseLine';
import {isRecognizedName, NAME_SCORES, scoreName} from './scoreName';
import {compileWords} from './vocabulary';

const LIST_INTRODUCTION = compileWords(
  '(?:these|following)(?: \\w+)? categories|combined purchases|(?:этих?|следующи[ех]) категори…|(?:on|at|in|на|в|категориях):$',
);

/** The first label of a tab bar, which ends the content of a screen. */
const FIRST_TAB = /^(?:home|accounts?|главн(?:ая|ый))$/i;

/** Whether `text` announces a list: "Earn 5% in these categories". */
export function isListIntroduction(text: string): boolean {
  return LIST_INTRODUCTION.test(text);
}

/** Gives the rate of a line that introduces a list to the recognised names under it, up to the next rate or the tab bar. */
export function applyListRates(lines: readonly ParsedLine[]): ParsedLine[] {
  let listOffer: ParsedOffer | undefined;
  return lines.map(line => {
    const [offer] = line.offers;
    if (offer) {
      // Under "up to 5%" each name has a rate of its own.
      const isShared =
        isListIntroduction(line.text) &&
        scoreName(offer.name) === NAME_SCORES.none &&
        !offer.rate.isUpperLimit;
      listOffer = isShared ? offer : undefined;
    } else if (FIRST_TAB.test(line.text)) {
      listOffer = undefined;
    }
    if (offer || !listOffer) {
      return line;
    }
    const name = extractName(getFirstCell(line.text));
    return isRecognizedName(name)
      ? {...line, offers: [{...listOffer, name}]}
      : line;
  });
}
