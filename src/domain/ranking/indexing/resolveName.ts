import {findExactTerm} from '../../category/names/categoryTerms';
import {parseCategoryName} from '../../category/names/parseCategoryName';
import {
  removeExclusions,
  splitCategoryName,
} from '../../category/names/splitCategoryName';
import {ALL_PURCHASES_KEY} from '../../category/standardCategories';
import {memoizeByKey} from '../../collections/memoizeByKey';
import type {Merchant} from '../../merchant/merchant';
import type {KnownMerchant} from '../../merchant/merchantIndex';
import {
  findMerchant,
  isMerchantNamedBy,
  searchMerchants,
} from '../../merchant/searchMerchants';
import {normalizeText, splitIntoWords} from '../../text/normalizeText';
import {
  createCategoryKinds,
  createMerchantKind,
  createNameKind,
  type PurchaseKind,
} from '../purchaseKind';
import {isNarrowerThan, isSubBrandOf} from './merchantLimits';

/** A capitalised word after the first, as in "Аптека Вита". */
const PROPER_NOUN = /\P{L}\p{Lu}/u;

/** The letters that a word keeps in every case: "Лента", "в Ленте". */
const UNINFLECTED_PREFIX_LENGTH = 3;

export interface ResolvedName {
  searchText: string;
  /** `searchText` without its "except" clause. */
  includedText: string;
  words: readonly string[];
  /** The standard categories and merchants covered, or else the name itself. */
  kinds: readonly PurchaseKind[];
  /**
   * What the text means as a query, where unknown words may follow a merchant:
   * "TESCO 4021 LEEDS".
   */
  mentionedKinds: readonly PurchaseKind[];
  /** The ids of the kinds that the name rules out: fuel in "All except fuel". */
  excludedIds: readonly string[];
  /** The ids of the kinds that it covers only in part: "Gas at Costco", "Bakeries". */
  partlyCoveredIds: readonly string[];
  isBaseRate: boolean;
  /** Whether the name covers particular merchants and nothing else. */
  isMerchantOffer: boolean;
  /** Whether the name has no known meaning and does not look like a merchant's. */
  isFreeText: boolean;
}

type Coverage = Pick<ResolvedName, 'kinds'> &
  Partial<Pick<ResolvedName, 'mentionedKinds' | 'partlyCoveredIds'>>;

export interface NameResolver {
  /** The saved merchants. Searches are cached on this array's identity. */
  merchants: readonly Merchant[];
  resolveName: (name: string) => ResolvedName;
}

/** Returns a resolver that caches its results, since names recur across cards and months. */
export function createNameResolver(
  savedMerchants: readonly Merchant[],
): NameResolver {
  const merchants = [...savedMerchants];
  return {
    merchants,
    resolveName: memoizeByKey(name => resolveName(name, merchants)),
  };
}

/**
 * Returns the form in which queries and names are compared: normalised words
 * joined by spaces. Text without words, such as an emoji, is kept.
 */
export function getSearchText(text: string): string {
  return splitIntoWords(text).join(' ') || normalizeText(text);
}

function resolveName(
  name: string,
  merchants: readonly Merchant[],
): ResolvedName {
  const searchText = getSearchText(name);
  const {
    kinds,
    mentionedKinds = kinds,
    partlyCoveredIds = [],
  } = resolveCoverage(name, merchants);
  const {keys, narrowestKeys, isQualified} = parseCategoryName(name);
  const isKnown = kinds.length > 0;
  return {
    searchText,
    includedText: removeExclusions(searchText),
    words: searchText.split(' '),
    kinds: isKnown ? kinds : [createNameKind(name, searchText)],
    mentionedKinds,
    excludedIds: listExcludedIds(name, merchants),
    partlyCoveredIds: [
      ...partlyCoveredIds,
      ...keys.filter(key => !narrowestKeys.includes(key)),
    ],
    isBaseRate: kinds.some(({id}) => id === ALL_PURCHASES_KEY),
    isMerchantOffer: isKnown && kinds.every(({type}) => type === 'merchant'),
    isFreeText:
      !isKnown &&
      !isQualified &&
      partlyCoveredIds.length === 0 &&
      !PROPER_NOUN.test(name),
  };
}

function resolveCoverage(
  name: string,
  merchants: readonly Merchant[],
): Coverage {
  const categoryKinds = createCategoryKinds(
    parseCategoryName(name).narrowestKeys,
  );
  if (categoryKinds.length > 0 && findExactTerm(splitIntoWords(name))) {
    return {kinds: categoryKinds};
  }
  const merchant = findMerchant(name, merchants);
  if (merchant) {
    return {kinds: [createMerchantKind(merchant)]};
  }
  const namedMerchants = listNamedMerchants(name, merchants);
  if (namedMerchants.length === 0) {
    return {kinds: categoryKinds};
  }
  const merchantKinds = namedMerchants.map(createMerchantKind);
  const partlyCoveredIds = merchantKinds.map(({id}) => id);
  if (isNarrowerThan(name, namedMerchants)) {
    return {kinds: categoryKinds, partlyCoveredIds};
  }
  const mentionedKinds = [...categoryKinds, ...merchantKinds];
  return isSubBrandOf(name, namedMerchants)
    ? {kinds: categoryKinds, mentionedKinds, partlyCoveredIds}
    : {kinds: mentionedKinds};
}

function listExcludedIds(
  name: string,
  merchants: readonly Merchant[],
): string[] {
  const merchantIds = splitCategoryName(name)
    .exclusions.flatMap(words => listNamedMerchants(words.join(' '), merchants))
    .map(merchant => createMerchantKind(merchant).id);
  return [...parseCategoryName(name).excludedKeys, ...merchantIds];
}

function listNamedMerchants(
  text: string,
  merchants: readonly Merchant[],
): KnownMerchant[] {
  const candidates = splitIntoWords(text).flatMap(word =>
    searchMerchants(word.slice(0, UNINFLECTED_PREFIX_LENGTH), merchants),
  );
  return [...new Set(candidates)].filter(candidate =>
    isMerchantNamedBy(candidate, text),
  );
}
