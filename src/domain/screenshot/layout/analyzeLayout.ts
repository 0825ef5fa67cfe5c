import type {Word} from '../recognition/word';
import {buildLabels, type Label} from './buildLabels';
import {buildParagraphs} from './buildParagraphs';
import {buildPhrases} from './buildPhrases';
import type {Pairing} from './listPairings';
import {pairRatesWithNames} from './pairRatesWithNames';
import type {TextBlock} from './textBlock';

export interface Layout {
  phrases: TextBlock[];
  pairings: Pairing[];
  unpairedLabels: Label[];
}

export function analyzeLayout(words: readonly Word[]): Layout {
  const phrases = buildPhrases(words);
  const labels = buildLabels(buildParagraphs(phrases));
  const pairings = pairRatesWithNames(labels);
  const pairedLabels = new Set(
    pairings.flatMap(({rate, name}) => [rate, name]),
  );
  const unpairedLabels = labels.filter(label => !pairedLabels.has(label));
  return {phrases, pairings, unpairedLabels};
}
