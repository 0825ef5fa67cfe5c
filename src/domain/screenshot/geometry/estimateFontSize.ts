import type {Word} from './word';

/** Typical advances of sans-serif typefaces, in em. */
const ADVANCES: [characters: string, advanceEm: number][] = [
  ["iljI.,:;!|'’·", 0.25],
  ['ftr()-/', 0.35],
  ['cksvxyzгзкстухэ1J', 0.5],
  ['ABCKPRVXYАБВКЛРСУХЧЭЯ&', 0.63],
  ['DGHNOQUДИЙОПЦмфы', 0.71],
  ['wжшщюФ', 0.78],
  ['mMWЖМШЩЫЮ%—', 0.87],
];
const DEFAULT_ADVANCE_EM = 0.56;
/** A word's box leaves out the space before its first glyph and after its last. */
const SIDE_BEARINGS_EM = 0.08;

const ADVANCE_BY_CHARACTER = new Map(
  ADVANCES.flatMap(([characters, advanceEm]) =>
    [...characters].map(character => [character, advanceEm] as const),
  ),
);

/**
 * Estimates the font size of `words` from their widths. Heights would not do:
 * Tesseract's depend on the letters, and Vision's are those of the whole line.
 */
export function estimateFontSize(words: readonly Word[]): number {
  let width = 0;
  let widthEm = 0;
  for (const word of words) {
    width += word.width;
    widthEm -= SIDE_BEARINGS_EM;
    for (const character of word.text) {
      widthEm += ADVANCE_BY_CHARACTER.get(character) ?? DEFAULT_ADVANCE_EM;
    }
  }
  return width / widthEm;
}
