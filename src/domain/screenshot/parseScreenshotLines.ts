import {capitalizeText} from '../text/capitalizeText';
import {MAX_NAME_LENGTH} from '../userData/limits';
import {getNameCondition, type ImportCandidate} from './importCandidate';
import {mergeImportCandidates} from './mergeImportCandidates';
import {applyListRates} from './text/applyListRates';
import {cleanName} from './text/cleanName';
import {correctLookalikes} from './text/correctLookalikes';
import {MAX_SENTENCE_LENGTH} from './text/extractName';
import {joinWrappedLines} from './text/joinWrappedLines';
import {nameBareRates} from './text/nameBareRates';
import {isSelectable, type ParsedOffer} from './text/parsedOffer';
import {getFirstCell, parseLine} from './text/parseLine';
import {rejectBanners} from './text/rejectBanners';
import {removeStatusBarLines} from './text/statusBar';
import {startsInLowerCase} from './text/wrapping';

/**
 * Returns the rows of a bank's screen, given the lines of `groupWordsIntoLines`
 * or plain recognised text. Only cashback rows are selected.
 */
export function parseScreenshotLines(
  lines: readonly string[],
): ImportCandidate[] {
  const contentLines = removeStatusBarLines(
    lines.map(normalizeLine).filter(line => line !== ''),
  );
  const parsedLines = joinWrappedLines(contentLines).map(text => ({
    text,
    offers: parseLine(text),
  }));
  const resolvedLines = rejectBanners(
    applyListRates(nameBareRates(parsedLines)),
  );
  return mergeImportCandidates(
    resolvedLines.map(({text, offers}) =>
      offers.length > 0 ? offers.flatMap(convertOffer) : convertOtherText(text),
    ),
  );
}

function normalizeLine(line: string): string {
  return correctLookalikes(
    line
      .normalize()
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

function convertOffer(offer: ParsedOffer): ImportCandidate[] {
  const {name, rate} = offer;
  if (!/\p{L}/u.test(name)) {
    return [];
  }
  return [
    {
      name: formatName(name),
      percent: rate.percent,
      selected: isSelectable(offer),
      condition: rate.isUpperLimit ? 'upTo' : getNameCondition(name),
      isRounded: rate.isRounded,
    },
  ];
}

/** Returns no candidate for text without a word of three characters. */
function convertOtherText(text: string): ImportCandidate[] {
  const name = cleanName(getFirstCell(text).slice(0, MAX_SENTENCE_LENGTH));
  if (!/\p{L}\S\p{L}/u.test(name)) {
    return [];
  }
  return [
    {
      name: formatName(name),
      percent: null,
      selected: false,
      condition: getNameCondition(name),
      isRounded: false,
    },
  ];
}

/** Capitalises a name taken from inside a sentence, and truncates it at a whole character. */
function formatName(name: string): string {
  const capitalizedName = startsInLowerCase(name) ? capitalizeText(name) : name;
  return capitalizedName
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
