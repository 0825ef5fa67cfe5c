import {
  type Box,
  getCenterX,
  getCenterY,
  getDistance,
  getHorizontalGap,
  getRight,
  getVerticalGap,
  isSameRow,
  uniteBoxes,
} from '../geometry/box';
import {listNeighbors} from '../geometry/neighbors';
import {NAME_SCORES} from '../text/scoreName';
import type {Label} from './buildLabels';
import {isAligned} from './textBlock';

/** Where a name is, seen from its rate. */
const DIRECTIONS = ['left', 'right', 'above', 'below'] as const;

type Direction = (typeof DIRECTIONS)[number];

/** A rate and a name that may be its own. The box includes both. */
export interface Pairing extends Box {
  rate: Label;
  name: Label;
  direction: Direction;
  /** Higher for a nearer, better aligned and more name-like label. */
  weight: number;
}

const MAX_VERTICAL_GAP_EM = 7;
const CLOSE_GAP_EM = 1.1;
const GAP_FALLOFF_EXPONENT = 6;
/**
 * The weight of a distant name. Lists put a name and its rate at opposite ends
 * of a row, and tiles put the rate at the top more often than at the bottom.
 */
const DISTANT_WEIGHTS = {left: 0.8, right: 0.8, above: 0.38, below: 0.5};
/** The highest weight of a name above or below that is not aligned with its rate. */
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
    .flatMap(([rate, neighbors]) => listRatePairings(rate, neighbors));
}

function listRatePairings(rate: Label, neighbors: readonly Label[]): Pairing[] {
  const nearestFirst = neighbors
    .map(label => ({label, direction: getDirection(rate, label)}))
    .filter(({direction}) => direction !== null)
    .sort(
      (first, second) =>
        getDistance(rate, first.label) - getDistance(rate, second.label),
    );
  return DIRECTIONS.flatMap(direction => {
    const labels = nearestFirst
      .filter(neighbor => neighbor.direction === direction)
      .map(neighbor => neighbor.label);
    const nearestLabels = isHorizontal(direction)
      ? selectLabelsInRow(labels)
      : selectLabelsInColumn(rate, labels);
    return nearestLabels
      .filter(label => label.kind === 'text')
      .map(name => ({
        ...uniteBoxes([rate, name]),
        rate,
        name,
        direction,
        weight: name.nameScore * weighPosition(rate, name, direction),
      }));
  });
}

/** Returns the nearest label or, when that is a subtitle, the one over it. */
function selectLabelsInRow(nearestFirst: readonly Label[]): Label[] {
  const [nearest] = nearestFirst;
  return nearestFirst
    .filter(label => nearest && getHorizontalGap(nearest, label) < 0)
    .sort((first, second) => first.top - second.top)
    .slice(0, 1);
}

/**
 * Returns the nearest label in line with `rate`, and the nearest diagonal one,
 * since a name is diagonal to a badge in the corner of its tile.
 */
function selectLabelsInColumn(
  rate: Label,
  nearestFirst: readonly Label[],
): Label[] {
  const inLine = nearestFirst.find(label => getHorizontalGap(rate, label) <= 0);
  const diagonal = nearestFirst.find(
    label => getHorizontalGap(rate, label) > 0,
  );
  const isNextTile = inLine && diagonal && isSameRow(inLine, diagonal);
  return (isNextTile ? [inLine] : [inLine, diagonal]).filter(
    label => label !== undefined,
  );
}

export function isHorizontal(direction: Direction): boolean {
  return direction === 'left' || direction === 'right';
}

/** Returns null when `label` cannot be in the row or tile of `rate`. */
function getDirection(rate: Label, label: Label): Direction | null {
  if (getVerticalGap(rate, label) < 0 && getHorizontalGap(rate, label) > 0) {
    return getCenterX(label) < getCenterX(rate) ? 'left' : 'right';
  }
  const isNear =
    getVerticalGap(rate, label) <= MAX_VERTICAL_GAP_EM * label.fontSize;
  if (!isNear || label.left > getRight(rate)) {
    return null;
  }
  return getCenterY(label) < getCenterY(rate) ? 'above' : 'below';
}

function weighPosition(rate: Label, name: Label, direction: Direction): number {
  const horizontalGapEm =
    Math.max(0, getHorizontalGap(rate, name)) / name.fontSize;
  const verticalGapEm = Math.max(0, getVerticalGap(rate, name)) / name.fontSize;
  if (isHorizontal(direction)) {
    return weighGap(horizontalGapEm, direction);
  }
  const alignmentWeight = isAligned(name, rate)
    ? 1
    : UNALIGNED_WEIGHT / (1 + horizontalGapEm / HALF_WEIGHT_GAP_EM);
  return alignmentWeight * weighGap(verticalGapEm, direction);
}

/** Falls steeply around `CLOSE_GAP_EM`: adjacent text is related, and all wide gaps weigh about the same. */
function weighGap(gapEm: number, direction: Direction): number {
  const minWeight = DISTANT_WEIGHTS[direction];
  return (
    minWeight +
    (1 - minWeight) / (1 + (gapEm / CLOSE_GAP_EM) ** GAP_FALLOFF_EXPONENT)
  );
}
