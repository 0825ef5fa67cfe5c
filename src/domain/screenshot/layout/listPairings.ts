import {
  type Box,
  getCenterX,
  getCenterY,
  getHorizontalGap,
  getRight,
  getVerticalGap,
  isSameRow,
  uniteBoxes,
} from '../geometry/box';
import {getDistance, listNeighbors} from '../geometry/neighbors';
import {NAME_SCORES} from '../text/scoreName';
import type {Label} from './buildLabels';
import {isAligned} from './textBlock';

/** Where a name is, seen from its rate. */
type Direction = 'left' | 'right' | 'above' | 'below';

/** A rate and a name that may be its own. The box includes both. */
export interface Pairing extends Box {
  rate: Label;
  name: Label;
  direction: Direction;
  /** Higher for a nearer, better aligned and more name-like label. */
  weight: number;
}

const MAX_VERTICAL_GAP_EM = 7;
const CLOSE_GAP_EM = 1.2;
/** Lists put a name and its rate at opposite ends of a row, so distance counts little there. */
const MIN_ROW_WEIGHT = 0.8;
const UNALIGNED_WEIGHT = 0.8;
/** The sideways gap that halves the weight of a name above or below. */
const HALF_WEIGHT_GAP_EM = 15;

/** Pairs each rate that has no name with the nearest name in every direction. */
export function listPairings(labels: readonly Label[]): Pairing[] {
  const ratesAndNames = labels.filter(
    label => label.kind !== 'text' || label.nameScore > NAME_SCORES.none,
  );
  return listNeighbors(ratesAndNames)
    .filter(([label]) => label.kind === 'rate')
    .flatMap(([rate, neighbors]) =>
      findNearestLabels(rate, neighbors)
        .filter(({name}) => name.kind === 'text')
        .map(({direction, name}) => ({
          ...uniteBoxes([rate, name]),
          rate,
          name,
          direction,
          weight: name.nameScore * weighPosition(rate, name),
        })),
    );
}

/** A badge in a tile's corner is diagonal to its name, so diagonal labels do not hide others or the reverse. */
function findNearestLabels(
  rate: Label,
  neighbors: readonly Label[],
): Pick<Pairing, 'name' | 'direction'>[] {
  const labelBySector = new Map<string, Pick<Pairing, 'name' | 'direction'>>();
  const nearestFirst = [...neighbors].sort(
    (first, second) => getDistance(rate, first) - getDistance(rate, second),
  );
  for (const name of nearestFirst) {
    const direction = getDirection(rate, name);
    const sector = `${direction} ${getHorizontalGap(rate, name) > 0}`;
    if (direction && !labelBySector.has(sector)) {
      labelBySector.set(sector, {name, direction});
    }
  }
  return [...labelBySector.values()];
}

/** Returns null when `label` cannot be in the row or tile of `rate`. */
function getDirection(rate: Label, label: Label): Direction | null {
  if (isSameRow(rate, label)) {
    return getCenterX(label) < getCenterX(rate) ? 'left' : 'right';
  }
  const isNear =
    getVerticalGap(rate, label) <= MAX_VERTICAL_GAP_EM * label.fontSize;
  if (!isNear || label.left > getRight(rate)) {
    return null;
  }
  return getCenterY(label) < getCenterY(rate) ? 'above' : 'below';
}

function weighPosition(rate: Label, name: Label): number {
  const horizontalGapEm =
    Math.max(0, getHorizontalGap(rate, name)) / name.fontSize;
  const verticalGapEm = Math.max(0, getVerticalGap(rate, name)) / name.fontSize;
  if (isSameRow(rate, name)) {
    return Math.max(MIN_ROW_WEIGHT, weighGap(horizontalGapEm));
  }
  const alignmentWeight = isAligned(name, rate)
    ? 1
    : UNALIGNED_WEIGHT / (1 + horizontalGapEm / HALF_WEIGHT_GAP_EM);
  return alignmentWeight * weighGap(verticalGapEm);
}

/** Falls from 1 to 0.5 around `CLOSE_GAP_EM`: close text belongs together, but one wide gap is as good as another. */
function weighGap(gapEm: number): number {
  return 0.5 + 0.5 / (1 + (gapEm / CLOSE_GAP_EM) ** 4);
}
