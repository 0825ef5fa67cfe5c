import {getSpendingWeight} from '../category/standardCategories';
import type {Language} from '../text/language';
import {findTargetBestMatch} from './classification/classifyCategories';
import {matchBaseRates} from './classification/matchCategories';
import {
  type CategoryIndex,
  getCategoryIndex,
  type IndexEntry,
  type RankingData,
} from './indexing/categoryIndex';
import {findBestMatch, type Match} from './match';
import type {PurchaseKind} from './purchaseKind';
import {resolveQuery} from './query/resolveQuery';

export interface BestRateTile {
  /** Unique among one month's tiles. */
  id: string;
  label: string;
  icon: string;
  /** The search text for which `rankCards` gives this tile's `bestMatch`. */
  query: string;
  bestMatch: Match;
}

export interface BestRates {
  /** Everyday purchases first. */
  tiles: BestRateTile[];
  /** The best rate on everything else. */
  baseRate: Match | null;
}

/** The kinds of purchase of one category, `source`, that have the same `bestMatch`. */
interface KindGroup {
  source: IndexEntry;
  kinds: [PurchaseKind, ...PurchaseKind[]];
  bestMatch: Match;
}

/** Returns the best card for each kind of purchase among the active categories. */
export function listBestRates({
  language,
  ...data
}: RankingData & {language: Language}): BestRates {
  const index = getCategoryIndex(data);
  return {
    tiles: groupKinds(index, language).map(group =>
      createTile(index, group, language),
    ),
    baseRate: findBestMatch(matchBaseRates(index, [])),
  };
}

function groupKinds(index: CategoryIndex, language: Language): KindGroup[] {
  const groupById = new Map<string, KindGroup>();
  for (const {kind, entries} of listActiveKinds(index)) {
    const bestMatch = findQueryBestMatch(index, kind.name[language]);
    const source =
      entries.find(({category}) => category === bestMatch?.category) ??
      entries[0];
    if (!bestMatch || !source) {
      continue;
    }
    const groupId = `${source.category.id} ${bestMatch.category.id}`;
    const group = groupById.get(groupId);
    if (group) {
      group.kinds.push(kind);
    } else {
      groupById.set(groupId, {source, kinds: [kind], bestMatch});
    }
  }
  return [...groupById.values()];
}

/** Returns each kind with its active categories, by typical spending. */
function listActiveKinds(index: CategoryIndex) {
  return [...index.entriesByKindId]
    .flatMap(([kindId, allEntries]) => {
      const entries = allEntries.filter(
        ({category}) => category.status === 'active',
      );
      const kind = entries[0]?.name.kinds.find(({id}) => id === kindId);
      const weight = getSpendingWeight(kind?.standardCategory?.key ?? '');
      return kind ? {kind, entries, weight} : [];
    })
    .sort((first, second) => second.weight - first.weight);
}

function createTile(
  index: CategoryIndex,
  {source, kinds, bestMatch}: KindGroup,
  language: Language,
): BestRateTile {
  const [{id, name, standardCategory}] = kinds;
  const {category} = source;
  if (kinds.length === source.name.kinds.length) {
    const {name: label, icon} = category;
    const ownMatch =
      label === name[language] ? bestMatch : findQueryBestMatch(index, label);
    if (ownMatch?.category === bestMatch.category) {
      return {id, label, icon, query: label, bestMatch: ownMatch};
    }
  }
  // The category's own name would promise this card for a kind that another wins.
  return {
    id,
    label: kinds.map(kind => kind.name[language]).join(', '),
    icon: standardCategory?.icon ?? category.icon,
    query: name[language],
    bestMatch,
  };
}

function findQueryBestMatch(index: CategoryIndex, query: string): Match | null {
  const target = resolveQuery(index, query);
  return target && findTargetBestMatch(index, target);
}
