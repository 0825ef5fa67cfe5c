import {parseCategoryName} from './parseCategoryName';

/** Whether `name` limits its rate to a bank's portal, app or payment method. */
export function isPortalLimitedName(name: string): boolean {
  return parseCategoryName(name).isPortalLimited;
}
