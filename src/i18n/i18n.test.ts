import {i18n} from './i18n';
import {parseLanguage} from './resolveLanguage';

it.each([
  ['percent', 5.5, '5.5%', '5,5%'],
  ['month', '2027-05', 'May', 'май'],
  ['monthTitle', '2027-05', 'May', 'Май'],
  ['monthYear', '2027-05', 'May 2027', 'Май 2027'],
  ['monthGenitive', '2027-05', 'May', 'мая'],
  ['monthPrepositional', '2027-05', 'May', 'мае'],
  ['monthPrepositional', '2027-08', 'August', 'августе'],
  ['date', '2027-03-08T12:00:00', '8 March 2027', '8 марта 2027'],
])('applies the format %s to %p', (format, value, ...expectedTexts) => {
  const texts = ['en', 'ru'].map(lng =>
    i18n.t('absentKey', {defaultValue: `{{value, ${format}}}`, value, lng}),
  );

  expect(texts).toEqual(expectedTexts);
});

it.each([
  [1, '1 MCC-код'],
  [3, '3 MCC-кода'],
  [11, '11 MCC-кодов'],
  [21, '21 MCC-код'],
])('selects the Russian plural for %i', (count, expected) => {
  expect(i18n.t('common.mccCodeCount', {count, lng: 'ru'})).toBe(expected);
});

it.each(['<b>A & B</b>', '{{percent, percent}}', '$t(common.save)', '$& $1'])(
  'interpolates the name %p as text',
  name => {
    expect(i18n.t('common.categoryRate', {name, percent: 5, lng: 'en'})).toBe(
      `${name} 5%`,
    );
  },
);

it.each([
  ['ru-RU', 'ru'],
  ['ru', 'ru'],
  ['rup', 'en'],
  ['de-DE', 'en'],
])('maps the locale %s to %s', (locale, expected) => {
  expect(parseLanguage(locale)).toBe(expected);
});
