import {type Box, getCenterX, isSameRow} from './geometry/box';
import {linkIntoChains} from './geometry/neighbors';
import {analyzeLayout} from './layout/analyzeLayout';
import type {Label} from './layout/buildLabels';
import type {Word} from './geometry/word';
import {introducesList} from './text/applyListRates';
import {CELL_SEPARATOR} from './text/parseLine';

/**
 * Returns one line per visual row or tile, in reading order, whatever the order
 * of `words`: "Taxi · 5% · Until 31 March". A rate without a name is left out.
 */
export function groupWordsIntoLines(words: readonly Word[]): string[] {
  const {pairings, unpairedLabels} = analyzeLayout(words);
  const rows = [
    ...pairings.map(pairing => ({
      ...pairing,
      line: formatLine([pairing.name, pairing.rate]),
    })),
    ...unpairedLabels
      .filter(label => label.kind !== 'rate' || introducesList(label.text))
      .map(label => ({...label, line: formatLine([label])})),
  ];
  return linkIntoChains(rows, isNextInRow)
    .flat()
    .map(row => row.line);
}

function formatLine(labels: readonly Label[]): string {
  return [
    ...labels.map(label => label.text),
    ...labels.flatMap(label => label.subtitles),
  ].join(CELL_SEPARATOR);
}

function isNextInRow(box: Box, next: Box): boolean {
  return getCenterX(next) > getCenterX(box) && isSameRow(box, next);
}
