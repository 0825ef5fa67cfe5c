import {type Box, getCenterY, isSameRow} from './box';

export type Neighborhood<Item> = [item: Item, neighbors: Item[]];

/** Comparing a box with a bounded number of others on each side keeps every step linear in time. */
const NEIGHBOR_COUNT = 32;
const MAX_ROW_NEIGHBOR_COUNT = 100;
/** A box's row is searched to this multiple of its height below its centre. */
const ROW_SEARCH_HEIGHT_FACTOR = 2;

/** Returns `items` from top to bottom, each with those vertically nearest to it. */
export function listNeighbors<Item extends Box>(
  items: readonly Item[],
): Neighborhood<Item>[] {
  return sortFromTop(items).map((item, index, sortedItems) => [
    item,
    sortedItems
      .slice(Math.max(0, index - NEIGHBOR_COUNT), index)
      .concat(sortedItems.slice(index + 1, index + 1 + NEIGHBOR_COUNT)),
  ]);
}

/** Returns `items` from top to bottom, each with the others of its row. */
export function listRowNeighbors<Item extends Box>(
  items: readonly Item[],
): Neighborhood<Item>[] {
  const neighborhoods = sortFromTop(items).map((item): Neighborhood<Item> => [
    item,
    [],
  ]);
  neighborhoods.forEach(([item, neighbors], index) => {
    const maxCenterY =
      getCenterY(item) + ROW_SEARCH_HEIGHT_FACTOR * item.height;
    const following = neighborhoods.slice(
      index + 1,
      index + 1 + MAX_ROW_NEIGHBOR_COUNT,
    );
    for (const [other, otherNeighbors] of following) {
      if (getCenterY(other) > maxCenterY) {
        break;
      }
      if (isSameRow(item, other)) {
        neighbors.push(other);
        otherNeighbors.push(item);
      }
    }
  });
  return neighborhoods;
}

function sortFromTop<Item extends Box>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      getCenterY(first) - getCenterY(second) || first.left - second.left,
  );
}
