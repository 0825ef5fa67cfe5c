import type {Word} from './word';

/** Typical advances of sans-serif typefaces, in em. */
const ADVANCES: [characters: string, advanceEm: number][] = [
  [" iljI.,:;!|'’·", 0.25],
  ['ftr()-/', 0.34],
  ['Jгт', 0.43],
  ['cksvxyzзксухэГ', 0.5],
  ['ABCEKPRSTVXYZийцъАБВЕЗКЛРСТУХЧЭЯ', 0.62],
  ['DGHNOQUwжмфыюДИЙНОПФЦ&', 0.72],
  ['mMWшщЖМШЩЫЮ%—', 0.85],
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
 * Estimates the font size of `text` from its `width`. Heights are unreliable:
 * Tesseract's depend on the letters, and Vision's are those of the whole line.
 */
export function estimateFontSize({
  text,
  width,
}: Pick<Word, 'text' | 'width'>): number {
  let widthEm = -SIDE_BEARINGS_EM;
  for (const character of text) {
    widthEm += ADVANCE_BY_CHARACTER.get(character) ?? DEFAULT_ADVANCE_EM;
  }
  return width / widthEm;
}
