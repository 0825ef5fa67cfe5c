/** Whether `name` limits its rate to a bank's portal, app or payment method. */
export function isPortalLimitedName(name: string): boolean {
  return /\S (through|via|через|в|по) \S/i.test(name);
}
