import {isKnownWord} from './knownNames';

const LATIN_LOOKALIKES = 'ABCEHKMOPTXaceopxyk3';
const CYRILLIC_LOOKALIKES = 'АВСЕНКМОРТХасеорхукЗ';

/**
 * Corrects characters that were read as their lookalikes in the other alphabet:
 * "З%", "Цвeты", "Ha все покупки", "A3C".
 */
export function correctLookalikes(line: string): string {
  const isRussian = /[а-я]{3}/.test(line);
  return line
    .replace(/(?<![\p{L}\d])[Зз](?=[\d.,]{0,3}%)/gu, '3')
    .replace(/д0(?= ?\d)/g, 'до')
    .replace(/(?<=\d)[OoОо](?=%)/g, '0')
    .replace(/[A-Za-zА-яЁё\d]{2,}(?![\d.,]{0,3}%)/g, word =>
      correctWord(word, isRussian),
    );
}

function correctWord(word: string, isRussianLine: boolean): string {
  const hasLatin = /[A-Za-z]/.test(word);
  const hasCyrillic = /[А-яЁё]/.test(word);
  const cyrillic = replaceCharacters(
    word,
    LATIN_LOOKALIKES,
    CYRILLIC_LOOKALIKES,
  );
  const latin = replaceCharacters(word, CYRILLIC_LOOKALIKES, LATIN_LOOKALIKES);
  const spellings = [
    ...(hasLatin && /^[А-яЁё]+$/.test(cyrillic) ? [cyrillic] : []),
    ...(hasCyrillic && /^[A-Za-z]+$/.test(latin) ? [latin] : []),
    // The separate stroke of a final "ы" is sometimes lost.
    ...(/[а-я]{4}ь$/.test(word) ? [`${word.slice(0, -1)}ы`] : []),
  ];
  if (hasLatin && hasCyrillic) {
    return spellings.find(isKnownWord) ?? spellings[0] ?? word;
  }
  // Two letters are a word of the other language too often by chance.
  const canCorrect = word.length > 2 || (hasLatin && isRussianLine);
  const knownSpelling = spellings.find(isKnownWord);
  return knownSpelling && canCorrect && !isKnownWord(word)
    ? knownSpelling
    : word;
}

function replaceCharacters(
  word: string,
  source: string,
  target: string,
): string {
  return [...word]
    .map(character => target[source.indexOf(character)] ?? character)
    .join('');
}
