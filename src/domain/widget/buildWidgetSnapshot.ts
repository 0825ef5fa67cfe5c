import type {Card} from '../card/card';
import {sortCards} from '../card/cardChanges';
import type {CashbackCategory} from '../category/category';
import {memoizeLastCall} from '../collections/memoizeLastCall';
import type {Merchant} from '../merchant/merchant';
import {
  addMonths,
  FUTURE_MONTH_COUNT,
  getMonthKey,
  listMonths,
  type MonthKey,
} from '../month/month';
import type {RankingData} from '../ranking/indexing/categoryIndex';
import {listBestRates} from '../ranking/listBestRates';
import type {Language} from '../text/language';
import type {
  WidgetCard,
  WidgetLabels,
  WidgetMonth,
  WidgetSnapshot,
  WidgetTopCategory,
} from './widgetSnapshot';

const TOP_CATEGORY_COUNT = 4;

const NO_CATEGORIES: readonly CashbackCategory[] = [];

interface WidgetLocalization {
  language: Language;
  labels: WidgetLabels;
  /** Must depend on `language` alone, since its results are cached. */
  formatPercent: (percent: number) => string;
}

interface SnapshotInput {
  cards: readonly Card[];
  categoriesByMonth: ReadonlyMap<MonthKey, readonly CashbackCategory[]>;
  /** The saved merchants, which decide the best card for an offer that names one. */
  merchants: readonly Merchant[];
  now: Date;
  localization: WidgetLocalization;
}

type MonthContent = Omit<WidgetMonth, 'month'>;

/** Saving a category replaces one month's array, so the other months are reused. */
const getContentCache = memoizeLastCall<
  [readonly Card[], readonly Merchant[], [Language]],
  WeakMap<readonly CashbackCategory[], MonthContent>
>(() => new WeakMap());

/** Returns what the widgets draw in the month of `now` and the 12 after it. */
export function buildWidgetSnapshot({
  cards,
  categoriesByMonth,
  merchants,
  now,
  localization,
}: SnapshotInput): WidgetSnapshot {
  const cache = getContentCache(cards, merchants, [localization.language]);

  function buildMonth(month: MonthKey): WidgetMonth {
    const categories = categoriesByMonth.get(month) ?? NO_CATEGORIES;
    const data = {cards, categories, merchants};
    const content = cache.get(categories) ?? {
      cards: listWidgetCards(data, localization),
      topCategories: listTopCategories(data, localization),
    };
    cache.set(categories, content);
    return {month, ...content};
  }

  const month = getMonthKey(now);
  return {
    ...buildMonth(month),
    generatedAt: now.toISOString(),
    upcomingMonths: listMonths(
      addMonths(month, 1),
      addMonths(month, FUTURE_MONTH_COUNT),
    ).map(buildMonth),
    localizedLabels: localization.labels,
  };
}

function listWidgetCards(
  {cards, categories}: RankingData,
  {formatPercent}: WidgetLocalization,
): WidgetCard[] {
  const widgetCardById = new Map<string, WidgetCard>(
    sortCards(cards).map(({id, name, color}) => [
      id,
      {name, color, categories: []},
    ]),
  );
  const activeCategories = categories
    .filter(({status}) => status === 'active')
    .sort((first, second) => second.percent - first.percent);
  for (const {cardId, name, percent} of activeCategories) {
    widgetCardById
      .get(cardId)
      ?.categories.push({name, percent, percentText: formatPercent(percent)});
  }
  return [...widgetCardById.values()];
}

function listTopCategories(
  data: RankingData,
  {language, formatPercent}: WidgetLocalization,
): WidgetTopCategory[] {
  const {tiles, baseRate} = listBestRates({...data, language});
  const rows = baseRate
    ? [{label: baseRate.category.name, bestMatch: baseRate}, ...tiles]
    : tiles;
  return rows
    .sort(
      (first, second) =>
        second.bestMatch.category.percent - first.bestMatch.category.percent,
    )
    .slice(0, TOP_CATEGORY_COUNT)
    .map(({label, bestMatch: {card, category}}) => ({
      name: label,
      percent: category.percent,
      percentText: formatPercent(category.percent),
      cardName: card.name,
      cardColor: card.color,
    }));
}
