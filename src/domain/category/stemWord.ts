const RUSSIAN_INFLECTION = /^(..+?)[аеиоуыэюяйь]+(?:ми|го|му|[хмв])?$/;

/** Removes the case and number ending of a normalised Russian word. */
export function stemRussianWord(word: string): string {
  // The vowel of "-ок" is absent from the other forms: "покупок", "покупки".
  return RUSSIAN_INFLECTION.exec(word)?.[1] ?? word.replace(/ок$/, 'к');
}

/** Returns one stem for all inflections of a normalised word. */
export function stemWord(word: string): string {
  return word.endsWith('s') ? removeEnglishPlural(word) : stemRussianWord(word);
}

function removeEnglishPlural(word: string): string {
  return word.replace(/ies$/, 'y').replace(/(ss|sh|ch|x)es$|([^s])s$/, '$1$2');
}
