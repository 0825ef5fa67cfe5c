import {memoizeByKey} from '../collections/memoizeByKey';
import type {Localized} from '../text/language';
import {splitIntoWords} from '../text/normalizeText';
import {
  BUNDLED_MERCHANTS,
  findBundledMerchant,
  listSpellings,
} from './bundledMerchants';
import type {Merchant} from './merchant';
import {getSpellingKeys} from './merchantSpellings';

/** A saved or bundled merchant. */
export interface KnownMerchant {
  name: Localized;
  /** Every way to write the merchant, `name` included. */
  spellings: readonly string[];
  mccCode: string | null;
  categoryKey: string;
  /** Null for a bundled merchant, whose category is only typical. */
  savedMerchant: Merchant | null;
}

export interface MerchantEntry {
  merchant: KnownMerchant;
  /** The index among all entries: saved merchants, then bundled ones. */
  sortIndex: number;
  keys: string[];
  /** Each spelling from its second word on, from its third, and so on. */
  suffixKeys: string[];
}

type EntriesByPrefix = Map<string, MerchantEntry[]>;

const MAX_INDEXED_PREFIX_LENGTH = 2;

const indexCache = new WeakMap<readonly Merchant[], EntriesByPrefix>();

const getSuffixKeys = memoizeByKey(spelling => {
  const laterWords = splitIntoWords(spelling).slice(1);
  return laterWords.map((_, index) => laterWords.slice(index).join(''));
});

/** Returns a small superset of the entries with a key that starts with one of `prefixes`. */
export function listCandidateEntries(
  prefixes: readonly string[],
  savedMerchants: readonly Merchant[],
): MerchantEntry[] {
  const index = indexCache.get(savedMerchants) ?? buildIndex(savedMerchants);
  indexCache.set(savedMerchants, index);
  const entries = prefixes.flatMap(
    prefix => index.get(prefix.slice(0, MAX_INDEXED_PREFIX_LENGTH)) ?? [],
  );
  return [...new Set(entries)];
}

export function convertSavedMerchant(
  savedMerchant: Merchant,
  inheritedSpellings: readonly string[] = [],
): KnownMerchant {
  const {name, mccCode, categoryKey} = savedMerchant;
  return {
    name: {en: name, ru: name},
    spellings: [name, ...inheritedSpellings],
    mccCode,
    categoryKey,
    savedMerchant,
  };
}

function buildIndex(savedMerchants: readonly Merchant[]): EntriesByPrefix {
  const index: EntriesByPrefix = new Map();
  for (const entry of listKnownMerchants(savedMerchants).map(createEntry)) {
    for (const key of entry.keys.concat(entry.suffixKeys)) {
      for (let length = 1; length <= MAX_INDEXED_PREFIX_LENGTH; length++) {
        addEntry(index, key.slice(0, length), entry);
      }
    }
  }
  return index;
}

function addEntry(
  index: EntriesByPrefix,
  prefix: string,
  entry: MerchantEntry,
) {
  const entries = index.get(prefix);
  if (!entries) {
    index.set(prefix, [entry]);
  } else if (entries.at(-1) !== entry) {
    entries.push(entry);
  }
}

/** A saved merchant replaces the bundled one that it spells, and takes its spellings. */
function listKnownMerchants(
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const bundledMerchants = new Set(BUNDLED_MERCHANTS);
  const merchants: KnownMerchant[] = [];
  for (const savedMerchant of savedMerchants) {
    const overriddenMerchant = findBundledMerchant(savedMerchant.name);
    if (overriddenMerchant) {
      bundledMerchants.delete(overriddenMerchant);
    }
    merchants.push(
      convertSavedMerchant(
        savedMerchant,
        overriddenMerchant && listSpellings(overriddenMerchant),
      ),
    );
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

function createEntry(
  merchant: KnownMerchant,
  sortIndex: number,
): MerchantEntry {
  return {
    merchant,
    sortIndex,
    keys: merchant.spellings.flatMap(getSpellingKeys),
    suffixKeys: merchant.spellings.flatMap(getSuffixKeys),
  };
}
