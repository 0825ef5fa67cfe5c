import {v4 as createUuid} from 'uuid';

import type {Card} from '@domain/card/card';
import {CARD_COLORS} from '@domain/card/cardColors';
import {
  type CashbackCategory,
  CATEGORY_STATUSES,
} from '@domain/category/category';
import {suggestCategoryIcon} from '@domain/category/categoryIcons';
import {resolveCategoryKeys} from '@domain/category/resolveCategoryKeys';
import {getTypicalMccList} from '@domain/mcc/getTypicalMccList';
import {listSelectableMonths, type MonthKey} from '@domain/month/month';
import {LANGUAGES, type Localized} from '@domain/text/language';
import {normalizeText} from '@domain/text/normalizeText';
import {MAX_NAME_LENGTH} from '@domain/userData/limits';
import type {UserData} from '@domain/userData/userData';
import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {
  buildCategoryName,
  buildLocalMerchantName,
  getCyclicItem,
} from './heavyNames';

export interface DataSize {
  cardCount: number;
  /** For each card and month. */
  categoryCount: number;
}

export const HEAVY_SIZE: DataSize = {cardCount: 8, categoryCount: 6};

const MERCHANT_COUNT = 30;
const CARD_NAMES: Localized = {en: 'Card', ru: 'Карта'};
const BASE_RATE_NAMES: Localized = {en: 'All purchases', ru: 'Все покупки'};
const PERCENTS = [5, 3, 7, 2, 10, 5, 1.5, 4, 15, 3, 6];

/** The months for which a card's categories keep their terms: a year, a quarter or one. */
const SERIES_LENGTHS = [12, 3, 3, 1, 1, 1];

/** Fills all 37 selectable months. English and Russian cards alternate. */
export function buildHeavyData(
  {cardCount, categoryCount}: DataSize,
  currentMonth: MonthKey,
): UserData {
  const months = listSelectableMonths(currentMonth);
  const cards = Array.from({length: cardCount}, (_, sortIndex) =>
    buildCard({
      id: createUuid(),
      name: `${CARD_NAMES[getCyclicItem(LANGUAGES, sortIndex)]} ${sortIndex + 1}`,
      last4: String(4821 + sortIndex),
      color: getCyclicItem(CARD_COLORS, sortIndex),
      sortIndex,
    }),
  );
  return {
    cards,
    categories: cards.flatMap(card =>
      buildCardCategories(card, months, categoryCount),
    ),
    merchants: Array.from({length: MERCHANT_COUNT}, (_, index) =>
      buildMerchant({
        id: createUuid(),
        name: buildLocalMerchantName(index, getCyclicItem(LANGUAGES, index)),
        mccCode: index % 3 === 0 ? null : '5411',
      }),
    ),
  };
}

function buildCardCategories(
  card: Card,
  months: MonthKey[],
  categoryCount: number,
): CashbackCategory[] {
  const language = getCyclicItem(LANGUAGES, card.sortIndex);
  const offers: ReturnType<typeof buildOffer>[] = [];
  let seed = card.sortIndex * 1009;

  function findUnusedName(): string {
    const name = buildCategoryName(++seed, language);
    const isUsed = offers.some(
      offer => normalizeText(offer.name) === normalizeText(name),
    );
    return isUsed || name.length > MAX_NAME_LENGTH ? findUnusedName() : name;
  }

  return months.flatMap((month, monthIndex) => {
    for (let index = 0; index < categoryCount; index++) {
      const seriesLength = getCyclicItem(SERIES_LENGTHS, index);
      if (monthIndex % seriesLength === 0) {
        offers[index] =
          index === 0
            ? {...buildOffer(BASE_RATE_NAMES[language], 0, true), percent: 1}
            : buildOffer(findUnusedName(), seed, seriesLength > 1);
      }
    }
    return offers.map(offer =>
      buildCategory({...offer, id: createUuid(), cardId: card.id, month}),
    );
  });
}

/** Every other offer lists its typical codes, and 3 in 23 are not active. */
function buildOffer(name: string, seed: number, isSeries: boolean) {
  return {
    ...getTypicalMccList(seed % 2 === 0 ? [] : resolveCategoryKeys(name)),
    name,
    icon: suggestCategoryIcon(name),
    percent: getCyclicItem(PERCENTS, seed),
    status: CATEGORY_STATUSES[seed % 23] ?? 'active',
    note: seed % 5 === 1 ? 'Up to 3000 a month' : null,
    seriesId: isSeries ? createUuid() : null,
  };
}
