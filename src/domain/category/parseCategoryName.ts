import {
  findBundledMerchant,
  hasBundledMerchant,
} from '../merchant/bundledMerchants';
import {splitIntoWords} from '../text/normalizeText';
import {type CategoryTerm, findExactTerm} from './categoryTerms';
import {findInflectedTerm} from './findInflectedTerm';
import {memoizeByName} from './memoizeByName';
import {hasPurchaseChannel, isPaymentMethod} from './purchaseChannels';
import {type Phrase, splitCategoryName} from './splitCategoryName';
import {ALL_PURCHASES_KEY} from './standardCategories';

interface ParsedCategoryName {
  keys: readonly string[];
  /** The categories that the name rules out: fuel in "Всё, кроме АЗС". */
  excludedKeys: readonly string[];
  isPortalLimited: boolean;
}

interface Conjunct {
  phrase: Phrase;
  term?: CategoryTerm;
  /** The words that narrow `term`, from their preposition on: "at Costco". */
  qualifier?: Phrase;
}

const QUALIFIER_PREPOSITION =
  /^(?:at|in|on|from|with|by|through|thru|via|using|в|во|на|по|за|с|со|от|из|при|через)$/;

/** Bounds the work on a pasted query. A category's name has 40 characters. */
const MAX_NAME_LENGTH = 200;

const NO_CATEGORY: ParsedCategoryName = {
  keys: [],
  excludedKeys: [],
  isPortalLimited: false,
};

/** Works out what a bank's category name covers. Results are cached. */
export const parseCategoryName = memoizeByName((name): ParsedCategoryName => {
  const term = findExactTerm(splitIntoWords(name));
  if (term) {
    return {...NO_CATEGORY, keys: term.keys};
  }
  return name.length > MAX_NAME_LENGTH || findBundledMerchant(name)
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
    [...qualifiers, ...unknownRemarks].some(hasPurchaseChannel) ||
    hasChannelConjunct(conjuncts);
  if (
    !isPortalLimited &&
    (qualifiers.length > 0 || isShopLimited(conjuncts, unknownRemarks))
  ) {
    return NO_CATEGORY;
  }

  const canBeBaseRate =
    !isPortalLimited && unknownRemarks.length === 0 && conjuncts.length === 1;
  const excludedKeys = exclusions.flatMap(
    phrase => findInflectedTerm(phrase)?.keys ?? [],
  );
  const keys = listCoveredKeys(conjuncts).filter(key =>
    key === ALL_PURCHASES_KEY ? canBeBaseRate : !excludedKeys.includes(key),
  );
  return {keys, excludedKeys, isPortalLimited};
}

function parseConjuncts(phrases: Phrase[]): Conjunct[] {
  return phrases.map((phrase, index) => {
    const term =
      findEllipticalTerm(phrase, phrases[index - 1], phrases[index + 1]) ??
      findInflectedTerm(phrase);
    return term ? {phrase, term} : parseQualifiedConjunct(phrase);
  });
}

/**
 * Finds a term that `phrase` forms with a neighbour: a fixed pair ("gas and
 * electric"), or one with a shared first or last word ("доставка еды и
 * продуктов", "home and car insurance").
 */
function findEllipticalTerm(
  phrase: Phrase,
  previous: Phrase = [],
  next: Phrase = [],
): CategoryTerm | undefined {
  return [
    ...['and', 'и'].flatMap(conjunction => [
      [...previous, conjunction, ...phrase],
      [...phrase, conjunction, ...next],
    ]),
    [...previous.slice(0, -1), ...phrase],
    [...phrase, ...next.slice(1)],
  ]
    .filter(words => words.length > phrase.length)
    .map(findExactTerm)
    .find(Boolean);
}

function parseQualifiedConjunct(phrase: Phrase): Conjunct {
  for (let index = 1; index < phrase.length; index++) {
    const term =
      QUALIFIER_PREPOSITION.test(phrase[index] ?? '') &&
      findInflectedTerm(phrase.slice(0, index));
    if (term) {
      return {phrase, term, qualifier: phrase.slice(index)};
    }
  }
  return {phrase};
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

/** A shop limits "Одежда и обувь Lamoda"; in "Gas and Target" it is a second offer. */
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

function listCoveredKeys(conjuncts: Conjunct[]): string[] {
  const terms = conjuncts.flatMap(({term}) => term ?? []);
  // A keyword beside an unknown conjunct is part of a shop's name: "Coffee & Co".
  const isFullyKnown = terms.length === conjuncts.length;
  const keys = terms
    .filter(term => isFullyKnown || !term.isKeyword)
    .flatMap(term => term.keys);
  return [...new Set(keys)];
}
