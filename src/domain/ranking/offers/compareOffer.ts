import type {CashbackCategory} from '../../category/category';
import {memoizeLastCall} from '../../collections/memoizeLastCall';
import {
  findLowestRate,
  indexBestCategories,
  listOfferSegments,
  type Offer,
} from './spendingSegments';

/** How an offer compares with `category`, the other cards' best rate for the same purchases. */
export type OfferComparison =
  | {type: 'notCovered'}
  | {type: 'higherRate'; category: CashbackCategory; percentGain: number}
  | {type: 'sameRate' | 'lowerRate'; category: CashbackCategory};

const getBestCategories = memoizeLastCall(indexBestCategories);

/**
 * Compares `offer` with the other cards' active rates, base rates included. An
 * offer for several kinds of purchase is compared where it gains most.
 */
export function compareOffer({
  offer,
  otherCardCategories,
}: {
  offer: Offer;
  otherCardCategories: readonly CashbackCategory[];
}): OfferComparison {
  const category = findLowestRate(
    getBestCategories(otherCardCategories),
    listOfferSegments(offer),
  );
  if (!category) {
    return {type: 'notCovered'};
  }
  const percentGain = Math.round((offer.percent - category.percent) * 10) / 10;
  if (percentGain > 0) {
    return {type: 'higherRate', category, percentGain};
  }
  return {type: percentGain === 0 ? 'sameRate' : 'lowerRate', category};
}
