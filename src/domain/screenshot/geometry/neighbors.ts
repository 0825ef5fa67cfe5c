import {type Box, getCenterY, getHorizontalGap, getVerticalGap} from './box';

/** Comparing a box with this many on each side keeps every step linear in time. */
const NEIGHBOR_COUNT = 32;

export type Chain<Item> = [Item, ...Item[]];

/** Returns `items` from top to bottom, each with those vertically nearest to it. */
export function listNeighbors<Item extends Box>(
  items: readonly Item[],
): [item: Item, neighbors: Item[]][] {
  const sortedItems = [...items].sort(
    (first, second) =>
      getCenterY(first) - getCenterY(second) || first.left - second.left,
  );
  return sortedItems.map((item, index) => [
    item,
    sortedItems
      .slice(Math.max(0, index - NEIGHBOR_COUNT), index)
      .concat(sortedItems.slice(index + 1, index + 1 + NEIGHBOR_COUNT)),
  ]);
}

/**
 * Partitions `items` into chains in which `canFollow` holds for each item and
 * the next, linking the closest items first. `canFollow` must admit no cycle.
 */
export function linkIntoChains<Item extends Box>(
  items: readonly Item[],
  canFollow: (item: Item, next: Item, neighbors: readonly Item[]) => boolean,
): Chain<Item>[] {
  const neighborhoods = listNeighbors(items);
  const links = neighborhoods
    .flatMap(([item, neighbors]) =>
      neighbors
        .filter(next => canFollow(item, next, neighbors))
        .map(next => ({item, next, distance: getDistance(item, next)})),
    )
    .sort((first, second) => first.distance - second.distance);

  const nextByItem = new Map<Item, Item>();
  const followers = new Set<Item>();
  for (const {item, next} of links) {
    if (!nextByItem.has(item) && !followers.has(next)) {
      nextByItem.set(item, next);
      followers.add(next);
    }
  }

  return neighborhoods
    .filter(([item]) => !followers.has(item))
    .map(([item]) => {
      const chain: Chain<Item> = [item];
      for (let next = nextByItem.get(item); next; next = nextByItem.get(next)) {
        chain.push(next);
      }
      return chain;
    });
}

export function getDistance(first: Box, second: Box): number {
  return (
    Math.max(0, getHorizontalGap(first, second)) +
    Math.max(0, getVerticalGap(first, second))
  );
}
