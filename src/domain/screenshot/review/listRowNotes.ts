import type {CashbackCategory} from '../../category/category';
import {
  hasChangedFields,
  type ImportedRow,
} from '../../category/changes/importCategories';
import {compareOffer} from '../../ranking/offers/compareOffer';
import type {
  ExplainedOffer,
  OfferReason,
} from '../../ranking/offers/explainOffers';
import type {Offer} from '../../ranking/offers/spendingSegments';
import type {ResolvedRow, ReviewContext} from './resolveRow';

export type RowNote =
  | OfferReason
  | {type: 'bestRate' | 'rounded'}
  | {
      type: 'betterCard' | 'existing' | 'unchanged' | 'updated';
      category: CashbackCategory;
    };

/** Returns what matters about a valid row. `explanation` comes from "Help me choose". */
export function listRowNotes(
  {importedRow, existingCategory, isChecked, isRounded}: ResolvedRow,
  context: ReviewContext,
  explanation?: ExplainedOffer<Offer>,
): RowNote[] {
  if (!importedRow) {
    return [];
  }
  const notes: RowNote[] = [];
  if (explanation && isSameOffer(explanation.offer, importedRow)) {
    notes.push(explanation.reason);
  } else if (!existingCategory && importedRow.status === 'active') {
    notes.push(compareWithOtherCards(importedRow, context));
  }
  if (existingCategory) {
    notes.push({
      type: isChecked
        ? getSaveEffect(existingCategory, importedRow)
        : 'existing',
      category: existingCategory,
    });
  }
  if (isRounded) {
    notes.push({type: 'rounded'});
  }
  return notes;
}

function compareWithOtherCards(
  offer: ImportedRow,
  {otherCardCategories}: ReviewContext,
): RowNote {
  const comparison = compareOffer({offer, otherCardCategories});
  if (comparison.type === 'lowerRate') {
    return {type: 'betterCard', category: comparison.category};
  }
  return comparison.type === 'sameRate' ? comparison : {type: 'bestRate'};
}

function getSaveEffect(category: CashbackCategory, row: ImportedRow) {
  return hasChangedFields(category, row) ? 'updated' : 'unchanged';
}

function isSameOffer(first: Offer, second: Offer): boolean {
  return (
    first.name === second.name &&
    first.percent === second.percent &&
    first.status === second.status
  );
}
