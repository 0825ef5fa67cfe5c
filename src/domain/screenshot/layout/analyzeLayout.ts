import type {Word} from '../geometry/word';
import {buildLabels, type Label} from './buildLabels';
import {buildParagraphs} from './buildParagraphs';
import {buildPhrases} from './buildPhrases';
import type {Pairing} from './listPairings';
import {pairRatesWithNames} from './pairRatesWithNames';

interface Layout {
  pairings: Pairing[];
  unpairedLabels: Label[];
}

/** Builds ever larger units: words, phrases, paragraphs, labels, and pairs of labels. */
export function analyzeLayout(words: readonly Word[]): Layout {
  const labels = buildLabels(buildParagraphs(buildPhrases(words)));
  const pairings = pairRatesWithNames(labels);
  const pairedLabels = new Set(
    pairings.flatMap(({rate, name}) => [rate, name]),
  );
  const unpairedLabels = labels.filter(label => !pairedLabels.has(label));
  return {pairings, unpairedLabels};
}
