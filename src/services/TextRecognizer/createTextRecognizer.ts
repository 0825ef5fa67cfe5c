import {groupWordsIntoLines} from '@domain/screenshot/groupWordsIntoLines';
import {recognizeImageWords} from './recognizeImageWords';
import type {TextRecognizer} from './TextRecognizer';
import type {WordRecognizer} from './WordRecognizer';

export function createTextRecognizer(
  wordRecognizer: WordRecognizer,
): TextRecognizer {
  return {
    async recognize(uri, signal) {
      const words = await recognizeImageWords(wordRecognizer, uri, signal);
      return groupWordsIntoLines(words);
    },
  };
}
