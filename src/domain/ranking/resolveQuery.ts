import {getCategoryTerms} from '../category/categoryTerms';
import {ALL_PURCHASES_KEY} from '../category/standardCategories';
import {mccCodeSchema} from '../mcc/mccCode';
import {findMerchant, searchMerchants} from '../merchant/searchMerchants';
import {splitIntoWords} from '../text/normalizeText';
import type {CategoryIndex} from './categoryIndex';
import {matchKind} from './matchCategories';
import {
  createCategoryKinds,
  createCodeKind,
  createMerchantKind,
  type PurchaseKind,
  removeDuplicateKinds,
} from './purchaseKind';
import {findCategoryTerm, toSearchText} from './searchText';

/** Digits, optionally labelled as on a statement: "MCC 5411", "МСС-код: 5411". */
const CODE_QUERY = /^(?:mcc|мсс)? ?(?:code|код)? ?(\d+)$/;

export interface Target {
  /** What the query may mean, the likeliest first. Empty when it is not recognised. */
  kinds: readonly PurchaseKind[];
  /** Whether the query is a standard term, which asks for all its `kinds` at once. */
  isTerm?: boolean;
  /** Search text that also matches as whole words in a category's name. */
  nameText?: string;
  /** What a partly typed query may become, the user's own first. */
  completions?: readonly PurchaseKind[];
}

/** Returns null when there is nothing to rank: no words, or an incomplete code. */
export function resolveQuery(
  index: CategoryIndex,
  query: string,
): Target | null {
  const searchText = toSearchText(query);
  const digits = CODE_QUERY.exec(searchText)?.[1];
  if (digits && mccCodeSchema.safeParse(digits).success) {
    return {kinds: [createCodeKind(digits)]};
  }
  const target = resolveExactText(index, searchText);
  if (target || digits || splitIntoWords(searchText).length === 0) {
    return target;
  }
  return resolvePartialText(index, searchText);
}

function resolveExactText(
  index: CategoryIndex,
  searchText: string,
): Target | null {
  const term = findCategoryTerm(searchText);
  if (term) {
    return {
      kinds: createCategoryKinds(term.keys),
      isTerm: true,
      nameText: searchText,
    };
  }
  const merchant = findMerchant(searchText, index.merchants);
  if (merchant) {
    return {kinds: [createMerchantKind(merchant)]};
  }
  const name = index.nameBySearchText.get(searchText);
  return name ? {kinds: name.kinds, nameText: searchText} : null;
}

function resolvePartialText(index: CategoryIndex, searchText: string): Target {
  const merchantKinds = searchMerchants(searchText, index.merchants).map(
    createMerchantKind,
  );
  const savedKinds = merchantKinds.filter(isSavedMerchant);
  const wordPrefix = ` ${searchText}`;
  const prefixKinds = searchKinds(
    index,
    text => text.startsWith(searchText) || text.includes(wordPrefix),
  );
  // A saved merchant is a likelier meaning than any bundled one.
  let kinds = [
    ...savedKinds,
    ...filterMatchedKinds(
      index,
      savedKinds.length > 0 ? prefixKinds : [...prefixKinds, ...merchantKinds],
    ),
  ];
  if (kinds.length === 0) {
    kinds = filterMatchedKinds(
      index,
      searchKinds(index, text => text.includes(searchText)),
    );
  }
  const completions = removeDuplicateKinds([
    ...kinds,
    ...prefixKinds,
    ...merchantKinds,
  ]);
  return {
    kinds: kinds.length > 0 ? removeDuplicateKinds(kinds) : completions,
    completions,
  };
}

/** Returns the kinds of the terms and category names whose search text satisfies `isMatch`. */
function searchKinds(
  index: CategoryIndex,
  isMatch: (searchText: string) => boolean,
): PurchaseKind[] {
  const keys = new Set(
    getCategoryTerms()
      .filter(({text}) => isMatch(text))
      .flatMap(term => term.keys),
  );
  const nameKinds = [...index.nameBySearchText.values()]
    .filter(
      ({searchText, kinds}) =>
        // A matched term tells which part of "Taxi and car sharing" is meant.
        isMatch(searchText) && !kinds.some(({id}) => keys.has(id)),
    )
    .flatMap(({kinds}) => kinds);
  return [...createCategoryKinds([...keys]), ...nameKinds];
}

function filterMatchedKinds(
  index: CategoryIndex,
  kinds: readonly PurchaseKind[],
): PurchaseKind[] {
  return kinds.filter(kind =>
    kind.id === ALL_PURCHASES_KEY
      ? index.baseRateEntries.length > 0
      : matchKind(index, kind).length > 0,
  );
}

function isSavedMerchant(kind: PurchaseKind): boolean {
  return kind.type === 'merchant' && kind.merchant.savedMerchant !== null;
}
