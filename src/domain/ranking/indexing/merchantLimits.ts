import {
  findInflectedTerm,
  isNeutralWord,
} from '../../category/names/findInflectedTerm';
import {parseCategoryName} from '../../category/names/parseCategoryName';
import {splitCategoryName} from '../../category/names/splitCategoryName';
import {ALL_PURCHASES_KEY} from '../../category/standardCategories';
import type {KnownMerchant} from '../../merchant/merchantIndex';
import {splitIntoWords} from '../../text/normalizeText';
import {stemWord} from '../../text/stemWord';

/** Words that limit a merchant's offer to online or delivered orders. */
const REMOTE_ORDER_WORD = /^(?:online|delivery|онлайн|доставк.)$/;

const DOMAIN_SUFFIX = /^(?:com|co|ru|ру|рф)$/;

/** Whether `name` covers only some purchases at `merchants`, by channel or by category. */
export function isNarrowerThan(
  name: string,
  merchants: readonly KnownMerchant[],
): boolean {
  const {keys, isPortalLimited} = parseCategoryName(name);
  const coveredKeys = [
    ...keys,
    ...merchants.map(({categoryKey}) => categoryKey),
    ALL_PURCHASES_KEY,
  ];
  const merchantWords = listMerchantWords(merchants);
  const otherWords = splitIntoWords(name).filter(
    word => !merchantWords.includes(word),
  );
  return (
    isPortalLimited ||
    otherWords.some(word => REMOTE_ORDER_WORD.test(word)) ||
    otherWords
      .flatMap(word => findInflectedTerm([word]) ?? [])
      .some(term => !term.keys.some(key => coveredKeys.includes(key)))
  );
}

/** Whether unknown words follow the name of one of `merchants`: "Ozon fresh". */
export function isSubBrandOf(
  name: string,
  merchants: readonly KnownMerchant[],
): boolean {
  const merchantStems = listMerchantWords(merchants).map(stemWord);
  return splitCategoryName(name).conjuncts.some(phrase => {
    const suffixStart =
      phrase
        .map(word => merchantStems.includes(stemWord(word)))
        .lastIndexOf(true) + 1;
    const suffix = phrase
      .slice(suffixStart)
      .filter(word => !DOMAIN_SUFFIX.test(word));
    return (
      suffixStart > 0 &&
      !suffix.every(isNeutralWord) &&
      !findInflectedTerm(suffix)
    );
  });
}

function listMerchantWords(merchants: readonly KnownMerchant[]): string[] {
  return merchants.flatMap(({spellings}) => spellings).flatMap(splitIntoWords);
}
