import {memoizeByKey} from '../../collections/memoizeByKey';
import {
  findBundledMerchant,
  hasBundledMerchant,
  isVerbatimSpelling,
} from '../../merchant/bundledMerchants';
import {splitIntoWords} from '../../text/normalizeText';
import {ALL_PURCHASES_KEY} from '../standardCategories';
import {getSubcategory} from '../subcategories';
import {type CategoryTerm, findExactTerm} from './categoryTerms';
import {findInflectedTerm} from './findInflectedTerm';
import {type Conjunct, parseConjuncts} from './parseConjuncts';
import {hasPurchaseChannel, isPaymentMethod} from './purchaseChannels';
import {hasRestriction} from './restrictions';
import {type Phrase, splitCategoryName} from './splitCategoryName';

interface ParsedCategoryName {
  keys: readonly string[];
  /** `keys`, with its subcategories in place of a category that is covered in part. */
  narrowestKeys: readonly string[];
  /** The categories that the name rules out: fuel in "Всё, кроме АЗС". */
  excludedKeys: readonly string[];
  isPortalLimited: boolean;
  /** Whether `keys` is empty because a merchant or unknown words limit them: "Такси в аэропорт". */
  isQualified: boolean;
}

/** Bounds the work on a pasted query. A category's name has at most 40 characters. */
const MAX_PARSED_LENGTH = 200;

const NO_CATEGORY: ParsedCategoryName = {
  keys: [],
  narrowestKeys: [],
  excludedKeys: [],
  isPortalLimited: false,
  isQualified: false,
};

/** Determines what a bank's category name covers. Results are cached. */
export const parseCategoryName = memoizeByKey((name): ParsedCategoryName => {
  const term = findExactTerm(splitIntoWords(name));
  // "METRO" is the merchant, and "Metro" is public transport.
  if (term && !isVerbatimSpelling(name)) {
    return {...NO_CATEGORY, keys: term.keys, narrowestKeys: term.narrowestKeys};
  }
  return name.length > MAX_PARSED_LENGTH || findBundledMerchant(name)
    ? NO_CATEGORY
    : parseCompoundName(name);
});

function parseCompoundName(name: string): ParsedCategoryName {
  const {remarks, exclusions, conjuncts: phrases} = splitCategoryName(name);
  const conjuncts = parseConjuncts(phrases);
  const qualifiers = conjuncts.flatMap(({qualifier}) =>
    qualifier ? [qualifier] : [],
  );
  const unknownRemarks = remarks.filter(remark => !findInflectedTerm(remark));

  const isPortalLimited =
    qualifiers.some(isChannelQualifier) ||
    unknownRemarks.some(hasPurchaseChannel) ||
    hasChannelConjunct(conjuncts) ||
    isRestricted(conjuncts, remarks);
  if (
    !isPortalLimited &&
    (qualifiers.length > 0 || isShopLimited(conjuncts, unknownRemarks))
  ) {
    return {...NO_CATEGORY, isQualified: true};
  }

  const canBeBaseRate =
    !isPortalLimited && unknownRemarks.length === 0 && conjuncts.length === 1;
  const excludedKeys = listExcludedKeys(exclusions, conjuncts);
  const terms = listCoveredTerms(conjuncts);
  const keys = [...new Set(terms.flatMap(term => term.keys))].filter(key =>
    key === ALL_PURCHASES_KEY ? canBeBaseRate : !excludedKeys.includes(key),
  );
  const narrowestKeys = keys.flatMap(key => narrowKey(key, terms));
  return {...NO_CATEGORY, keys, narrowestKeys, excludedKeys, isPortalLimited};
}

/** "Via Instacart" reads like a channel, but names a merchant. */
function isChannelQualifier(qualifier: Phrase): boolean {
  return (
    hasPurchaseChannel(qualifier) &&
    !findBundledMerchant(qualifier.slice(1).join(' '))
  );
}

/** "PayPal" alone is a limit; in "Gas and PayPal" it is a second offer. */
function hasChannelConjunct(conjuncts: Conjunct[]): boolean {
  const hasTerm = conjuncts.some(({term}) => term);
  return conjuncts.some(
    ({phrase, term}) =>
      !term &&
      hasPurchaseChannel(phrase) &&
      !(hasTerm && isPaymentMethod(phrase)),
  );
}

/** "(online)" restricts a category; "(in store and online)" does not. */
function isRestricted(conjuncts: Conjunct[], remarks: Phrase[]): boolean {
  const hasRestrictingRemark =
    remarks.length > 0 && remarks.every(hasRestriction);
  return conjuncts.some(
    ({term, qualifier = []}) =>
      term && (hasRestrictingRemark || hasRestriction(qualifier)),
  );
}

/** A merchant limits "Одежда и обувь Lamoda"; in "Gas and Target" it is a second offer. */
function isShopLimited(conjuncts: Conjunct[], remarks: Phrase[]): boolean {
  return (
    remarks.some(hasBundledMerchant) ||
    conjuncts.some(
      ({phrase, term}) =>
        !term &&
        hasBundledMerchant(phrase) &&
        !findBundledMerchant(phrase.join(' ')),
    )
  );
}

/** A category that is named outright stays: "Restaurants, excluding bars". */
function listExcludedKeys(
  exclusions: Phrase[],
  conjuncts: Conjunct[],
): string[] {
  const namedKeys = conjuncts.flatMap(({term}) =>
    term?.keys.length === 1 ? term.keys : [],
  );
  return exclusions
    .flatMap(phrase => findInflectedTerm(phrase)?.keys ?? [])
    .filter(key => !namedKeys.includes(key));
}

function listCoveredTerms(conjuncts: Conjunct[]): CategoryTerm[] {
  const terms = conjuncts.flatMap(({term}) => term ?? []);
  // A keyword beside an unknown conjunct is part of a merchant's name: "Coffee & Co".
  const isFullyKnown = terms.length === conjuncts.length;
  return terms.filter(term => isFullyKnown || !term.isKeyword);
}

/** The whole category absorbs its subcategories: "Restaurants and bars". */
function narrowKey(categoryKey: string, terms: CategoryTerm[]): string[] {
  const keys = new Set(terms.flatMap(term => term.narrowestKeys));
  return keys.has(categoryKey)
    ? [categoryKey]
    : [...keys].filter(key => getSubcategory(key)?.categoryKey === categoryKey);
}
