/** A rectangle in pixels, origin top-left. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getRight(box: Box): number {
  return box.left + box.width;
}

export function getBottom(box: Box): number {
  return box.top + box.height;
}

export function getCenterX(box: Box): number {
  return box.left + box.width / 2;
}

export function getCenterY(box: Box): number {
  return box.top + box.height / 2;
}

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(first: Box, second: Box): number {
  return (
    Math.max(first.left, second.left) -
    Math.min(getRight(first), getRight(second))
  );
}

/** Negative when the boxes overlap vertically. */
export function getVerticalGap(first: Box, second: Box): number {
  return (
    Math.max(first.top, second.top) -
    Math.min(getBottom(first), getBottom(second))
  );
}

/** Zero when the boxes touch or overlap. */
export function getDistance(first: Box, second: Box): number {
  return (
    Math.max(0, getHorizontalGap(first, second)) +
    Math.max(0, getVerticalGap(first, second))
  );
}

/** Whether the boxes share more than half of the shorter one's height. */
export function isSameRow(first: Box, second: Box): boolean {
  const minHeight = Math.min(first.height, second.height);
  return -getVerticalGap(first, second) > minHeight / 2;
}

/** Whether the left edges, centres or right edges are within `tolerance`. */
export function isSameColumn(
  first: Box,
  second: Box,
  tolerance: number,
): boolean {
  return (
    Math.abs(first.left - second.left) <= tolerance ||
    Math.abs(getCenterX(first) - getCenterX(second)) <= tolerance ||
    Math.abs(getRight(first) - getRight(second)) <= tolerance
  );
}

/** Returns the smallest box that contains `boxes`, which must not be empty. */
export function uniteBoxes(boxes: readonly Box[]): Box {
  const left = Math.min(...boxes.map(box => box.left));
  const top = Math.min(...boxes.map(box => box.top));
  return {
    left,
    top,
    width: Math.max(...boxes.map(getRight)) - left,
    height: Math.max(...boxes.map(getBottom)) - top,
  };
}
