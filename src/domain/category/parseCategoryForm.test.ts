import {buildCategoryDraft} from '@test/changeFactories';
import {parseCategoryForm} from './parseCategoryForm';

const VALUES = {...buildCategoryDraft(), percent: '5', note: ''};
const TOO_MANY_CODES = Array.from({length: 201}, (_, index) =>
  String(5000 + index * 2),
);

it('turns the typed text into a draft', () => {
  const result = parseCategoryForm({
    ...VALUES,
    name: 'Cafes ',
    percent: '5,5',
    note: ' ',
  });

  expect(result).toEqual({
    isValid: true,
    draft: buildCategoryDraft({name: 'Cafes', percent: 5.5, note: null}),
  });
});

it.each([
  ['cardId', 'required', ''],
  ['name', 'required', ''],
  ['name', 'tooLong', 'n'.repeat(41)],
  ['percent', 'tooPrecise', '1,25'],
  ['mccCodes', 'tooMany', TOO_MANY_CODES],
  ['note', 'tooLong', 'n'.repeat(81)],
])('reports %s as %s', (field, errorCode, value) => {
  expect(parseCategoryForm({...VALUES, [field]: value})).toStrictEqual({
    isValid: false,
    errors: {[field]: errorCode},
  });
});

it('reports every invalid field at once', () => {
  const values = {...VALUES, name: '', percent: 'x', mccCodes: TOO_MANY_CODES};

  expect(parseCategoryForm(values).errors).toEqual({
    name: 'required',
    percent: 'invalid',
    mccCodes: 'tooMany',
  });
});
