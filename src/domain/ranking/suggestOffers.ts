import type {CashbackCategory} from '../category/category';
import {
  findSegmentRate,
  indexBestCategories,
  listOfferSegments,
  type Offer,
  recordHighestRate,
  type SpendingSegment,
} from './offers/spendingSegments';

export interface OfferChoice<Candidate extends Offer> {
  offers: readonly Candidate[];
  /** How many offers the bank lets the user choose. */
  selectionLimit: number;
  /** The same month's categories on the user's other cards. */
  otherCardCategories: readonly CashbackCategory[];
}

/**
 * Returns up to `selectionLimit` of `offers`, best first. Each adds most to
 * the other cards and the offers before it; one that adds nothing is left out.
 */
export function suggestOffers<Candidate extends Offer>({
  offers,
  selectionLimit,
  otherCardCategories,
}: OfferChoice<Candidate>): Candidate[] {
  const rateById = new Map<string, Offer>(
    indexBestCategories(otherCardCategories),
  );
  const candidates = offers.map(offer => ({
    offer,
    segments: listOfferSegments(offer),
  }));
  const chosenOffers: Candidate[] = [];
  while (chosenOffers.length < selectionLimit) {
    const [best] = candidates
      .map(({offer, segments}) => ({
        offer,
        segments,
        gain: computeGain(offer.percent, segments, rateById),
      }))
      .filter(({gain}) => gain > 0)
      .sort((first, second) => second.gain - first.gain);
    if (!best) {
      break;
    }
    chosenOffers.push(best.offer);
    recordHighestRate(rateById, best.segments, best.offer);
  }
  return chosenOffers;
}

function computeGain(
  percent: number,
  segments: readonly SpendingSegment[],
  rateById: ReadonlyMap<string, Offer>,
): number {
  return segments.reduce((gain, segment) => {
    const currentPercent = findSegmentRate(rateById, segment)?.percent ?? 0;
    return gain + Math.max(percent - currentPercent, 0) * segment.weight;
  }, 0);
}
