import fc from 'fast-check';

import {categorySchema} from '../category/category';
import {groupWordsIntoLines} from './groupWordsIntoLines';
import {mergeImportCandidates} from './mergeImportCandidates';
import {parseScreenshotHeading} from './parseScreenshotHeading';
import {parseScreenshotLines} from './parseScreenshotLines';

const PARAMETERS = {seed: 20270108, numRuns: 500};

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    ...'Taxi|Кафе|и|and|at|up to|до|cash back|Choose|March|«|»|·|-|,|%|?%|9:41|$1,500|🍔'.split(
      '|',
    ),
  ),
  fc.nat(120).map(number => `${number}%`),
  fc.nat(2000).map(number => `${number / 100}%`),
  fc.string({unit: 'binary', minLength: 1, maxLength: 50}),
);
const linesArbitrary = fc.array(
  fc.array(tokenArbitrary).map(tokens => tokens.join(' ')),
);
const wordsArbitrary = fc.array(
  fc.record({
    text: tokenArbitrary,
    left: fc.nat(600),
    top: fc.nat(300),
    width: fc.nat(200),
    height: fc.nat(60),
    confidence: fc.double({min: 0, max: 1, noNaN: true}),
  }),
  {size: 'medium'},
);

function isValidCandidate({name, percent, selected}) {
  const {shape} = categorySchema;
  return (
    shape.name.safeParse(name).success &&
    name === name.trim() &&
    (percent === null ? !selected : shape.percent.safeParse(percent).success)
  );
}

function listInvalidCandidates(lines) {
  return parseScreenshotLines(lines).filter(
    candidate => !isValidCandidate(candidate),
  );
}

it('parses any lines into valid names and percents', () => {
  fc.assert(
    fc.property(linesArbitrary, lines => {
      expect(listInvalidCandidates(lines)).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('groups any words into lines with valid names and percents', () => {
  fc.assert(
    fc.property(wordsArbitrary, words => {
      expect(listInvalidCandidates(groupWordsIntoLines(words))).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('reads a positive selection limit or none from any lines', () => {
  fc.assert(
    fc.property(linesArbitrary, lines => {
      expect(parseScreenshotHeading(lines).selectionLimit ?? 1).toBeGreaterThan(
        0,
      );
    }),
    PARAMETERS,
  );
});

it('gains no rows from importing a screenshot twice', () => {
  fc.assert(
    fc.property(linesArbitrary, lines => {
      const candidates = parseScreenshotLines(lines);
      expect(mergeImportCandidates([candidates, candidates])).toEqual(
        candidates,
      );
    }),
    PARAMETERS,
  );
});
