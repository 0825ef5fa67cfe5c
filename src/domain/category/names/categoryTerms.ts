import umbrellaCategories from '../../../data/umbrellaCategories.json';
import {splitIntoWords} from '../../text/normalizeText';
import {STANDARD_CATEGORIES} from '../standardCategories';
import {getKeywordKey, NAMED_SUBCATEGORIES} from '../subcategories';

export interface CategoryTerm {
  /** The term as the bundled data writes it. */
  wording: string;
  /** `words` joined by single spaces. */
  text: string;
  /** The term as `splitIntoWords` returns it. */
  words: readonly string[];
  /** One key, or several for an umbrella term such as "Travel". */
  keys: readonly string[];
  /** The key of the term's subcategory, or else `keys`. */
  narrowestKeys: readonly string[];
  /** True for a single purchase, false for the name of a category or subcategory. */
  isKeyword: boolean;
}

let terms: CategoryTerm[] | undefined;
let termByText: Map<string, CategoryTerm> | undefined;

/** Returns the names, synonyms and keywords of both languages, each once. */
export function getCategoryTerms(): readonly CategoryTerm[] {
  terms ??= [
    ...STANDARD_CATEGORIES.flatMap(({key, name, synonyms, keywords}) => [
      ...createTerms([name.en, name.ru, ...synonyms.en, ...synonyms.ru], [key]),
      ...[...keywords.en, ...keywords.ru].map(keyword =>
        createKeywordTerm(keyword, key, getKeywordKey(keyword)),
      ),
    ]),
    ...NAMED_SUBCATEGORIES.flatMap(
      ({key, categoryKey, name, synonyms, keywords}) => [
        ...createTerms([name.en, name.ru, ...synonyms], [categoryKey], [key]),
        ...keywords.map(keyword =>
          createKeywordTerm(keyword, categoryKey, key),
        ),
      ],
    ),
    ...umbrellaCategories.flatMap(({keys, synonyms}) =>
      createTerms([...synonyms.en, ...synonyms.ru], keys),
    ),
  ];
  return terms;
}

/** Returns the term that consists of exactly the normalised `words`. */
export function findExactTerm(
  words: readonly string[],
): CategoryTerm | undefined {
  termByText ??= new Map(getCategoryTerms().map(term => [term.text, term]));
  return termByText.get(words.join(' '));
}

function createTerms(
  wordings: string[],
  keys: string[],
  narrowestKeys = keys,
): CategoryTerm[] {
  return [...new Set(wordings)].map(wording =>
    createTerm(wording, keys, narrowestKeys),
  );
}

function createKeywordTerm(
  keyword: string,
  categoryKey: string,
  subcategoryKey: string,
): CategoryTerm {
  return {
    ...createTerm(keyword, [categoryKey], [subcategoryKey]),
    isKeyword: true,
  };
}

function createTerm(
  wording: string,
  keys: string[],
  narrowestKeys: string[],
): CategoryTerm {
  const words = splitIntoWords(wording);
  const text = words.join(' ');
  return {wording, text, words, keys, narrowestKeys, isKeyword: false};
}
