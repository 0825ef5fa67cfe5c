import {findBundledMerchant} from '../merchant/bundledMerchants';
import {resolveCategoryKeys} from './resolveCategoryKeys';
import {getStandardCategory, STANDARD_CATEGORIES} from './standardCategories';

export const DEFAULT_CATEGORY_ICON = 'tag';

const ADDITIONAL_ICONS = [
  'coffee',
  'pizza',
  'baguette',
  'car',
  'bike',
  'home',
  'cellphone',
  'tooth',
  'ticket',
  'contactless-payment',
  'star',
];

/** The icon picker's set, as Material Design Icons names. */
export const CATEGORY_ICONS: readonly string[] = [
  DEFAULT_CATEGORY_ICON,
  ...STANDARD_CATEGORIES.map(category => category.icon),
  ...ADDITIONAL_ICONS,
];

/** Returns the icon of the first standard category that `name` covers, or of its merchant's. */
export function suggestCategoryIcon(name: string): string {
  const [key = findBundledMerchant(name)?.categoryKey ?? ''] =
    resolveCategoryKeys(name);
  return getStandardCategory(key)?.icon ?? DEFAULT_CATEGORY_ICON;
}
