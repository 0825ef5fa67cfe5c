import {normalizeText} from './normalizeText';

/** Sorts alphabetically by normalised name, since `localeCompare` is slow on Hermes. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({item, name: normalizeText(getName(item))}))
    .sort(
      (first, second) =>
        Number(first.name > second.name) - Number(first.name < second.name),
    )
    .map(({item}) => item);
}
