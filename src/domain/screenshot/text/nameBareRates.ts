import {isListIntroduction} from './applyListRates';
import {extractName} from './extractName';
import {isBareRate, type ParsedLine} from './parsedOffer';
import {applyTitle} from './parseLine';
import {NAME_SCORES, scoreName} from './scoreName';

interface TitleMatch {
  rateIndex: number;
  titleIndex: number;
  score: number;
}

const ABOVE = -1;
const BELOW = 1;

/**
 * Names each rate that is alone on its line after the line above or below,
 * whichever side has the better names over all `lines`, and removes that line.
 */
export function nameBareRates(lines: readonly ParsedLine[]): ParsedLine[] {
  const above = matchTitles(lines, ABOVE);
  const below = matchTitles(lines, BELOW);
  const matches = sumScores(below) > sumScores(above) ? below : above;
  const titleIndices = new Set(matches.map(match => match.titleIndex));
  const titleByRateIndex = new Map(
    matches.map(match => [match.rateIndex, lines[match.titleIndex]?.text]),
  );
  return lines
    .map(({text, offers}, index) => {
      const title = titleByRateIndex.get(index) ?? '';
      return {text, offers: offers.flatMap(offer => applyTitle(offer, title))};
    })
    .filter((_, index) => !titleIndices.has(index));
}

function matchTitles(lines: readonly ParsedLine[], step: number): TitleMatch[] {
  const hasBareRate = (index: number) => isBareRate(lines[index]?.offers ?? []);
  return lines.flatMap(({text}, rateIndex) => {
    // Consecutive rates are a column that was read apart from its names.
    const isInColumn = hasBareRate(rateIndex - 1) || hasBareRate(rateIndex + 1);
    if (!hasBareRate(rateIndex) || isInColumn || isListIntroduction(text)) {
      return [];
    }
    const titleIndex = findTitleIndex(lines, rateIndex + step);
    const score = scoreTitle(lines[titleIndex]);
    return score === NAME_SCORES.none ? [] : [{rateIndex, titleIndex, score}];
  });
}

/** Returns `index`, or the index before it when line `index` is the subtitle of a name. */
function findTitleIndex(lines: readonly ParsedLine[], index: number): number {
  const isSubtitle =
    lines[index]?.offers.length === 0 &&
    scoreTitle(lines[index]) < NAME_SCORES.plausible &&
    scoreTitle(lines[index - 1]) >= NAME_SCORES.plausible;
  return isSubtitle ? index - 1 : index;
}

function scoreTitle(line: ParsedLine | undefined): number {
  return line?.offers.length === 0
    ? scoreName(extractName(line.text))
    : NAME_SCORES.none;
}

function sumScores(matches: readonly TitleMatch[]): number {
  return matches.reduce((sum, match) => sum + match.score, 0);
}
