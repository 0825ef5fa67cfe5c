import {findExactTerm} from '../../category/names/categoryTerms';
import {MCC_CODE_LENGTH} from '../../mcc/mccCode';
import {findMerchant} from '../../merchant/searchMerchants';
import {splitIntoWords} from '../../text/normalizeText';
import {type CategoryIndex, createTermKinds} from '../indexing/categoryIndex';
import {getSearchText} from '../indexing/resolveName';
import {createCodeKind, createMerchantKind, type Target} from '../purchaseKind';
import {resolvePartialText} from './resolvePartialText';

/** Bounds the work on pasted text. Names and terms are far shorter. */
const MAX_QUERY_LENGTH = 100;

/** Digits, optionally labelled as on a statement: "MCC 5411", "МСС-код: 5411". */
const CODE_QUERY = /^(?:mcc|мсс)? ?(?:code|код)? ?(\d[\d ]*)$/;

/** Returns null when there is nothing to rank: no words, or an incomplete code. */
export function resolveQuery(
  index: CategoryIndex,
  query: string,
): Target | null {
  const searchText = getSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
  const digits = CODE_QUERY.exec(searchText)?.[1]?.replaceAll(' ', '');
  if (digits?.length === MCC_CODE_LENGTH) {
    return {kinds: [createCodeKind(digits)]};
  }
  const target = resolveExactText(index, searchText);
  if (target || digits || splitIntoWords(searchText).length === 0) {
    return target;
  }
  return resolvePartialText(index, searchText);
}

function resolveExactText(
  index: CategoryIndex,
  searchText: string,
): Target | null {
  const term = findExactTerm(searchText.split(' '));
  const name = index.nameBySearchText.get(searchText);
  if (term && !name?.isMerchantOffer) {
    const kinds = createTermKinds(index, [term]);
    return {kinds, isTerm: true, nameText: searchText};
  }
  if (name) {
    const {kinds} = name;
    return {
      kinds,
      nameText: searchText,
      completions: kinds.length > 1 ? kinds : [],
    };
  }
  const merchant = findMerchant(searchText, index.merchants);
  return merchant ? {kinds: [createMerchantKind(merchant)]} : null;
}
