import merchants from '../../data/merchants.json';
import type {Localized} from '../text/language';
import {splitIntoWords} from '../text/normalizeText';
import {
  getMentionKeys,
  getSpellingKeys,
  listWordRuns,
  type WordRun,
} from './merchantSpellings';

/** A well-known chain or service. */
interface BundledMerchant {
  name: Localized;
  /** Transliterations, short forms and former names, other than `name`. */
  spellings: string[];
  /** The typical category; a bank may classify a branch differently. */
  categoryKey: string;
}

export const BUNDLED_MERCHANTS: readonly BundledMerchant[] = merchants;

let merchantByKey: Map<string, BundledMerchant> | undefined;
let verbatimSpellings: Set<string> | undefined;
let mentionKeys: Set<string> | undefined;

/** Returns the names and other spellings of `merchant`, each once. */
export function listSpellings({name, spellings}: BundledMerchant): string[] {
  return [...new Set([name.en, name.ru, ...spellings])];
}

/** Returns the bundled merchant of which `text` is a spelling. */
export function findBundledMerchant(text: string): BundledMerchant | undefined {
  const index = (merchantByKey ??= indexMerchantsByKey());
  return getSpellingKeys(text)
    .map(key => index.get(key))
    .find(Boolean);
}

/** Whether `text` is one of the bundled `spellings`, in the same case. */
export function isVerbatimSpelling(text: string): boolean {
  verbatimSpellings ??= new Set(
    BUNDLED_MERCHANTS.flatMap(({spellings}) => spellings),
  );
  return verbatimSpellings.has(text.trim());
}

/** Whether `run` spells a bundled merchant, in any inflection. */
export function isBundledMerchantRun(run: WordRun): boolean {
  const keys = (mentionKeys ??= new Set(
    BUNDLED_MERCHANTS.flatMap(listSpellings)
      .map(splitIntoWords)
      .flatMap(getMentionKeys),
  ));
  return run.keys.some(key => keys.has(key));
}

/** Whether a bundled merchant occurs anywhere in the normalised `words`. */
export function hasBundledMerchant(words: readonly string[]): boolean {
  return listWordRuns(words).some(isBundledMerchantRun);
}

function indexMerchantsByKey(): Map<string, BundledMerchant> {
  const index = new Map<string, BundledMerchant>();
  for (const merchant of BUNDLED_MERCHANTS) {
    for (const key of listSpellings(merchant).flatMap(getSpellingKeys)) {
      index.set(key, merchant);
    }
  }
  return index;
}
