import {type Box, getDistance} from './box';
import type {Neighborhood} from './neighbors';

export type Chain<Item> = [Item, ...Item[]];

/**
 * Partitions items into chains in which `canFollow` holds for each item and the
 * next, linking the closest neighbours first. `canFollow` must admit no cycle.
 */
export function linkIntoChains<Item extends Box>(
  neighborhoods: readonly Neighborhood<Item>[],
  canFollow: (item: Item, next: Item, neighbors: readonly Item[]) => boolean,
): Chain<Item>[] {
  const links = neighborhoods
    .flatMap(([item, neighbors]) =>
      neighbors
        .filter(next => canFollow(item, next, neighbors))
        .map(next => ({item, next, distance: getDistance(item, next)})),
    )
    .sort(
      (first, second) =>
        first.distance - second.distance || first.next.left - second.next.left,
    );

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
