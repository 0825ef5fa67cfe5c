import type {CashbackCategory, CategoryStatus} from '../../category/category';
import {isPortalLimitedName} from '../../category/names/isPortalLimitedName';
import {
  ALL_PURCHASES_KEY,
  getSpendingWeight,
  STANDARD_CATEGORIES,
} from '../../category/standardCategories';
import {createNameResolver} from '../indexing/resolveName';
import {createCategoryKinds, type PurchaseKind} from '../purchaseKind';

/** The estimated share of a category's spending that one merchant, subcategory or portal gets. */
const LIMITED_OFFER_SHARE = 0.1;

/** An unrecognised name is usually one merchant, so it weighs less than any category. */
const UNRECOGNIZED_NAME_WEIGHT = 0.5;

export interface Offer {
  name: string;
  percent: number;
  /** Defaults to 'conditional' for a name limited to a portal, else to 'active'. */
  status?: CategoryStatus;
}

/** A part of typical spending that earns one rate. */
export interface SpendingSegment {
  id: string;
  /** The ids of the rates that apply: its own, its category's and the base rate. */
  rateIds: string[];
  weight: number;
  isRare: boolean;
}

/** Spending outside every standard category. A rate on it applies to all other segments. */
const UNCATEGORIZED_SEGMENT: SpendingSegment = {
  id: ALL_PURCHASES_KEY,
  rateIds: [ALL_PURCHASES_KEY],
  weight: UNRECOGNIZED_NAME_WEIGHT,
  isRare: false,
};

const {resolveName} = createNameResolver([]);

/** Returns the spending on which `offer` pays. */
export function listOfferSegments({name, status}: Offer): SpendingSegment[] {
  const {kinds, isBaseRate} = resolveName(name);
  const segments = isBaseRate ? listAllSegments() : kinds.map(createSegment);
  const isConditional = status
    ? status === 'conditional'
    : isPortalLimitedName(name);
  return isConditional ? segments.map(createConditionalSegment) : segments;
}

/** Returns the highest active category for each rate id. */
export function indexBestCategories(
  categories: readonly CashbackCategory[],
): Map<string, CashbackCategory> {
  const categoryByRateId = new Map<string, CashbackCategory>();
  for (const category of categories.filter(({status}) => status === 'active')) {
    recordHighestRate(
      categoryByRateId,
      resolveName(category.name).kinds,
      category,
    );
  }
  return categoryByRateId;
}

/** Stores `rate` under the id of each of `targets` where it is the highest so far. */
export function recordHighestRate<Rate extends Offer>(
  rateById: Map<string, Rate>,
  targets: readonly {id: string}[],
  rate: Rate,
): void {
  for (const {id} of targets) {
    if (rate.percent > (rateById.get(id)?.percent ?? 0)) {
      rateById.set(id, rate);
    }
  }
}

/** Returns the highest of the rates that apply to `segment`. */
export function findSegmentRate<Rate extends Offer>(
  rateById: ReadonlyMap<string, Rate>,
  segment: SpendingSegment,
): Rate | undefined {
  return segment.rateIds
    .flatMap(id => rateById.get(id) ?? [])
    .sort((first, second) => second.percent - first.percent)[0];
}

/** Returns the rate of the lowest paid of `segments`, or undefined when one has no rate. */
export function findLowestRate<Rate extends Offer>(
  rateById: ReadonlyMap<string, Rate>,
  segments: readonly SpendingSegment[],
): Rate | undefined {
  return segments
    .map(segment => findSegmentRate(rateById, segment))
    .reduce((lowest, rate) =>
      (rate?.percent ?? 0) < (lowest?.percent ?? 0) ? rate : lowest,
    );
}

function listAllSegments(): SpendingSegment[] {
  const keys = STANDARD_CATEGORIES.filter(
    ({key, isSuggested}) => isSuggested && key !== ALL_PURCHASES_KEY,
  ).map(({key}) => key);
  return [
    UNCATEGORIZED_SEGMENT,
    ...createCategoryKinds(keys).map(createSegment),
  ];
}

function createSegment({id, standardCategory}: PurchaseKind): SpendingSegment {
  if (!standardCategory) {
    return {...UNCATEGORIZED_SEGMENT, id, rateIds: [id, ALL_PURCHASES_KEY]};
  }
  const {key, spendingTier} = standardCategory;
  const share = id === key ? 1 : LIMITED_OFFER_SHARE;
  return {
    id,
    rateIds: [id, key, ALL_PURCHASES_KEY],
    weight: getSpendingWeight(key) * share,
    isRare: spendingTier === 'rare',
  };
}

function createConditionalSegment(segment: SpendingSegment): SpendingSegment {
  const id = `conditional:${segment.id}`;
  return {
    ...segment,
    id,
    rateIds: [id, ...segment.rateIds],
    weight: segment.weight * LIMITED_OFFER_SHARE,
  };
}
