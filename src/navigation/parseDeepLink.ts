import {type MonthKey, monthKeySchema} from '@domain/month/month';

const LINK_PREFIX = 'whichback://';

type DeepLink = {screen: 'Cards'} | {screen: 'MonthSetup'; month: MonthKey};

/** Parses the link of a widget ("cards") or of a reminder ("setup/2027-04"). */
export function parseDeepLink(url: string | null): DeepLink | null {
  if (!url?.startsWith(LINK_PREFIX)) {
    return null;
  }
  const [path, parameter] = url.slice(LINK_PREFIX.length).split('/');
  if (path === 'cards') {
    return {screen: 'Cards'};
  }
  const month = monthKeySchema.safeParse(parameter).data;
  return path === 'setup' && month ? {screen: 'MonthSetup', month} : null;
}
