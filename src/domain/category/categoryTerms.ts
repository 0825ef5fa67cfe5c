import umbrellaCategories from '../../data/umbrellaCategories.json';
import {splitIntoWords} from '../text/normalizeText';
import {STANDARD_CATEGORIES} from './standardCategories';

export interface CategoryTerm {
  /** The term as the bundled data writes it. */
  wording: string;
  /** `words` joined by single spaces. */
  text: string;
  /** The term as `splitIntoWords` returns it. */
  words: readonly string[];
  /** One key, or several for an umbrella term such as "Travel". */
  keys: readonly string[];
  /** True for a single purchase, false for a name of the whole category. */
  isKeyword: boolean;
}

let terms: CategoryTerm[] | undefined;
let termByText: Map<string, CategoryTerm> | undefined;

/** Returns the names, synonyms and keywords of both languages, each once. */
export function getCategoryTerms(): readonly CategoryTerm[] {
  terms ??= [
    ...STANDARD_CATEGORIES.flatMap(({key, name, synonyms, keywords}) => [
      ...createTerms([name.en, name.ru, ...synonyms.en, ...synonyms.ru], {
        keys: [key],
        isKeyword: false,
      }),
      ...createTerms([...keywords.en, ...keywords.ru], {
        keys: [key],
        isKeyword: true,
      }),
    ]),
    ...umbrellaCategories.flatMap(({keys, synonyms}) =>
      createTerms([...synonyms.en, ...synonyms.ru], {
        keys,
        isKeyword: false,
      }),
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
  {keys, isKeyword}: Pick<CategoryTerm, 'keys' | 'isKeyword'>,
): CategoryTerm[] {
  return [...new Set(wordings)].map(wording => {
    const words = splitIntoWords(wording);
    return {wording, text: words.join(' '), words, keys, isKeyword};
  });
}
