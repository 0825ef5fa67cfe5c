import {isSelectable, type ParsedLine, type ParsedOffer} from './parsedOffer';
import {isRecognizedName} from './scoreName';

/** This many offers of one format are a list. */
const MIN_LIST_LENGTH = 3;

/**
 * Marks as not cashback a phrase with a percent, such as "Credit utilization
 * 18%", that names nothing recognised and is written unlike the screen's list.
 */
export function rejectBanners(lines: readonly ParsedLine[]): ParsedLine[] {
  const countByFormat = new Map<ParsedOffer['format'], number>();
  for (const {format} of lines
    .flatMap(line => line.offers)
    .filter(isSelectable)) {
    countByFormat.set(format, (countByFormat.get(format) ?? 0) + 1);
  }
  const hasList = Math.max(...countByFormat.values()) >= MIN_LIST_LENGTH;
  const isBanner = ({format, name}: ParsedOffer) =>
    hasList &&
    format !== 'separate' &&
    (countByFormat.get(format) ?? 0) < MIN_LIST_LENGTH &&
    / \p{Ll}/u.test(name) &&
    !isRecognizedName(name);
  return lines.map(({text, offers}) => ({
    text,
    offers: offers.map(offer =>
      isBanner(offer) ? {...offer, isCashback: false} : offer,
    ),
  }));
}
