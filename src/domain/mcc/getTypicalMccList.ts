import {getSubcategory} from '../category/subcategories';
import {listMccEntriesByCategory} from './mccEntries';
import {type MccList, mergeMccLists} from './mccList';

/** Returns the codes that banks typically count under the categories or subcategories of `keys`. */
export function getTypicalMccList(keys: readonly string[]): MccList {
  return mergeMccLists({
    mccCodes: keys.flatMap(listTypicalCodes),
    mccRanges: [],
  });
}

function listTypicalCodes(key: string): string[] {
  const subcategory = getSubcategory(key);
  if (subcategory) {
    return subcategory.mccCodes;
  }
  // With only other categories' codes, Food delivery would win in a restaurant.
  const entries = listMccEntriesByCategory(key);
  const hasOwnCode = entries.some(({categoryKey}) => categoryKey === key);
  return hasOwnCode ? entries.map(({code}) => code) : [];
}
