import {parseCategoryName} from './parseCategoryName';

/**
 * Whether `name` limits its rate to a bank's portal, app or payment method, or
 * restricts a category to a location, a time or a paid plan.
 */
export function isPortalLimitedName(name: string): boolean {
  return parseCategoryName(name).isPortalLimited;
}
