import type {Card} from '../../card/card';
import type {CashbackCategory} from '../../category/category';
import type {CategoryTerm} from '../../category/names/categoryTerms';
import {ALL_PURCHASES_KEY} from '../../category/standardCategories';
import {appendToGroup} from '../../collections/appendToGroup';
import {memoizeLastCall} from '../../collections/memoizeLastCall';
import {countMccChips} from '../../mcc/mccList';
import type {Merchant} from '../../merchant/merchant';
import {createCategoryKinds, type PurchaseKind} from '../purchaseKind';
import {
  createNameResolver,
  type NameResolver,
  type ResolvedName,
} from './resolveName';

export interface RankingData {
  cards: readonly Card[];
  /** One month's categories. */
  categories: readonly CashbackCategory[];
  /** The saved merchants. */
  merchants: readonly Merchant[];
}

export interface IndexEntry {
  card: Card;
  category: CashbackCategory;
  name: ResolvedName;
  hasCodes: boolean;
}

/** One month's categories, arranged so that a query reads only those it can match. */
export interface CategoryIndex extends NameResolver {
  nameBySearchText: Map<string, ResolvedName>;
  baseRateEntries: IndexEntry[];
  /** This and the following fields leave out base rates. */
  entriesWithCodes: IndexEntry[];
  entriesByKindId: Map<string, IndexEntry[]>;
  entriesByPartlyCoveredId: Map<string, IndexEntry[]>;
  entriesByWord: Map<string, IndexEntry[]>;
}

const getNameResolver = memoizeLastCall(createNameResolver);
const getCachedIndex = memoizeLastCall(buildIndex);

/** Indexes the categories whose card exists. Unchanged data is indexed once. */
export function getCategoryIndex(data: RankingData): CategoryIndex {
  return getCachedIndex(data.cards, data.categories, data.merchants);
}

/** Returns the kinds that `terms` mean. A subcategory that no card has ranks as its category. */
export function createTermKinds(
  index: CategoryIndex,
  terms: readonly CategoryTerm[],
): PurchaseKind[] {
  const kindIds = new Set<string>();
  for (const {keys, narrowestKeys} of terms) {
    const isOnCard = index.entriesByKindId.has(narrowestKeys[0] ?? '');
    for (const key of isOnCard ? narrowestKeys : keys) {
      kindIds.add(key);
    }
  }
  return createCategoryKinds([...kindIds]);
}

/** Whether a card covers `kind`, wholly or in part. */
export function hasCategory(index: CategoryIndex, kind: PurchaseKind): boolean {
  return (
    hasStandardCategory(index, kind) ||
    index.entriesByKindId.has(kind.id) ||
    index.entriesByPartlyCoveredId.has(kind.id)
  );
}

/** Whether a card has the standard category or the subcategory of `kind`. */
export function hasStandardCategory(
  {baseRateEntries, entriesByKindId}: CategoryIndex,
  {id, standardCategory, subcategoryKey}: PurchaseKind,
): boolean {
  return id === ALL_PURCHASES_KEY
    ? baseRateEntries.length > 0
    : entriesByKindId.has(standardCategory?.key ?? '') ||
        entriesByKindId.has(subcategoryKey ?? '');
}

function buildIndex(
  cards: readonly Card[],
  categories: readonly CashbackCategory[],
  merchants: readonly Merchant[],
): CategoryIndex {
  const cardById = new Map(cards.map(card => [card.id, card]));
  const index: CategoryIndex = {
    ...getNameResolver(merchants),
    nameBySearchText: new Map(),
    baseRateEntries: [],
    entriesWithCodes: [],
    entriesByKindId: new Map(),
    entriesByPartlyCoveredId: new Map(),
    entriesByWord: new Map(),
  };
  for (const category of categories) {
    const card = cardById.get(category.cardId);
    if (card) {
      const name = index.resolveName(category.name);
      const hasCodes = countMccChips(category) > 0;
      addEntry(index, {card, category, name, hasCodes});
    }
  }
  return index;
}

function addEntry(index: CategoryIndex, entry: IndexEntry): void {
  const {name} = entry;
  index.nameBySearchText.set(name.searchText, name);
  if (name.isBaseRate) {
    index.baseRateEntries.push(entry);
    return;
  }
  if (entry.hasCodes) {
    index.entriesWithCodes.push(entry);
  }
  name.kinds.forEach(({id}) => appendToGroup(index.entriesByKindId, id, entry));
  name.partlyCoveredIds.forEach(id =>
    appendToGroup(index.entriesByPartlyCoveredId, id, entry),
  );
  name.words.forEach(word => appendToGroup(index.entriesByWord, word, entry));
}
