import {listMccEntriesByCategory} from './mccEntries';
import {type MccList, mergeMccLists} from './mccList';

/** Returns the codes that banks typically count under any of `categoryKeys`. */
export function getTypicalMccList(categoryKeys: readonly string[]): MccList {
  const mccCodes = categoryKeys
    .flatMap(listMccEntriesByCategory)
    .map(entry => entry.code);
  return mergeMccLists({mccCodes, mccRanges: []});
}
