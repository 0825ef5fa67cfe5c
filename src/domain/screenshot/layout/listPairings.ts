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
/** The gap at which a pairing's weight is halved. */
const HALF_WEIGHT_GAP_EM = 4;
/** Lists put a name and its rate at opposite ends of a row, so distance counts little there. */
const MIN_ROW_WEIGHT = 0.8;
const UNALIGNED_WEIGHT = 0.6;
const SIDEWAYS_GAP_WEIGHT = 0.2;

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
  const weighGap = (gap: number) =>
    1 / (1 + Math.max(0, gap) / (HALF_WEIGHT_GAP_EM * name.fontSize));
  if (isSameRow(rate, name)) {
    return Math.max(MIN_ROW_WEIGHT, weighGap(getDistance(rate, name)));
  }
  const alignmentWeight = isAligned(name, rate) ? 1 : UNALIGNED_WEIGHT;
  const sidewaysGap =
    SIDEWAYS_GAP_WEIGHT * Math.max(0, getHorizontalGap(rate, name));
  return alignmentWeight * weighGap(getVerticalGap(rate, name) + sidewaysGap);
}
