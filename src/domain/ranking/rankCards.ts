import {searchMerchants} from '../merchant/searchMerchants';
import {
  type Classification,
  classifyCategories,
} from './classification/classifyCategories';
import {
  type CategoryIndex,
  getCategoryIndex,
  type RankingData,
} from './indexing/categoryIndex';
import {
  createMerchantKind,
  isSavedMerchant,
  type PurchaseKind,
  type Target,
} from './purchaseKind';
import {resolveQuery} from './query/resolveQuery';

const MAX_SUGGESTION_COUNT = 8;

export interface Ranking extends Classification {
  /**
   * What the query was ranked as: a code, a merchant, a category's own name or
   * standard categories. The likeliest is first.
   */
  targets: readonly PurchaseKind[];
  /** Completions of a partly typed query, the user's own first. */
  suggestions: PurchaseKind[];
  /** Whether the text resembles no category, merchant or name. */
  isUnrecognized: boolean;
}

const EMPTY_RANKING: Ranking = {
  bestMatch: null,
  matches: [],
  possibleMatches: [],
  baseRates: [],
  inactiveMatches: [],
  isAmbiguous: false,
  hasNoCategory: false,
  targets: [],
  suggestions: [],
  isUnrecognized: false,
};

/** Ranks the cards for a category, merchant or MCC as typed. See docs/ranking.md. */
export function rankCards({
  query,
  ...data
}: RankingData & {query: string}): Ranking {
  const index = getCategoryIndex(data);
  const target = resolveQuery(index, query);
  if (!target) {
    return EMPTY_RANKING;
  }
  const classification = classifyCategories(index, target);
  const completions =
    target.isTerm && classification.isAmbiguous
      ? target.kinds
      : listCompletions(index, target);
  return {
    ...classification,
    targets: target.kinds,
    suggestions: completions.filter(isSuggested).slice(0, MAX_SUGGESTION_COUNT),
    isUnrecognized: target.kinds.length === 0,
  };
}

/** A whole term may still be the start of a saved merchant: "coffee", "Coffee Spot". */
function listCompletions(
  {merchants}: CategoryIndex,
  {isTerm, nameText, completions = []}: Target,
): readonly PurchaseKind[] {
  return isTerm && nameText && merchants.length > 0
    ? searchMerchants(nameText, merchants)
        .map(createMerchantKind)
        .filter(isSavedMerchant)
    : completions;
}

function isSuggested({type, standardCategory}: PurchaseKind): boolean {
  return type !== 'category' || standardCategory?.isSuggested === true;
}
