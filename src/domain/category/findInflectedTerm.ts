import stopWords from '../../data/stopWords.json';
import {
  type CategoryTerm,
  findExactTerm,
  getCategoryTerms,
} from './categoryTerms';
import {stemWord} from './stemWord';

/** Words that never change a phrase's category: "at", "select", "кешбэк". */
const FILLER_STEMS = new Set(stopWords.filler.map(stemWord));

/**
 * Words that count only where a term has them: "pet stores" is "pets", but
 * "sports stores" is narrower than "sports".
 */
const GENERIC_STEMS = new Set(stopWords.generic.map(stemWord));

interface StemmedPhrase {
  /** The stems that are neither filler nor generic, sorted and joined. */
  signature: string;
  genericStems: string[];
}

interface StemmedTerm {
  term: CategoryTerm;
  genericStems: string[];
}

let termsBySignature: Map<string, StemmedTerm[]> | undefined;

/**
 * Returns the most specific term that accounts for all of `words`, in any order
 * and inflection. One unknown word rules a term out, which is what keeps shop
 * names such as "Детский мир" from resolving.
 */
export function findInflectedTerm(
  words: readonly string[],
): CategoryTerm | undefined {
  return findExactTerm(words) ?? findTermByStems(stemPhrase(words));
}

function findTermByStems({
  signature,
  genericStems,
}: StemmedPhrase): CategoryTerm | undefined {
  termsBySignature ??= indexTermsBySignature();
  const match = termsBySignature
    .get(signature)
    ?.find(candidate =>
      candidate.genericStems.every(stem => genericStems.includes(stem)),
    );
  // With no other words, each generic one counts: "other services" is not "other".
  const hasUnmatchedWord =
    signature === '' && match?.genericStems.length !== genericStems.length;
  return hasUnmatchedWord ? undefined : match?.term;
}

function indexTermsBySignature(): Map<string, StemmedTerm[]> {
  const index = new Map<string, StemmedTerm[]>();
  for (const term of getCategoryTerms()) {
    const {signature, genericStems} = stemPhrase(term.words);
    const candidates = index.get(signature) ?? [];
    candidates.push({term, genericStems});
    index.set(signature, candidates);
  }
  for (const candidates of index.values()) {
    candidates.sort((a, b) => b.genericStems.length - a.genericStems.length);
  }
  return index;
}

function stemPhrase(words: readonly string[]): StemmedPhrase {
  const stems = words.map(stemWord).filter(stem => !FILLER_STEMS.has(stem));
  return {
    signature: stems
      .filter(stem => !GENERIC_STEMS.has(stem))
      .sort()
      .join(' '),
    genericStems: stems.filter(stem => GENERIC_STEMS.has(stem)),
  };
}
