import {parseScreenshotHeading} from './parseScreenshotHeading';

describe('the month', () => {
  it.each([
    ['Кэшбэк в октябре', 10],
    ['Категории на май', 5],
    ['Your May categories', 5],
    ['Cash back for April', 4],
    ['С 1 по 28 февраля', 2],
  ])('is read from %p', (line, monthNumber) => {
    expect(parseScreenshotHeading([line])).toMatchObject({
      monthNumber,
      year: null,
    });
  });

  it.each([
    'Выберите до 31 октября',
    'Activate by March 14',
    'Jan 1 – Mar 31, 2027',
    'Terms may change',
    'Purchase APR 24.99%',
    '5% Аптека Апрель',
  ])('is not read from %p', line => {
    expect(parseScreenshotHeading([line]).monthNumber).toBeNull();
  });

  it('comes from the line about categories when two lines name one', () => {
    const lines = ['Потрачено в марте', 'Категории на апрель'];

    expect(parseScreenshotHeading(lines).monthNumber).toBe(4);
  });

  it('has the year that is named with it', () => {
    expect(parseScreenshotHeading(['March 2027']).year).toBe(2027);
  });
});

describe('the selection limit', () => {
  it.each([
    ['Choose 3 categories', 3],
    ['Pick up to two', 2],
    ['Выберите четыре категории', 4],
    ['Выбрано 0 из 5', 5],
  ])('is read from %p', (line, selectionLimit) => {
    expect(parseScreenshotHeading([line]).selectionLimit).toBe(selectionLimit);
  });

  it.each([
    'Choose your 3% category',
    '9 категорий в июне',
    'Выберите до 31 октября',
  ])('is not read from %p', line => {
    expect(parseScreenshotHeading([line]).selectionLimit).toBeNull();
  });
});
