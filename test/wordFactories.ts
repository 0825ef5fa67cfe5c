import type {Word} from '@domain/screenshot/geometry/word';

const CHARACTER_WIDTH_EM = 0.54;
const SPACE_WIDTH_EM = 0.3;

/** Returns the words of `text` as an engine reads a line that starts at `left`, `top`. */
export function buildWords(
  text: string,
  left: number,
  top: number,
  {fontSize = 40, confidence = 0.95} = {},
): Word[] {
  let wordLeft = left;
  return text.split(' ').map(wordText => {
    const width = wordText.length * CHARACTER_WIDTH_EM * fontSize;
    const height = 0.8 * fontSize;
    const word = {
      text: wordText,
      left: wordLeft,
      top,
      width,
      height,
      confidence,
    };
    wordLeft += width + SPACE_WIDTH_EM * fontSize;
    return word;
  });
}
