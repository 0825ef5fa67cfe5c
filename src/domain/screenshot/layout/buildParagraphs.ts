import {uniteBoxes} from '../geometry/box';
import {type Chain, linkIntoChains} from '../geometry/linkIntoChains';
import {listNeighbors} from '../geometry/neighbors';
import {isListIntroduction} from '../text/applyListRates';
import {extractName} from '../text/extractName';
import {isKnownName} from '../text/knownNames';
import {isBareRate} from '../text/parsedOffer';
import {parseLine} from '../text/parseLine';
import {NAME_SCORES, scoreName} from '../text/scoreName';
import {
  isIncomplete,
  isSentenceCase,
  joinWrappedText,
  startsInLowerCase,
} from '../text/wrapping';
import {
  getFontSizeRatio,
  isAligned,
  isStacked,
  type TextBlock,
} from './textBlock';

export interface Paragraph extends TextBlock {
  /** A rate alone, a rate with its name, or text without a rate. */
  kind: 'rate' | 'offer' | 'text';
  name: string;
  nameScore: number;
  lines: readonly TextBlock[];
}

const MAX_LINE_GAP_EM = 0.95;
/**
 * A nameless rate with this many characters is a sentence, which the next line
 * may continue.
 */
const MIN_RATE_SENTENCE_LENGTH = 30;
/** The least font size ratio of two lines, by how strongly their wording links them. */
const MIN_FONT_SIZE_RATIOS = {certain: 0.75, likely: 0.87, possible: 0.91};

/** Joins the `phrases` of each wrapped name or sentence. */
export function buildParagraphs(phrases: readonly TextBlock[]): Paragraph[] {
  const lines = phrases.map(phrase => createParagraph([phrase]));
  return linkIntoChains(listNeighbors(lines), isContinuation).map(chain =>
    chain.length > 1 ? createParagraph(chain) : chain[0],
  );
}

function createParagraph(lines: Chain<TextBlock>): Paragraph {
  const text = lines.map(line => line.text).reduce(joinWrappedText);
  const offers = parseLine(text);
  const name = offers[0]?.name ?? extractName(text);
  const rateKind =
    isBareRate(offers) && !isListIntroduction(text) ? 'rate' : 'offer';
  return {
    ...uniteBoxes(lines),
    text,
    fontSize: lines[0].fontSize,
    kind: offers.length > 0 ? rateKind : 'text',
    name,
    nameScore: scoreName(name),
    lines,
  };
}

function isContinuation(
  line: Paragraph,
  next: Paragraph,
  neighbors: readonly Paragraph[],
): boolean {
  if (!isStacked(line, next, MAX_LINE_GAP_EM)) {
    return false;
  }
  const fontSizeRatio = getFontSizeRatio(line, next);
  if (isIncomplete(line.text)) {
    return (
      next.kind === 'rate' || fontSizeRatio >= MIN_FONT_SIZE_RATIOS.certain
    );
  }
  const hasTwoRates = line.kind !== 'text' && next.kind !== 'text';
  const isLoneRate =
    line.kind === 'rate' && line.text.length < MIN_RATE_SENTENCE_LENGTH;
  if (hasTwoRates || isLoneRate || next.kind === 'rate') {
    return false;
  }
  if (line.name !== '' && isKnownName(`${line.name} ${next.text}`)) {
    return fontSizeRatio >= MIN_FONT_SIZE_RATIOS.certain;
  }
  if (startsInLowerCase(next.text)) {
    return fontSizeRatio >= MIN_FONT_SIZE_RATIOS.likely;
  }
  return (
    fontSizeRatio >= MIN_FONT_SIZE_RATIOS.possible &&
    canFormOneName(line, next) &&
    !hasRoomForNextWord(line, next, neighbors)
  );
}

function canFormOneName(line: Paragraph, next: Paragraph): boolean {
  const endsWithName =
    line.name !== '' &&
    !line.text.endsWith('%') &&
    !isListIntroduction(line.text);
  return (
    endsWithName &&
    !isSentenceCase(next.name) &&
    next.nameScore >= NAME_SCORES.plausible &&
    scoreName(`${line.name} ${next.name}`) >= NAME_SCORES.plausible
  );
}

/** Whether a longer line of the same column shows that the first word of `next` would have fitted on `line`. */
function hasRoomForNextWord(
  line: Paragraph,
  next: Paragraph,
  neighbors: readonly Paragraph[],
): boolean {
  const [word = ''] = next.text.split(' ', 1);
  const wordWidth = (next.width * word.length) / next.text.length;
  const requiredWidth = line.width + wordWidth + 2 * line.fontSize;
  return neighbors.some(
    other =>
      other.width >= requiredWidth &&
      other.kind === line.kind &&
      other.nameScore >= NAME_SCORES.plausible &&
      getFontSizeRatio(line, other) >= MIN_FONT_SIZE_RATIOS.likely &&
      isAligned(line, other),
  );
}
