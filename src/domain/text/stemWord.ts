/** Captures a stem of two or more letters before its ending: "аптек" in "аптеках". */
const RUSSIAN_INFLECTION = /^(..+?)[аеиоуыэюяйь]+(?:ми|го|му|[хмв])?$/;

/** A vowel that the word's other forms lack: "покупок", "игрушек". */
const FLEETING_VOWEL = /(?:о|([жчш])е)к$/;

/** Forms whose case is their meaning: "оплата телефоном" is no phone bill. */
const UNSTEMMED_WORDS = new Set([
  'интернете',
  'приложении',
  'смартфоном',
  'телефоном',
  'часами',
]);

/** Removes the case and number ending of a normalised Russian word. */
export function stemRussianWord(word: string): string {
  return (
    RUSSIAN_INFLECTION.exec(word)?.[1] ?? word.replace(FLEETING_VOWEL, '$1к')
  );
}

/** Returns one stem for all inflections of a normalised word. */
export function stemWord(word: string): string {
  if (UNSTEMMED_WORDS.has(word)) {
    return word;
  }
  return word.endsWith('s') ? removeEnglishPlural(word) : stemRussianWord(word);
}

/** Handles "-ies", "-es" after a sibilant, and "-s". A final "ss" is no plural. */
function removeEnglishPlural(word: string): string {
  return word.replace(/ies$/, 'y').replace(/(ss|sh|ch|x)es$|([^s])s$/, '$1$2');
}
