import {classifyCategories} from './classification/classifyCategories';
import {getCategoryIndex, type RankingData} from './indexing/categoryIndex';
import type {PurchaseKind} from './purchaseKind';
import type {Ranking} from './rankCards';

/**
 * Ranks the cards for a picked `kind`. Its name as a query could mean something
 * else: a saved merchant may be called "Bakery".
 */
export function rankCardsByKind(
  kind: PurchaseKind,
  data: RankingData,
): Ranking {
  return {
    ...classifyCategories(getCategoryIndex(data), {kinds: [kind]}),
    targets: [kind],
    suggestions: [],
    isUnrecognized: false,
  };
}
