import {findExactTerm} from '../category/categoryTerms';
import {findInflectedTerm} from '../category/findInflectedTerm';
import {memoizeByName} from '../category/memoizeByName';
import {parseCategoryName} from '../category/parseCategoryName';
import {ALL_PURCHASES_KEY} from '../category/standardCategories';
import {stemRussianWord} from '../category/stemWord';
import type {Merchant} from '../merchant/merchant';
import {
  findMerchant,
  isMerchantNamedBy,
  type KnownMerchant,
  searchMerchants,
} from '../merchant/searchMerchants';
import {normalizeText, splitIntoWords} from '../text/normalizeText';
import {
  createCategoryKinds,
  createMerchantKind,
  createNameKind,
  type PurchaseKind,
  removeDuplicateKinds,
} from './purchaseKind';

/** A capitalised word after the first, as in "Аптека Вита". */
const PROPER_NOUN = /\P{L}\p{Lu}/u;

export interface ResolvedName {
  searchText: string;
  words: readonly string[];
  /** The standard categories and merchants covered, or else the name itself. */
  kinds: readonly PurchaseKind[];
  /** The standard categories that the name rules out: fuel in "All except fuel". */
  excludedKeys: readonly string[];
  isBaseRate: boolean;
  /** Whether the name covers particular merchants and nothing else. */
  isMerchantOffer: boolean;
  /** Whether the name has no known meaning and does not look like a merchant's. */
  isFreeText: boolean;
}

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
    resolveName: memoizeByName(name => resolveName(name, merchants)),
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
  const kinds = listNamedKinds(name, merchants);
  const isKnown = kinds.length > 0;
  return {
    searchText,
    words: searchText.split(' '),
    kinds: isKnown ? kinds : [createNameKind(name, searchText)],
    excludedKeys: parseCategoryName(name).excludedKeys,
    isBaseRate: kinds.some(({id}) => id === ALL_PURCHASES_KEY),
    isMerchantOffer: isKnown && kinds.every(({type}) => type === 'merchant'),
    isFreeText: !isKnown && !PROPER_NOUN.test(name),
  };
}

function listNamedKinds(
  name: string,
  merchants: readonly Merchant[],
): PurchaseKind[] {
  const words = splitIntoWords(name);
  const categoryKinds = createCategoryKinds(parseCategoryName(name).keys);
  if (findExactTerm(words)) {
    return categoryKinds;
  }
  const merchant = findMerchant(name, merchants);
  if (merchant) {
    return [createMerchantKind(merchant)];
  }
  const namedMerchants = words
    .flatMap(word => searchMerchants(stemRussianWord(word), merchants))
    .filter(candidate => isMerchantNamedBy(candidate, name));
  return isNarrowerThan(name, namedMerchants)
    ? categoryKinds
    : removeDuplicateKinds([
        ...categoryKinds,
        ...namedMerchants.map(createMerchantKind),
      ]);
}

/** Whether `name` covers only some purchases at `merchants`: "Gas at Costco", "Ашан онлайн". */
function isNarrowerThan(
  name: string,
  merchants: readonly KnownMerchant[],
): boolean {
  const {keys, isPortalLimited} = parseCategoryName(name);
  const coveredKeys = [
    ...keys,
    ...merchants.map(({categoryKey}) => categoryKey),
    ALL_PURCHASES_KEY,
  ];
  const merchantWords = merchants
    .flatMap(({spellings}) => spellings)
    .flatMap(splitIntoWords);
  return (
    isPortalLimited ||
    splitIntoWords(name)
      .filter(word => !merchantWords.includes(word))
      .flatMap(word => findInflectedTerm([word]) ?? [])
      .some(term => !term.keys.some(key => coveredKeys.includes(key)))
  );
}
