import type {CashbackCategory} from '@domain/category/category';
import {
  addScreenshots,
  parseScreenshot,
} from '@domain/screenshot/review/addScreenshots';
import {buildReviewContext} from '@domain/screenshot/review/resolveRow';
import {createReview, type Review} from '@domain/screenshot/review/review';
import type {ReviewRow, RowEdits} from '@domain/screenshot/review/reviewRow';
import {CURRENT_MONTH} from './factories';

/** The default card and month of `buildCategory`. */
const TARGET = {cardId: 'card', month: CURRENT_MONTH};

export function addScreenshot(review: Review, ...lines: string[]): Review {
  return addScreenshots(
    review,
    [parseScreenshot('file:///a.png', lines)],
    CURRENT_MONTH,
  );
}

/** Returns the review of one screenshot. Row ids count from 1. */
export function buildReview(...lines: string[]): Review {
  return addScreenshot(createReview(TARGET), ...lines);
}

export function buildReviewRow(line: string, edits: RowEdits = {}): ReviewRow {
  return {...buildReview(line).rows[0], edits};
}

export function buildContext(...categories: CashbackCategory[]) {
  return buildReviewContext(categories, TARGET);
}
