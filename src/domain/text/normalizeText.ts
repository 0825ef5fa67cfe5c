const CYRILLIC_BY_LATIN_LOOKALIKE: Record<string, string> = {
  a: 'а',
  b: 'в',
  c: 'с',
  e: 'е',
  h: 'н',
  k: 'к',
  m: 'м',
  o: 'о',
  p: 'р',
  t: 'т',
  x: 'х',
  y: 'у',
};

/** Anything but printable ASCII and "а" to "я", which need no Unicode normalisation. */
const NON_BASIC_CHARACTER = /[^ -~а-я]/;
const ACCENTS_AND_FORMAT_CHARACTERS = /[\p{Mn}\p{Cf}]/gu;
const ADJACENT_SCRIPTS = /[a-z][а-я]|[а-я][a-z]/;

/**
 * Returns the form in which names are compared: lower case, single spaces, no
 * accents, "е" for "ё", and Cyrillic letters for Latin lookalikes inside a
 * Cyrillic word.
 */
export function normalizeText(text: string): string {
  let result = text.toLowerCase();
  if (NON_BASIC_CHARACTER.test(result)) {
    result = simplifyCharacters(result);
  }
  if (ADJACENT_SCRIPTS.test(result)) {
    result = result.replace(/[a-zа-я]+/g, replaceLatinLookalikes);
  }
  return result.replace(/\s+/g, ' ').trim();
}

/** Returns the normalised words of `text`, without punctuation. */
export function splitIntoWords(text: string): string[] {
  return (
    normalizeText(text)
      .replaceAll("'", '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function simplifyCharacters(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // "й" is a separate letter, although it decomposes like an accented one.
      .replaceAll('и\u0306', 'й')
      .replace(ACCENTS_AND_FORMAT_CHARACTERS, '')
      .replace(/[‘’ʼ]/g, "'")
  );
}

function replaceLatinLookalikes(word: string): string {
  if (!ADJACENT_SCRIPTS.test(word)) {
    return word;
  }
  return word.replace(
    /[a-z]/g,
    letter => CYRILLIC_BY_LATIN_LOOKALIKE[letter] ?? letter,
  );
}
