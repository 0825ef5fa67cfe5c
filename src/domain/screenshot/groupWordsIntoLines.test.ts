import {buildWords} from '@test/wordFactories';
import {groupWordsIntoLines} from './groupWordsIntoLines';

const SMALL = {fontSize: 32};
const LARGE = {fontSize: 60};

/** Vision's boxes are as high as the line, and its confidences are coarse and per line. */
function convertToVisionWord(word) {
  return {
    ...word,
    left: word.left - 3,
    width: word.width + 6,
    top: word.top - word.height / 4,
    height: word.height * 1.5,
    confidence: [1, 0.5, 0.3][word.top % 3],
  };
}

describe.each([
  ['Tesseract', words => words],
  ['Vision', words => words.map(convertToVisionWord).reverse()],
])('the words of %s', (_, convertWords) => {
  function groupPhrases(...phrases) {
    return groupWordsIntoLines(
      convertWords(phrases.flatMap(phrase => buildWords(...phrase))),
    );
  }

  it('pair right-aligned rates with the names of their rows', () => {
    expect(
      groupPhrases(
        ['Cafes', 200, 300],
        ['7%', 900, 300],
        ['Ж/д билеты', 200, 440],
        ['до 3%', 845, 440],
      ),
    ).toEqual(['Cafes · 7%', 'Ж/д билеты · до 3%']);
  });

  it('keep a subtitle apart from its name', () => {
    expect(
      groupPhrases(
        ['Hotels', 200, 300],
        ['Online and in store', 200, 350, SMALL],
        ['7%', 900, 322],
      ),
    ).toEqual(['Hotels · 7% · Online and in store']);
  });

  it('join a wrapped name', () => {
    expect(
      groupPhrases(
        ['Электроника и бытовая', 200, 300],
        ['техника', 200, 350],
        ['5%', 900, 325],
      ),
    ).toEqual(['Электроника и бытовая техника · 5%']);
  });

  it('join a wrapped sentence', () => {
    expect(
      groupPhrases(['Earn 5% cash back at', 200, 300], ['Hotels', 200, 350]),
    ).toEqual(['Earn 5% cash back at Hotels']);
  });

  it('give one line per tile when rates are above names', () => {
    expect(
      groupPhrases(
        ['7%', 80, 300, LARGE],
        ['3%', 600, 300, LARGE],
        ['Cafes', 80, 380],
        ['Taxi', 600, 380],
      ),
    ).toEqual(['Cafes · 7%', 'Taxi · 3%']);
  });

  it('pair rates under names with the nearer name', () => {
    expect(
      groupPhrases(
        ['Cafes', 200, 300],
        ['7% back', 200, 350, SMALL],
        ['Taxi', 200, 450],
        ['3% back', 200, 500, SMALL],
        ['Hotels', 200, 600],
      ),
    ).toEqual(['Cafes · 7% back', 'Taxi · 3% back', 'Hotels']);
  });

  it('follow the recurring arrangement when the next tile is nearer', () => {
    expect(
      groupPhrases(
        ['7%', 80, 300],
        ['Cafes', 80, 500],
        ['3%', 80, 640],
        ['Taxi', 80, 840],
      ),
    ).toEqual(['Cafes · 7%', 'Taxi · 3%']);
  });

  it('pair a corner badge with the name of its own tile', () => {
    expect(
      groupPhrases(
        ['7%', 460, 300],
        ['3%', 980, 300],
        ['Cafes', 80, 420],
        ['Taxi', 600, 420],
      ),
    ).toEqual(['Cafes · 7%', 'Taxi · 3%']);
  });

  it('lend no rate to a name whose own was not read', () => {
    expect(
      groupPhrases(['Cafes', 200, 300], ['Acme', 200, 440], ['3%', 900, 440]),
    ).toEqual(['Cafes', 'Acme · 3%']);
  });

  it('leave out the status bar', () => {
    expect(
      groupPhrases(['9:41', 60, 40], ['87%', 900, 40], ['Cafes', 860, 140]),
    ).toEqual(['Cafes']);
  });

  it('pair no rate with a heading', () => {
    expect(
      groupPhrases(['Your categories', 80, 200, LARGE], ['7%', 80, 300]),
    ).toEqual(['Your categories']);
  });
});

describe('an icon beside a name', () => {
  it.each([
    ['low confidence', buildWords('jem', 120, 300, {confidence: 0.4})],
    ['size', buildWords('oe', 100, 290, {fontSize: 80})],
  ])('is removed for its %s', (_, iconWords) => {
    const words = [...iconWords, ...buildWords('Hotels 5%', 200, 300)];

    expect(groupWordsIntoLines(words)).toEqual(['Hotels 5%']);
  });
});
