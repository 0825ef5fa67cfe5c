import type {CashbackCategory} from '../../category/category';
import {explainOffers} from '../../ranking/offers/explainOffers';
import {buildReviewContext, resolveRow} from './resolveRow';
import {type Review, setCheckedRows, type Suggestion} from './review';
import {isOfferRow, isRowChecked, type ReviewRow} from './reviewRow';

/** A line of other text takes part once it is checked, even if a suggestion then unchecks it. */
export function listSuggestibleRows({rows, suggestion}: Review): ReviewRow[] {
  return rows.filter(
    row =>
      isOfferRow(row) ||
      isRowChecked(row) ||
      suggestion?.explanationByRowId.has(row.id),
  );
}

/** Checks the `selectionLimit` valid rows that add most, and records each row's reason. */
export function suggestRows(
  review: Review,
  selectionLimit: number,
  categories: CashbackCategory[],
): Review {
  const context = buildReviewContext(categories, review.target);
  const offers = listSuggestibleRows(review).flatMap(row => {
    const {importedRow} = resolveRow(row, context);
    return importedRow ? {...importedRow, rowId: row.id} : [];
  });
  const explanations = explainOffers({
    offers,
    selectionLimit,
    otherCardCategories: context.otherCardCategories,
  });
  const chosenRowIds = explanations
    .filter(({isChosen}) => isChosen)
    .map(({offer}) => offer.rowId);
  const explanationByRowId = new Map(
    explanations.map(explanation => [explanation.offer.rowId, explanation]),
  );
  return {
    ...setCheckedRows(review, chosenRowIds),
    suggestion: {selectionLimit, explanationByRowId},
  };
}

/** Whether an offer was not chosen although `selectionLimit` was not reached, because it adds nothing. */
export function hasUnusedPicks({
  selectionLimit,
  explanationByRowId,
}: Suggestion): boolean {
  const explanations = [...explanationByRowId.values()];
  const chosenCount = explanations.filter(({isChosen}) => isChosen).length;
  return chosenCount < Math.min(selectionLimit, explanations.length);
}
