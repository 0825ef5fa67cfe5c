import {linkIntoChains} from './geometry/linkIntoChains';
import {listRowNeighbors} from './geometry/neighbors';
import type {Word} from './geometry/word';
import {analyzeLayout} from './layout/analyzeLayout';
import type {Label} from './layout/buildLabels';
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
      .filter(label => label.kind !== 'rate')
      .map(label => ({...label, line: formatLine([label])})),
  ];
  return linkIntoChains(
    listRowNeighbors(rows),
    (row, next) => next.left > row.left,
  )
    .flat()
    .map(row => row.line);
}

function formatLine(labels: readonly Label[]): string {
  return [
    ...labels.map(label => label.text),
    ...labels.flatMap(label => label.subtitles),
  ].join(CELL_SEPARATOR);
}
