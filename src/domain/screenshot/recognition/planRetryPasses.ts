import {
  type Box,
  getBottom,
  getHorizontalGap,
  getRight,
  isSameRow,
} from '../geometry/box';
import {listNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold} from '../geometry/word';
import {analyzeLayout} from '../layout/analyzeLayout';
import type {TextBlock} from '../layout/textBlock';
import {isKnownWord} from '../text/knownNames';
import type {Reading} from './createReadings';
import {groupReadings, type ReadingGroup} from './groupReadings';
import {
  type ImageSize,
  PAGE_SEGMENTATION_MODES,
  type RecognitionPass,
} from './recognitionPass';

const MAX_LINE_COUNT = 30;
const PADDING_EM = 0.3;
const BACKGROUND_RUN_LENGTH_EM = 1.3;
const RETRY_READINGS = [
  {language: 'rus', fontSizePixels: 32},
  {language: 'eng', fontSizePixels: 48},
  {language: 'eng', fontSizePixels: 26},
] as const;

/** Plans passes that read each doubtful phrase of a row again, as a single line. */
export function planRetryPasses(
  readings: readonly Reading[],
  image: ImageSize,
): RecognitionPass[] {
  const groups = groupReadings(readings);
  const layout = analyzeLayout(groups.map(group => group.best));
  const confidenceThreshold = getConfidenceThreshold(readings);
  const doubtfulWords = groups
    .filter(group => isDoubtful(group, confidenceThreshold))
    .map(group => group.best);
  const rows = [
    ...layout.pairings.flatMap(({rate, name}) => [rate, name]),
    ...layout.unpairedLabels.filter(label => /%|^\S?\d/.test(label.text)),
  ];
  return filterOverlapping(
    rows.flatMap(label => label.lines),
    doubtfulWords,
  )
    .slice(0, MAX_LINE_COUNT)
    .flatMap(phrase => planLinePasses(phrase, image));
}

function isDoubtful(
  {best, alternatives}: ReadingGroup,
  confidenceThreshold: number,
): boolean {
  if (best.rateDigits !== null) {
    return !alternatives.some(
      ({rateDigits, pass}) =>
        rateDigits === best.rateDigits && pass.language !== best.pass.language,
    );
  }
  return (
    best.text.includes('%') ||
    (best.confidence < confidenceThreshold &&
      /[\p{L}\d]/u.test(best.text) &&
      !isKnownWord(best.text))
  );
}

function filterOverlapping(
  phrases: readonly TextBlock[],
  boxes: readonly Box[],
): TextBlock[] {
  const boxSet = new Set(boxes);
  const neighborsByBox = new Map(listNeighbors([...phrases, ...boxes]));
  return phrases.filter(phrase =>
    neighborsByBox
      .get(phrase)
      ?.some(
        box =>
          boxSet.has(box) &&
          isSameRow(phrase, box) &&
          getHorizontalGap(phrase, box) < 0,
      ),
  );
}

function planLinePasses(line: TextBlock, image: ImageSize): RecognitionPass[] {
  const padding = PADDING_EM * line.fontSize;
  const left = Math.max(0, Math.floor(line.left - padding));
  const top = Math.max(0, Math.floor(line.top - padding));
  const right = Math.min(image.width, Math.ceil(getRight(line) + padding));
  const bottom = Math.min(image.height, Math.ceil(getBottom(line) + padding));
  return RETRY_READINGS.map(({language, fontSizePixels}) => ({
    left,
    top,
    width: right - left,
    height: bottom - top,
    scale: fontSizePixels / line.fontSize,
    language,
    pageSegmentationMode: PAGE_SEGMENTATION_MODES.line,
    backgroundRunLength: Math.round(BACKGROUND_RUN_LENGTH_EM * fontSizePixels),
  }));
}
