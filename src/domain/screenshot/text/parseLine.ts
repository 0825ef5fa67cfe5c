import {extractName} from './extractName';
import {findRates} from './findRates';
import type {ParsedOffer} from './parsedOffer';
import {NAME_SCORES, scoreName} from './scoreName';
import {splitNameList} from './splitNameList';
import {compileWords, OTHER_PERCENTAGE} from './vocabulary';
import {startsInLowerCase} from './wrapping';

/** Separates the name, rate and subtitles of one row. */
export const CELL_SEPARATOR = ' · ';

const CELL_BOUNDARY = / [·•|] /;
const OTHER_PERCENTAGE_WORD = compileWords(OTHER_PERCENTAGE);
const OTHER_PERCENTAGE_CAPTION = compileWords(
  `^(?:на )?(?:${OTHER_PERCENTAGE}|off)`,
);

/** Returns the offers of one line: none without a rate, several for a list. */
export function parseLine(line: string): ParsedOffer[] {
  const cells = line.split(CELL_BOUNDARY).map(text => ({
    text,
    offers: parseCell(text),
  }));
  const [[first, ...sameCellOffers] = [], ...laterCellOffers] = cells
    .map(cell => cell.offers)
    .filter(offers => offers.length > 0);
  if (!first) {
    return [];
  }
  const captions = cells
    .filter(cell => cell.offers.length === 0)
    .map(cell => cell.text);
  const isTitleFirst = cells[0]?.offers.length === 0;
  const title = captions.find(text => extractName(text) !== '') ?? '';
  const mainOffers =
    isTitleFirst || first.name === '' ? applyTitle(first, title) : [first];
  const hasOtherCaption = captions.some(text =>
    OTHER_PERCENTAGE_CAPTION.test(text),
  );
  // A rate inside a subtitle's sentence is no row: "+2% with a subscription".
  const others = sameCellOffers.concat(
    laterCellOffers.flat().filter(({name}) => !startsInLowerCase(name)),
  );
  return [
    ...mainOffers.map(offer => ({
      ...offer,
      isCashback: offer.isCashback && !hasOtherCaption,
    })),
    ...others.filter(({name}) => scoreName(name) >= NAME_SCORES.plausible),
  ];
}

export function getFirstCell(line: string): string {
  return line.split(CELL_SEPARATOR, 1).join('');
}

/** Names `offer` after `title`, unless its own name is the better one. */
export function applyTitle(offer: ParsedOffer, title: string): ParsedOffer[] {
  const titleName = extractName(title);
  const isCashback = offer.isCashback && !OTHER_PERCENTAGE_WORD.test(title);
  if (chooseName(titleName, offer.name) === offer.name) {
    return [{...offer, isCashback}];
  }
  const format = offer.name === '' ? 'separate' : offer.format;
  return splitNameList(titleName, title).map(name => ({
    ...offer,
    name,
    format,
    isCashback,
  }));
}

function parseCell(text: string): ParsedOffer[] {
  const rates = findRates(text);
  if (rates.length === 0) {
    return [];
  }
  // Fragment `index` precedes rate `index`; the last one follows the last rate.
  const fragments = [0, ...rates.map(rate => rate.end)].map((start, index) =>
    text.slice(start, rates[index]?.start),
  );
  const names = fragments.map(extractName);
  const firstName = names[0] ?? '';
  const isNameFirst =
    firstName !== '' && chooseName(firstName, names.at(-1) ?? '') === firstName;
  const isCashback = !OTHER_PERCENTAGE_WORD.test(text);
  return rates.flatMap((rate, rateIndex) => {
    const index = isNameFirst ? rateIndex : rateIndex + 1;
    return splitNameList(names[index] ?? '', fragments[index] ?? '').map(
      name => ({
        name,
        rate,
        format: isNameFirst ? 'nameFirst' : 'rateFirst',
        isCashback: isCashback && !rate.isNegative,
      }),
    );
  });
}

function chooseName(preferredName: string, otherName: string): string {
  return preferredName === '' || scoreName(otherName) > scoreName(preferredName)
    ? otherName
    : preferredName;
}
