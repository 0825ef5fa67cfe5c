import {memoizeByName} from '../category/memoizeByName';
import {removeExclusions} from '../category/splitCategoryName';
import type {Localized} from '../text/language';
import {normalizeText, splitIntoWords} from '../text/normalizeText';
import {
  BUNDLED_MERCHANTS,
  findBundledMerchant,
  isBundledMerchantRun,
  listSpellings,
} from './bundledMerchants';
import type {Merchant} from './merchant';
import {
  getMentionKeys,
  getSpellingKeys,
  listWordRuns,
  type WordRun,
} from './merchantSpellings';

/** A saved or bundled shop. */
export interface KnownMerchant {
  name: Localized;
  /** Every way to write the shop, `name` included. */
  spellings: readonly string[];
  mccCode: string | null;
  categoryKey: string;
  /** Null for a bundled shop, whose category is only typical. */
  savedMerchant: Merchant | null;
}

interface IndexEntry {
  merchant: KnownMerchant;
  keys: string[];
  /** Each spelling from its second word on, from its third, and so on. */
  suffixKeys: string[];
}

const indexCache = new WeakMap<readonly Merchant[], IndexEntry[]>();

const getSuffixKeys = memoizeByName(spelling => {
  const laterWords = splitIntoWords(spelling).slice(1);
  return laterWords.map((_, index) => laterWords.slice(index).join(''));
});

/** A run inside a bundled shop's longer name is left out: "Uber Eats" is not Uber. */
const getMentionedKeys = memoizeByName(categoryName => {
  const runs = listWordRuns(
    splitIntoWords(removeExclusions(normalizeText(categoryName))),
  );
  const merchantRuns = runs.filter(isBundledMerchantRun);
  return new Set(
    runs
      .filter(run => !merchantRuns.some(outerRun => isInsideRun(run, outerRun)))
      .flatMap(run => run.keys),
  );
});

/** Returns the shop of which `query` is a whole spelling. */
export function findMerchant(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant | undefined {
  const queryKeys = getSpellingKeys(query);
  const merchants = getIndex(savedMerchants)
    .filter(entry => isExactMatch(entry, queryKeys))
    .map(entry => entry.merchant);
  // Two saved shops can share a spelling: "Lenta" and "Лента".
  return (
    merchants.find(
      ({name}) => normalizeText(name.en) === normalizeText(query),
    ) ?? merchants[0]
  );
}

/**
 * Returns the shops with a word that starts with `query`: exact matches, then
 * saved shops, then bundled ones, each with first-word matches first.
 */
export function searchMerchants(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const queryKeys = getSpellingKeys(query).filter(key => key !== '');
  function hasQueryPrefix(key: string): boolean {
    return queryKeys.some(queryKey => key.startsWith(queryKey));
  }
  return getIndex(savedMerchants)
    .filter(
      entry =>
        entry.keys.some(hasQueryPrefix) ||
        entry.suffixKeys.some(hasQueryPrefix),
    )
    .map(entry => ({
      merchant: entry.merchant,
      isExact: isExactMatch(entry, queryKeys),
      isSaved: entry.merchant.savedMerchant !== null,
      isFirstWord: entry.keys.some(hasQueryPrefix),
    }))
    .sort(
      (a, b) =>
        Number(b.isExact) - Number(a.isExact) ||
        Number(b.isSaved) - Number(a.isSaved) ||
        Number(b.isFirstWord) - Number(a.isFirstWord),
    )
    .map(match => match.merchant);
}

/** Whether `categoryName` has a spelling of `merchant` as whole words. */
export function isMerchantNamedBy(
  merchant: KnownMerchant,
  categoryName: string,
): boolean {
  const mentionedKeys = getMentionedKeys(categoryName);
  return merchant.spellings.some(spelling =>
    getMentionKeys(splitIntoWords(spelling)).some(key =>
      mentionedKeys.has(key),
    ),
  );
}

function isExactMatch(
  entry: IndexEntry,
  queryKeys: readonly string[],
): boolean {
  return queryKeys.some(key => entry.keys.includes(key));
}

function isInsideRun(run: WordRun, outerRun: WordRun): boolean {
  return (
    run !== outerRun && run.start >= outerRun.start && run.end <= outerRun.end
  );
}

function getIndex(savedMerchants: readonly Merchant[]): IndexEntry[] {
  let index = indexCache.get(savedMerchants);
  if (!index) {
    index = listKnownMerchants(savedMerchants).map(createIndexEntry);
    indexCache.set(savedMerchants, index);
  }
  return index;
}

/** A saved shop replaces the bundled one that it spells, and takes its spellings. */
function listKnownMerchants(
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const bundledMerchants = new Set(BUNDLED_MERCHANTS);
  const merchants: KnownMerchant[] = [];
  for (const savedMerchant of savedMerchants) {
    const {name, mccCode, categoryKey} = savedMerchant;
    const spellings = [name];
    const overriddenMerchant = findBundledMerchant(name);
    if (overriddenMerchant) {
      bundledMerchants.delete(overriddenMerchant);
      spellings.push(...listSpellings(overriddenMerchant));
    }
    merchants.push({
      name: {en: name, ru: name},
      spellings,
      mccCode,
      categoryKey,
      savedMerchant,
    });
  }
  for (const merchant of bundledMerchants) {
    merchants.push({
      ...merchant,
      spellings: listSpellings(merchant),
      mccCode: null,
      savedMerchant: null,
    });
  }
  return merchants;
}

function createIndexEntry(merchant: KnownMerchant): IndexEntry {
  return {
    merchant,
    keys: merchant.spellings.flatMap(getSpellingKeys),
    suffixKeys: merchant.spellings.flatMap(getSuffixKeys),
  };
}
