import type {CashbackCategory} from '../category/category';
import {resolveNarrowestKeys} from '../category/resolveCategoryKeys';
import {getTypicalMccList} from '../mcc/getTypicalMccList';
import {
  countMccChips,
  countMccCodes,
  includesMccCode,
  type MccList,
  mergeMccLists,
} from '../mcc/mccList';
import {getCategoryIndex, type RankingData} from './indexing/categoryIndex';

interface CodeAddition {
  /** The category's own codes and the added one. */
  mccList: MccList;
  /**
   * A category without codes matches all its typical ones, and a first code
   * ends that. This list keeps them. Null when nothing would be lost.
   */
  typicalMccList: MccList | null;
}

/**
 * Returns the categories to which `code` can be added. A first code would limit
 * a base rate to that code, and extend a merchant's offer to other merchants.
 */
export function listCategoriesAcceptingCode(
  code: string,
  data: RankingData,
): CashbackCategory[] {
  const {resolveName} = getCategoryIndex(data);
  return data.categories.filter(category => {
    const {isBaseRate, isMerchantOffer} = resolveName(category.name);
    return countMccChips(category) > 0
      ? !includesMccCode(category, code)
      : !isBaseRate && !isMerchantOffer;
  });
}

export function planCodeAddition(
  code: string,
  category: CashbackCategory,
): CodeAddition {
  const mccList = mergeMccLists(category, {mccCodes: [code], mccRanges: []});
  const typicalMccList = mergeMccLists(
    mccList,
    getTypicalMccList(resolveNarrowestKeys(category.name)),
  );
  const isNarrowing =
    countMccChips(category) === 0 && countMccCodes(typicalMccList) > 1;
  return {mccList, typicalMccList: isNarrowing ? typicalMccList : null};
}
