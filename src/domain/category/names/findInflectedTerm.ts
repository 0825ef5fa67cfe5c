import categoryWords from '../../../data/categoryWords.json';
import {appendToGroup} from '../../collections/appendToGroup';
import {stemWord} from '../../text/stemWord';
import {
  type CategoryTerm,
  findExactTerm,
  getCategoryTerms,
} from './categoryTerms';

/** Words that never change a phrase's category: "at", "select", "кешбэк". */
const FILLER_STEMS = new Set(categoryWords.filler.map(stemWord));

/**
 * Words that count only where a term has them: "pet stores" is "pets", but
 * "sports stores" is narrower than "sports". Synonyms share a group number.
 */
const GENERIC_GROUP_BY_STEM = new Map(
  categoryWords.genericSynonyms.flatMap((words, group) =>
    words.map(word => [stemWord(word), group]),
  ),
);

/** Interchangeable words: "прокат машин" is "аренда авто". */
const REPLACEMENT_BY_STEM = new Map(
  Object.entries(categoryWords.replacements).map(([word, replacement]) => [
    stemWord(word),
    stemWord(replacement),
  ]),
);

interface StemmedPhrase {
  /** The stems that are neither filler nor generic, sorted and joined. */
  signature: string;
  genericGroups: number[];
}

interface StemmedTerm {
  term: CategoryTerm;
  genericGroups: number[];
}

let termsBySignature: Map<string, StemmedTerm[]> | undefined;

/**
 * Returns the most specific term that accounts for all of `words`, in any order
 * and inflection. One unknown word rules a term out, which is what keeps merchant
 * names such as "Детский мир" from resolving.
 */
export function findInflectedTerm(
  words: readonly string[],
): CategoryTerm | undefined {
  return findExactTerm(words) ?? findTermByStems(stemPhrase(words));
}

/** Whether `word` is filler or generic, and so names no purchase by itself. */
export function isNeutralWord(word: string): boolean {
  return stemPhrase([word]).signature === '';
}

function findTermByStems({
  signature,
  genericGroups,
}: StemmedPhrase): CategoryTerm | undefined {
  termsBySignature ??= indexTermsBySignature();
  const match = termsBySignature
    .get(signature)
    ?.find(candidate =>
      candidate.genericGroups.every(group => genericGroups.includes(group)),
    );
  // With no other words, each generic one counts: "other services" is not "other".
  const hasUnmatchedWord =
    signature === '' && match?.genericGroups.length !== genericGroups.length;
  return hasUnmatchedWord ? undefined : match?.term;
}

function indexTermsBySignature(): Map<string, StemmedTerm[]> {
  const index = new Map<string, StemmedTerm[]>();
  for (const term of getCategoryTerms()) {
    const {signature, genericGroups} = stemPhrase(term.words);
    appendToGroup(index, signature, {term, genericGroups});
  }
  for (const candidates of index.values()) {
    candidates.sort(
      (first, second) =>
        second.genericGroups.length - first.genericGroups.length,
    );
  }
  return index;
}

function stemPhrase(words: readonly string[]): StemmedPhrase {
  const stems = words
    .map(stemWord)
    .map(stem => REPLACEMENT_BY_STEM.get(stem) ?? stem)
    .filter(stem => !FILLER_STEMS.has(stem));
  return {
    signature: stems
      .filter(stem => !GENERIC_GROUP_BY_STEM.has(stem))
      .sort()
      .join(' '),
    genericGroups: [
      ...new Set(stems.flatMap(stem => GENERIC_GROUP_BY_STEM.get(stem) ?? [])),
    ],
  };
}
