import {buildWords} from '@test/wordFactories';
import {createReadings} from './createReadings';
import {mergeReadings} from './mergeReadings';
import {planRetryPasses} from './planRetryPasses';

const IMAGE = {width: 1000, height: 2000};
const PASS = {...IMAGE, left: 0, top: 0, scale: 1, pageSegmentationMode: 11};

/** Returns the readings of a name and, beside it, of one word by several passes. */
function buildReadings(passResults) {
  const box = {left: 900, top: 300, width: 85, height: 32};
  return [
    ...createReadings(
      buildWords('Coffee shops', 200, 300),
      {...PASS, language: 'eng'},
      IMAGE,
    ),
    ...passResults.flatMap(([language, text, confidence]) =>
      createReadings([{...box, text, confidence}], {...PASS, language}, IMAGE),
    ),
  ];
}

function mergeWord(...passResults) {
  return mergeReadings(buildReadings(passResults)).find(
    word => word.left === 900,
  )?.text;
}

describe('createReadings', () => {
  it('maps a box from the resized region to the image', () => {
    const word = {
      text: 'Taxi',
      left: 20,
      top: 40,
      width: 200,
      height: 60,
      confidence: 1,
    };

    expect(
      createReadings([word], {...PASS, top: 500, scale: 2}, IMAGE),
    ).toMatchObject([{left: 10, top: 520, width: 100, height: 30}]);
  });

  it('drops a word that the edge of a tile cuts', () => {
    expect(
      createReadings(buildWords('Taxi', 20, 0), {...PASS, top: 500}, IMAGE),
    ).toEqual([]);
  });

  it('marks a word that runs off the right edge', () => {
    expect(
      createReadings(buildWords('Restau', 870, 40), PASS, IMAGE),
    ).toMatchObject([{text: 'Restau…'}]);
  });

  it.each([
    ['30 %', '30%'],
    ['1, 5%', '1,5%'],
  ])('joins the parts of %p', (text, expected) => {
    expect(createReadings(buildWords(text, 20, 40), PASS, IMAGE)).toMatchObject(
      [{text: expected}],
    );
  });
});

describe('mergeReadings', () => {
  it('prefers the more confident reading', () => {
    expect(mergeWord(['rus', 'Ромашка', 0.95], ['eng', 'Pomawka', 0.6])).toBe(
      'Ромашка',
    );
  });

  it('prefers a known word to a more confident unknown one', () => {
    expect(mergeWord(['rus', 'Такси', 0.7], ['eng', 'Takcu', 0.9])).toBe(
      'Такси',
    );
  });

  it.each([
    ['1,5%', '15%'],
    ['11%', '1%'],
  ])('prefers %s to %s, which lost a character', (complete, incomplete) => {
    expect(mergeWord(['rus', complete, 0.7], ['eng', incomplete, 0.95])).toBe(
      complete,
    );
  });

  it('accepts a weak rate that both languages read', () => {
    expect(mergeWord(['rus', '8%', 0.4], ['eng', '8%', 0.2])).toBe('8%');
  });

  it('accepts the rate of the majority', () => {
    expect(
      mergeWord(['rus', '5%', 0.95], ['eng', '3%', 0.9], ['eng', '3%', 0.9]),
    ).toBe('3%');
  });

  it('leaves a disputed rate unread', () => {
    expect(mergeWord(['rus', '5%', 0.95], ['eng', '3%', 0.95])).toBe('?%');
  });

  it('drops an icon that one pass weakly reads as a rate', () => {
    expect(mergeWord(['rus', '9%', 0.3], ['eng', 'te', 0.3])).toBeUndefined();
  });
});

describe('planRetryPasses', () => {
  it('plans nothing when the languages agree on the rate', () => {
    const readings = buildReadings([
      ['rus', '5%', 0.5],
      ['eng', '5%', 0.5],
    ]);

    expect(planRetryPasses(readings, IMAGE)).toEqual([]);
  });

  it('reads only the badge again when they disagree', () => {
    const readings = buildReadings([
      ['rus', '5%', 0.9],
      ['eng', '3%', 0.9],
    ]);

    const leftEdges = planRetryPasses(readings, IMAGE).map(pass => pass.left);

    expect(leftEdges).toEqual([880, 880, 880]);
  });

  it('keeps a padded region inside the image', () => {
    const [pass] = planRetryPasses(buildReadings([['rus', '5%', 0.9]]), IMAGE);

    expect(pass.left + pass.width).toBe(IMAGE.width);
  });
});
