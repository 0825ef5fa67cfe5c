import {uniteBoxes} from '../geometry/box';
import {linkIntoChains} from '../geometry/linkIntoChains';
import {listNeighbors} from '../geometry/neighbors';
import {isRecognizedName, NAME_SCORES} from '../text/scoreName';
import {isSentenceCase} from '../text/wrapping';
import type {Paragraph} from './buildParagraphs';
import {isStacked} from './textBlock';

/** A paragraph with the subtitles under it. The box includes them. */
export interface Label extends Paragraph {
  subtitles: string[];
}

/** Text that could be the next row's name must be closer than other text. */
const MAX_SUBTITLE_GAPS_EM = {nameLike: 1, other: 1.3};
/** The largest font size of a name-like subtitle, relative to its title's. */
const MAX_FONT_SIZE_RATIOS = {description: 1.02, other: 0.93};

export function buildLabels(paragraphs: readonly Paragraph[]): Label[] {
  return linkIntoChains(listNeighbors(paragraphs), isSubtitle).map(chain => ({
    ...chain[0],
    ...uniteBoxes(chain),
    subtitles: chain.slice(1).map(subtitle => subtitle.text),
  }));
}

function isSubtitle(title: Paragraph, next: Paragraph): boolean {
  const isNameLike =
    next.kind === 'offer' || next.nameScore >= NAME_SCORES.plausible;
  const maxGapEm = MAX_SUBTITLE_GAPS_EM[isNameLike ? 'nameLike' : 'other'];
  if (next.kind === 'rate' || !isStacked(title, next, maxGapEm)) {
    return false;
  }
  // What stands under a rate or a heading may be a name, in a smaller font.
  if (title.nameScore === NAME_SCORES.none) {
    return title.kind === 'rate' && next.kind === 'text' && next.name === '';
  }
  const isDescription =
    next.kind === 'text' &&
    isSentenceCase(next.text) &&
    !isRecognizedName(next.name);
  const maxRatio =
    MAX_FONT_SIZE_RATIOS[isDescription ? 'description' : 'other'];
  return !isNameLike || next.fontSize <= maxRatio * title.fontSize;
}
