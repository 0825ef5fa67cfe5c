import {uniteBoxes} from '../geometry/box';
import {linkIntoChains} from '../geometry/neighbors';
import {NAME_SCORES} from '../text/scoreName';
import type {Paragraph} from './buildParagraphs';
import {isStacked} from './textBlock';

/** A paragraph with the subtitles under it. The box includes them. */
export interface Label extends Paragraph {
  subtitles: string[];
}

const MAX_SUBTITLE_GAP_EM = 1;
const MAX_SUBTITLE_FONT_SIZE_RATIO = 0.93;

export function buildLabels(paragraphs: readonly Paragraph[]): Label[] {
  return linkIntoChains(paragraphs, isSubtitle).map(chain => ({
    ...chain[0],
    ...uniteBoxes(chain),
    subtitles: chain.slice(1).map(subtitle => subtitle.text),
  }));
}

function isSubtitle(title: Paragraph, next: Paragraph): boolean {
  if (next.kind === 'rate' || !isStacked(title, next, MAX_SUBTITLE_GAP_EM)) {
    return false;
  }
  // What stands under a rate or a heading may be a name, in a smaller font.
  if (title.nameScore === NAME_SCORES.none) {
    return title.kind === 'rate' && next.kind === 'text' && next.name === '';
  }
  const isSmaller =
    next.fontSize <= MAX_SUBTITLE_FONT_SIZE_RATIO * title.fontSize;
  return (
    isSmaller ||
    (next.kind === 'text' && next.nameScore < NAME_SCORES.plausible)
  );
}
