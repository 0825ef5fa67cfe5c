import {en} from './locales/en';
import {ru} from './locales/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the placeholder names that its forms use. */
function getPlaceholdersByKey(locale) {
  const placeholdersByKey = {};
  for (const [key, message] of listMessages(locale)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const names = message.match(/(?<=\{\{)\w+/g) ?? [];
    placeholdersByKey[baseKey] = new Set([
      ...(placeholdersByKey[baseKey] ?? []),
      ...names,
    ]);
  }
  return placeholdersByKey;
}

it('has the same keys and placeholders in English and Russian', () => {
  expect(getPlaceholdersByKey(ru)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  ['English', en, ['one', 'other']],
  ['Russian', ru, ['one', 'few', 'many', 'other']],
])('has every %s plural form', (_, locale, forms) => {
  const pluralKeys = listMessages(locale)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX.test(key));

  const expectedKeys = pluralKeys.flatMap(key =>
    forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
});
