import {isPortalLimitedName} from '../category/names/isPortalLimitedName';

/** A row read from a screenshot, before the user has reviewed it. */
export interface ImportCandidate {
  /** 1 to 40 characters, as the bank wrote them. */
  name: string;
  /** From 0.1 to 100 with one decimal place, or null when none was read. */
  percent: number | null;
  /** Whether the row starts checked. Never true when `percent` is null. */
  selected: boolean;
  /** Why the rate may not apply: it is an upper limit, or `name` is limited to a portal. */
  condition: 'upTo' | 'portal' | null;
  /** Whether `percent` was rounded down from more decimal places. */
  isRounded: boolean;
}

/** Returns the condition that `name` alone implies. */
export function getNameCondition(name: string): ImportCandidate['condition'] {
  return isPortalLimitedName(name) ? 'portal' : null;
}
