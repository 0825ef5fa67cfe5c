import {type OfferChoice, suggestOffers} from '../suggestOffers';
import {compareOffer, type OfferComparison} from './compareOffer';
import {
  findLowestRate,
  listOfferSegments,
  type Offer,
  recordHighestRate,
} from './spendingSegments';

export type OfferReason =
  | OfferComparison
  | {type: 'rarelyBought'}
  | {type: 'coveredByOffer'; offer: Offer};

export interface ExplainedOffer<Candidate extends Offer> {
  offer: Candidate;
  isChosen: boolean;
  reason: OfferReason;
}

/** Returns every offer, in the order given, with why `suggestOffers` chose it or did not. */
export function explainOffers<Candidate extends Offer>(
  choice: OfferChoice<Candidate>,
): ExplainedOffer<Candidate>[] {
  const {offers, otherCardCategories} = choice;
  const chosenOffers = suggestOffers(choice);
  const chosenOfferByRateId = new Map<string, Offer>();
  for (const offer of chosenOffers) {
    recordHighestRate(chosenOfferByRateId, listOfferSegments(offer), offer);
  }
  return offers.map(offer => {
    const isChosen = chosenOffers.includes(offer);
    const comparison = compareOffer({offer, otherCardCategories});
    const hasGain =
      comparison.type === 'notCovered' || comparison.type === 'higherRate';
    const omissionReason =
      hasGain && !isChosen
        ? findOmissionReason(offer, chosenOfferByRateId)
        : null;
    return {offer, isChosen, reason: omissionReason ?? comparison};
  });
}

function findOmissionReason(
  offer: Offer,
  chosenOfferByRateId: ReadonlyMap<string, Offer>,
): OfferReason | null {
  const segments = listOfferSegments(offer);
  const coveringOffer = findLowestRate(chosenOfferByRateId, segments);
  if (coveringOffer && coveringOffer.percent >= offer.percent) {
    return {type: 'coveredByOffer', offer: coveringOffer};
  }
  return segments.every(({isRare}) => isRare) ? {type: 'rarelyBought'} : null;
}
