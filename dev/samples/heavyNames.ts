import {STANDARD_CATEGORIES} from '@domain/category/standardCategories';
import {BUNDLED_MERCHANTS} from '@domain/merchant/bundledMerchants';
import type {Language, Localized} from '@domain/text/language';

const CATEGORIES = STANDARD_CATEGORIES.filter(({isSuggested}) => isSuggested);

const CONJUNCTIONS: Localized = {en: 'and', ru: 'и'};
const PREPOSITIONS: Localized = {en: 'at', ru: 'в'};

const MERCHANT_TYPES: Localized<string[]> = {
  en: ['Deli', 'Garage', 'Studio', 'Market', 'Kitchen', 'Outlet', 'Salon'],
  ru: ['Лавка', 'Пекарня', 'Студия', 'Клиника', 'Кафе', 'Ателье', 'Салон'],
};

const MERCHANT_TITLES: Localized<string[]> = {
  en: 'Alder Birch Cobalt Dune Ember Fern Grove Heron Ivy Juno Kite'.split(' '),
  ru: 'Астра Бриз Веста Гранат Дюна Ель Жасмин Заря Ива Клён Луч'.split(' '),
};

/** Returns the element at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number) {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty.');
  }
  return item;
}

/** Scatters `seed` over `items`, favouring the first ones as banks favour everyday categories. */
function pickSkewedItem<Item>(items: readonly Item[], seed: number): Item {
  const fraction = (seed * seed * Math.SQRT2) % 1;
  return getCyclicItem(items, Math.floor(fraction ** 2 * items.length));
}

/** Returns the name of a merchant that the bundled data lacks. */
export function buildLocalMerchantName(
  seed: number,
  language: Language,
): string {
  return [MERCHANT_TYPES, MERCHANT_TITLES]
    .map(words => getCyclicItem(words[language], seed))
    .join(' ');
}

/** Returns a name in one of the forms that banks use. Equal seeds give equal names. */
export function buildCategoryName(seed: number, language: Language): string {
  const {name, synonyms} = pickSkewedItem(CATEGORIES, seed);
  const otherName = pickSkewedItem(CATEGORIES, seed * 3).name[language];
  const chainName = pickSkewedItem(BUNDLED_MERCHANTS, seed).name[language];
  const forms = [
    name[language],
    getCyclicItem([name[language], ...synonyms[language]], seed),
    chainName,
    `${name[language]} ${CONJUNCTIONS[language]} ${otherName.toLowerCase()}`,
    name[language],
    buildLocalMerchantName(Math.floor(seed / 7), language),
    `${name[language]} ${PREPOSITIONS[language]} ${chainName}`,
  ];
  return getCyclicItem(forms, seed);
}
