import {removeExclusions} from '../category/names/splitCategoryName';
import {memoizeByKey} from '../collections/memoizeByKey';
import {normalizeText, splitIntoWords} from '../text/normalizeText';
import {isBundledMerchantRun} from './bundledMerchants';
import type {Merchant} from './merchant';
import {
  type KnownMerchant,
  listCandidateEntries,
  type MerchantEntry,
} from './merchantIndex';
import {
  getMentionKeys,
  getSpellingKeys,
  listWordRuns,
  type WordRun,
} from './merchantSpellings';

const getSpellingMentionKeys = memoizeByKey(spelling =>
  getMentionKeys(splitIntoWords(spelling)),
);

/** A run inside a bundled merchant's longer name is left out: "Uber Eats" is not Uber. */
const getMentionedKeys = memoizeByKey(categoryName => {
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

/** Returns the merchant of which `query` is a whole spelling. */
export function findMerchant(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant | undefined {
  const queryKeys = getSpellingKeys(query);
  const merchants = listCandidateEntries(queryKeys, savedMerchants)
    .filter(entry => isExactMatch(entry, queryKeys))
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(entry => entry.merchant);
  // Two saved merchants can share a spelling: "Lenta" and "Лента".
  return (
    merchants.find(
      ({name}) => normalizeText(name.en) === normalizeText(query),
    ) ?? merchants[0]
  );
}

/**
 * Returns the merchants with a word that starts with `query`: exact matches, then
 * saved merchants, then bundled ones, each with first-word matches first.
 */
export function searchMerchants(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const queryKeys = getSpellingKeys(query).filter(key => key !== '');
  function hasQueryPrefix(key: string): boolean {
    return queryKeys.some(queryKey => key.startsWith(queryKey));
  }
  return listCandidateEntries(queryKeys, savedMerchants)
    .filter(
      entry =>
        entry.keys.some(hasQueryPrefix) ||
        entry.suffixKeys.some(hasQueryPrefix),
    )
    .map(entry => ({
      merchant: entry.merchant,
      sortIndex: entry.sortIndex,
      isExact: isExactMatch(entry, queryKeys),
      isSaved: entry.merchant.savedMerchant !== null,
      isFirstWord: entry.keys.some(hasQueryPrefix),
    }))
    .sort(
      (first, second) =>
        Number(second.isExact) - Number(first.isExact) ||
        Number(second.isSaved) - Number(first.isSaved) ||
        Number(second.isFirstWord) - Number(first.isFirstWord) ||
        first.sortIndex - second.sortIndex,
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
    getSpellingMentionKeys(spelling).some(key => mentionedKeys.has(key)),
  );
}

function isExactMatch(
  entry: MerchantEntry,
  queryKeys: readonly string[],
): boolean {
  return queryKeys.some(key => entry.keys.includes(key));
}

function isInsideRun(run: WordRun, outerRun: WordRun): boolean {
  return (
    run !== outerRun && run.start >= outerRun.start && run.end <= outerRun.end
  );
}
