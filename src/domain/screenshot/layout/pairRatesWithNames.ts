import {getVerticalGap} from '../geometry/box';
import {listNeighbors} from '../geometry/neighbors';
import type {Label} from './buildLabels';
import {isHorizontal, listPairings, type Pairing} from './listPairings';
import {getFontSizeRatio, isAligned} from './textBlock';

const MIN_FONT_SIZE_RATIO = 0.8;
/** The weight that a pairing needs when no other has its arrangement. */
const MIN_UNSUPPORTED_WEIGHT = 0.75;
/** The share of its weight that a pairing adds to each other one of its arrangement. */
const SUPPORT_FACTOR = 0.5;
const OFFSET_TOLERANCE_EM = 0.5;

/**
 * Decides which name each separately drawn rate belongs to. A screen repeats one
 * design for its rows or tiles, so the arrangement that recurs most wins.
 */
export function pairRatesWithNames(labels: readonly Label[]): Pairing[] {
  const rankedPairings = listNeighbors(listPairings(labels))
    .map(([pairing, neighbors]) => ({
      pairing,
      support: neighbors
        .filter(other => isSameArrangement(pairing, other))
        .reduce(
          (sum, other) => sum + other.weight * SUPPORT_FACTOR,
          pairing.weight,
        ),
    }))
    .sort((first, second) => second.support - first.support);

  const pairedLabels = new Set<Label>();
  const pairings: Pairing[] = [];
  for (const {pairing} of rankedPairings) {
    if (!pairedLabels.has(pairing.rate) && !pairedLabels.has(pairing.name)) {
      pairedLabels.add(pairing.rate).add(pairing.name);
      pairings.push(pairing);
    }
  }
  return listNeighbors(pairings)
    .filter(([pairing, neighbors]) => !isOutlier(pairing, neighbors))
    .map(([pairing]) => pairing);
}

/**
 * Whether `pairing` is weak and arranged unlike any other, although its rate is
 * aligned with other rates. This occurs when its own name was cut off or not read.
 */
function isOutlier(pairing: Pairing, neighbors: readonly Pairing[]): boolean {
  const peers = neighbors.filter(
    ({rate}) =>
      isAligned(rate, pairing.rate) &&
      getFontSizeRatio(rate, pairing.rate) >= MIN_FONT_SIZE_RATIO,
  );
  return (
    peers.length > 1 &&
    pairing.weight < MIN_UNSUPPORTED_WEIGHT &&
    !neighbors.some(other => isSameArrangement(pairing, other))
  );
}

function isSameArrangement(first: Pairing, second: Pairing): boolean {
  return (
    first.direction === second.direction &&
    first.name !== second.name &&
    getFontSizeRatio(first.name, second.name) >= MIN_FONT_SIZE_RATIO &&
    (isHorizontal(first.direction) || hasSameVerticalOffset(first, second))
  );
}

/** A wrapped name changes either the gap to its rate or the height of both, not the two at once. */
function hasSameVerticalOffset(first: Pairing, second: Pairing): boolean {
  const gapDifference =
    getVerticalGap(first.rate, first.name) -
    getVerticalGap(second.rate, second.name);
  return (
    Math.min(Math.abs(gapDifference), Math.abs(first.height - second.height)) <=
    OFFSET_TOLERANCE_EM * first.name.fontSize
  );
}
