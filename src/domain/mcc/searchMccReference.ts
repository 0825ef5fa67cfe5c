import {findInflectedTerm} from '../category/names/findInflectedTerm';
import type {Merchant} from '../merchant/merchant';
import type {KnownMerchant} from '../merchant/merchantIndex';
import {findMerchant, searchMerchants} from '../merchant/searchMerchants';
import {splitIntoWords} from '../text/normalizeText';
import type {MccEntry} from './mccEntries';
import {parseMccCodes} from './parseMccCodes';
import {searchMccEntries} from './searchMccEntries';

interface ReferenceResult {
  entries: MccEntry[];
  merchants: KnownMerchant[];
  /** The code in the query, when the reference lacks it. */
  unknownCode: string | null;
}

/** Searches the codes and the saved and bundled merchants together. */
export function searchMccReference(
  query: string,
  savedMerchants: readonly Merchant[],
): ReferenceResult {
  const entries = searchMccEntries(query);
  const merchants = searchRelevantMerchants(query, savedMerchants);
  const [unknownCode = null] =
    entries.length === 0 ? parseMccCodes(query).codes : [];
  return {entries, merchants, unknownCode};
}

/** "pharmacy" asks for a code, not for every bundled chain that has the word in its name. */
function searchRelevantMerchants(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const merchants = searchMerchants(query, savedMerchants);
  if (!findInflectedTerm(splitIntoWords(query))) {
    return merchants;
  }
  const namedMerchant = findMerchant(query, savedMerchants);
  return merchants.filter(
    merchant => merchant.savedMerchant !== null || merchant === namedMerchant,
  );
}
