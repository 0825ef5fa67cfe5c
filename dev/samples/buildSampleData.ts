import type {Card} from '@domain/card/card';
import type {CashbackCategory} from '@domain/category/category';
import {suggestCategoryIcon} from '@domain/category/categoryIcons';
import type {Merchant} from '@domain/merchant/merchant';
import {addMonths, listMonths, type MonthKey} from '@domain/month/month';
import type {UserData} from '@domain/userData/userData';
import {buildCard, buildCategory, buildMerchant} from '@test/factories';

type SampleCategory = Partial<CashbackCategory> & {name: string};

export interface Sample {
  cards: (Partial<Card> & {id: string; categories: SampleCategory[]})[];
  merchants: Partial<Merchant>[];
}

/** Gives each card of `sample` its categories in `lastMonth` and the two months before. */
export function buildSampleData(sample: Sample, lastMonth: MonthKey): UserData {
  const months = listMonths(addMonths(lastMonth, -2), lastMonth);
  return {
    cards: sample.cards.map(({categories, ...card}, sortIndex) =>
      buildCard({...card, sortIndex}),
    ),
    categories: sample.cards.flatMap(({id: cardId, categories}) =>
      months.flatMap(month =>
        categories.map(category =>
          buildCategory({
            cardId,
            month,
            icon: suggestCategoryIcon(category.name),
            ...category,
          }),
        ),
      ),
    ),
    merchants: sample.merchants.map(buildMerchant),
  };
}
