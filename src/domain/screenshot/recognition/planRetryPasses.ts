import {type Box, getBottom, getHorizontalGap, getRight} from '../geometry/box';
import {listRowNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold} from '../geometry/word';
import {analyzeLayout} from '../layout/analyzeLayout';
import type {TextBlock} from '../layout/textBlock';
import {isKnownWord} from '../text/knownNames';
import type {Reading} from './createReadings';
import {groupReadings, isConfirmed, type ReadingGroup} from './groupReadings';
import {
  type ImageSize,
  PAGE_SEGMENTATION_MODES,
  type RecognitionPass,
} from './recognitionPass';

const MAX_RETRIED_LINE_COUNT = 30;
/** Smaller text is illegible, and its scale would have no bound. */
const MIN_FONT_SIZE_PIXELS = 6;
/** A percent sign, or a leading number whose sign may have been misread. */
const POSSIBLE_RATE = /%|^\S?\d/;
const PADDING_EM = 0.3;
const BACKGROUND_RUN_LENGTH_EM = 1.3;
const RETRY_PASS_SETTINGS = [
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
    ...layout.unpairedLabels.filter(label => POSSIBLE_RATE.test(label.text)),
  ];
  return listLinesWithWords(
    rows.flatMap(label => label.lines),
    doubtfulWords,
  )
    .filter(line => line.fontSize >= MIN_FONT_SIZE_PIXELS)
    .slice(0, MAX_RETRIED_LINE_COUNT)
    .flatMap(line => planLinePasses(line, image));
}

function isDoubtful(group: ReadingGroup, confidenceThreshold: number): boolean {
  const {text, confidence} = group.best;
  const isWeakWord =
    confidence < confidenceThreshold &&
    /[\p{L}\d]/u.test(text) &&
    !isKnownWord(text);
  return (text.includes('%') || isWeakWord) && !isConfirmed(group);
}

function listLinesWithWords(
  lines: readonly TextBlock[],
  words: readonly Box[],
): TextBlock[] {
  const wordSet = new Set(words);
  const neighborsByBox = new Map(listRowNeighbors([...lines, ...words]));
  return lines.filter(line =>
    neighborsByBox
      .get(line)
      ?.some(box => wordSet.has(box) && getHorizontalGap(line, box) < 0),
  );
}

function planLinePasses(line: TextBlock, image: ImageSize): RecognitionPass[] {
  const padding = PADDING_EM * line.fontSize;
  const left = Math.max(0, Math.floor(line.left - padding));
  const top = Math.max(0, Math.floor(line.top - padding));
  const right = Math.min(image.width, Math.ceil(getRight(line) + padding));
  const bottom = Math.min(image.height, Math.ceil(getBottom(line) + padding));
  return RETRY_PASS_SETTINGS.map(({language, fontSizePixels}) => ({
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
