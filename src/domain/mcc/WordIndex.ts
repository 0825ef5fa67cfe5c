import {appendToGroup} from '../collections/appendToGroup';
import {stemWord} from '../text/stemWord';

/** A whole word, in any inflection, scores this multiple of a word prefix. */
const WHOLE_WORD_FACTOR = 2;

interface IndexedWord {
  word: string;
  /** Computed by the first search that reaches the word, to keep indexing quick. */
  stem: string | null;
  postings: {documentIndex: number; weight: number}[];
}

/** An inverted index from normalised words to the documents that have them. */
export class WordIndex {
  private readonly indexedWordByText = new Map<string, IndexedWord>();
  private readonly indexedWordsByInitial = new Map<string, IndexedWord[]>();

  constructor(private readonly documentCount: number) {}

  addWords(
    documentIndex: number,
    words: readonly string[],
    weight: number,
  ): void {
    const posting = {documentIndex, weight};
    for (const word of words) {
      const {postings} =
        this.indexedWordByText.get(word) ?? this.insertWord(word);
      postings.push(posting);
    }
  }

  /**
   * Returns each document's best score among its words that start with
   * `queryWord` or share its stem. 0 is no match.
   */
  scoreDocuments(queryWord: string): Uint16Array {
    const queryStem = stemWord(queryWord);
    const scores = new Uint16Array(this.documentCount);
    this.indexedWordsByInitial.get(queryWord.charAt(0))?.forEach(candidate => {
      candidate.stem ??= stemWord(candidate.word);
      if (candidate.stem === queryStem) {
        raiseScores(scores, candidate, WHOLE_WORD_FACTOR);
      } else if (candidate.word.startsWith(queryWord)) {
        raiseScores(scores, candidate, 1);
      }
    });
    return scores;
  }

  private insertWord(word: string): IndexedWord {
    const indexedWord = {word, stem: null, postings: []};
    appendToGroup(this.indexedWordsByInitial, word.charAt(0), indexedWord);
    this.indexedWordByText.set(word, indexedWord);
    return indexedWord;
  }
}

function raiseScores(
  scores: Uint16Array,
  {postings}: IndexedWord,
  factor: number,
): void {
  postings.forEach(({documentIndex, weight}) => {
    if (weight * factor > (scores[documentIndex] ?? 0)) {
      scores[documentIndex] = weight * factor;
    }
  });
}
