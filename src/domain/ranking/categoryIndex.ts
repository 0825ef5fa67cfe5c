import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';
import {ALL_PURCHASES_KEY} from '../category/standardCategories';
import {countMccChips} from '../mcc/mccList';
import type {Merchant} from '../merchant/merchant';
import {memoizeLastCall} from './memoizeLastCall';
import {type PurchaseKind, resolveNameKinds} from './purchaseKind';
import {toSearchText} from './searchText';

export interface RankingData {
  cards: readonly Card[];
  /** One month's categories. */
  categories: readonly CashbackCategory[];
  /** The saved merchants. */
  merchants: readonly Merchant[];
}

export interface ResolvedName {
  searchText: string;
  words: readonly string[];
  kinds: readonly PurchaseKind[];
  isBaseRate: boolean;
  /** Whether the name covers particular merchants and nothing else. */
  isMerchantOffer: boolean;
}

export interface IndexEntry {
  card: Card;
  category: CashbackCategory;
  name: ResolvedName;
  hasCodes: boolean;
}

/** One month's categories, arranged so that a query reads only those it can match. */
export interface CategoryIndex {
  merchants: readonly Merchant[];
  nameBySearchText: Map<string, ResolvedName>;
  baseRateEntries: IndexEntry[];
  /** This and the following fields leave out base rates. */
  entriesWithCodes: IndexEntry[];
  entriesByKindId: Map<string, IndexEntry[]>;
  entriesByWord: Map<string, IndexEntry[]>;
}

/** Names recur across cards and months; only saved merchants change their meaning. */
const getNameCache = memoizeLastCall<
  [readonly Merchant[]],
  Map<string, ResolvedName>
>(() => new Map());

const getCachedIndex = memoizeLastCall(buildIndex);

/** Indexes the categories whose card exists. Unchanged data is indexed once. */
export function getCategoryIndex(data: RankingData): CategoryIndex {
  return getCachedIndex(data.cards, data.categories, data.merchants);
}

function buildIndex(
  cards: readonly Card[],
  categories: readonly CashbackCategory[],
  merchants: readonly Merchant[],
): CategoryIndex {
  const cardById = new Map(cards.map(card => [card.id, card]));
  const nameCache = getNameCache(merchants);
  const index: CategoryIndex = {
    merchants,
    nameBySearchText: new Map(),
    baseRateEntries: [],
    entriesWithCodes: [],
    entriesByKindId: new Map(),
    entriesByWord: new Map(),
  };
  for (const category of categories) {
    const card = cardById.get(category.cardId);
    if (card) {
      const name =
        nameCache.get(category.name) ?? resolveName(category.name, merchants);
      nameCache.set(category.name, name);
      const hasCodes = countMccChips(category) > 0;
      addEntry(index, {card, category, name, hasCodes});
    }
  }
  return index;
}

function resolveName(
  categoryName: string,
  merchants: readonly Merchant[],
): ResolvedName {
  const searchText = toSearchText(categoryName);
  const kinds = resolveNameKinds(categoryName, merchants);
  return {
    searchText,
    words: searchText.split(' '),
    kinds,
    isBaseRate: kinds.some(({id}) => id === ALL_PURCHASES_KEY),
    isMerchantOffer: kinds.every(({type}) => type === 'merchant'),
  };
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
  name.kinds.forEach(({id}) => appendEntry(index.entriesByKindId, id, entry));
  name.words.forEach(word => appendEntry(index.entriesByWord, word, entry));
}

function appendEntry(
  entriesByKey: Map<string, IndexEntry[]>,
  key: string,
  entry: IndexEntry,
): void {
  const entries = entriesByKey.get(key) ?? [];
  entries.push(entry);
  entriesByKey.set(key, entries);
}
