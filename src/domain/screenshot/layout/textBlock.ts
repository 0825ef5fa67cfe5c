import {
  type Box,
  getCenterY,
  getVerticalGap,
  isSameColumn,
  isSameRow,
} from '../geometry/box';

/** Text that belongs together: a phrase on one line, or a paragraph of such phrases. */
export interface TextBlock extends Box {
  text: string;
  /** Estimated, in pixels. Distances named "em" are multiples of it. */
  fontSize: number;
}

const ALIGNMENT_TOLERANCE_EM = 0.5;

export function isAligned(first: TextBlock, second: Box): boolean {
  return isSameColumn(first, second, ALIGNMENT_TOLERANCE_EM * first.fontSize);
}

/** Whether `lower` is aligned under `upper`, at most `maxGapEm` away. */
export function isStacked(
  upper: TextBlock,
  lower: TextBlock,
  maxGapEm: number,
): boolean {
  return (
    getCenterY(lower) > getCenterY(upper) &&
    getVerticalGap(upper, lower) <= maxGapEm * upper.fontSize &&
    !isSameRow(upper, lower) &&
    isAligned(upper, lower)
  );
}

/** Returns the smaller font size divided by the larger one. */
export function getFontSizeRatio(first: TextBlock, second: TextBlock): number {
  return (
    Math.min(first.fontSize, second.fontSize) /
    Math.max(first.fontSize, second.fontSize)
  );
}
