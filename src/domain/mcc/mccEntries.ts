import mccBrands from '../../data/mccBrands.json';
import mccCodes from '../../data/mccCodes.json';
import type {Localized} from '../text/language';

export interface MccEntry {
  code: string;
  /** Equals `localizedDescription.en`. */
  description: string;
  localizedDescription: Localized;
  /** The standard category under which banks typically count the code. */
  categoryKey: string;
  /** Other categories whose typical code list has the code. They never win for it. */
  secondaryCategoryKeys: readonly string[];
  isExcludedFromBaseRate: boolean;
  /** True for the code of a single airline, car rental firm or hotel chain. */
  isBrand: boolean;
  /**
   * An estimate of how often a cardholder meets the code: 4 everyday, 3 the
   * main code of its category, 2 common, 1 uncommon, 0 rare or obsolete.
   */
  prominence: number;
  /** The descriptions, or the brand's name, and further words that find the entry. */
  searchText: string;
}

interface CodeRecord extends Localized {
  code: string;
  categoryKey: string;
  prominence: number;
  secondaryCategoryKeys?: string[];
  isExcludedFromBaseRate?: boolean;
  keywords?: string;
}

interface BrandRecord {
  code: string;
  /** Absent when the public code lists do not name the owner. */
  name?: string;
  keywords?: string;
}

const UNNAMED_BRAND_DESCRIPTION: Localized = {
  en: 'Reserved for a single company',
  ru: 'Выделен для одной компании',
};

let entries: MccEntry[] | undefined;
let entryByCode: Map<string, MccEntry> | undefined;
let mainCodeByKey: Map<string, string> | undefined;

/** Returns the whole reference: most prominent first, brands last. */
export function listMccEntries(): readonly MccEntry[] {
  entries ??= buildEntries();
  return entries;
}

export function getMccEntry(code: string): MccEntry | undefined {
  entryByCode ??= new Map(listMccEntries().map(entry => [entry.code, entry]));
  return entryByCode.get(code);
}

/**
 * Returns the entries that have `categoryKey` as their own or a secondary key,
 * in the order of `listMccEntries`.
 */
export function listMccEntriesByCategory(categoryKey: string): MccEntry[] {
  return listMccEntries().filter(
    entry =>
      entry.categoryKey === categoryKey ||
      entry.secondaryCategoryKeys.includes(categoryKey),
  );
}

/** Returns the most prominent of the codes whose own key is `categoryKey`. */
export function getMainMccCode(categoryKey: string): string | undefined {
  mainCodeByKey ??= new Map(
    [...listMccEntries()]
      .reverse()
      .map(entry => [entry.categoryKey, entry.code]),
  );
  return mainCodeByKey.get(categoryKey);
}

function buildEntries(): MccEntry[] {
  const codeEntries = mccCodes.map(createCodeEntry);
  const brandEntries = Object.entries<BrandRecord[]>(mccBrands).flatMap(
    ([categoryKey, brands]) =>
      brands.map(brand => createBrandEntry(brand, categoryKey)),
  );
  return [
    ...codeEntries.sort(compareProminence),
    ...brandEntries.sort(compareProminence),
  ];
}

function createCodeEntry(record: CodeRecord): MccEntry {
  return {
    code: record.code,
    description: record.en,
    localizedDescription: {en: record.en, ru: record.ru},
    categoryKey: record.categoryKey,
    secondaryCategoryKeys: record.secondaryCategoryKeys ?? [],
    isExcludedFromBaseRate: record.isExcludedFromBaseRate ?? false,
    isBrand: false,
    prominence: record.prominence,
    searchText: [record.en, record.ru, record.keywords].join(' '),
  };
}

function createBrandEntry(
  {code, name, keywords}: BrandRecord,
  categoryKey: string,
): MccEntry {
  const localizedDescription = name
    ? {en: name, ru: name}
    : UNNAMED_BRAND_DESCRIPTION;
  return {
    code,
    description: localizedDescription.en,
    localizedDescription,
    categoryKey,
    secondaryCategoryKeys: [],
    isExcludedFromBaseRate: false,
    isBrand: true,
    prominence: name ? 1 : 0,
    searchText: [name, keywords].join(' '),
  };
}

function compareProminence(first: MccEntry, second: MccEntry): number {
  return second.prominence - first.prominence;
}
