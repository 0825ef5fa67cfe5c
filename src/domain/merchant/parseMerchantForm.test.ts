import {parseMerchantForm} from './parseMerchantForm';

const VALUES = {name: 'Corner market ', mccCode: '', categoryKey: 'groceries'};

it.each([
  [' ', null],
  ['5411 ', '5411'],
])('reads the code %j as %p', (text, mccCode) => {
  expect(parseMerchantForm({...VALUES, mccCode: text})).toEqual({
    isValid: true,
    draft: {name: 'Corner market', mccCode, categoryKey: 'groceries'},
  });
});

it.each([
  ['name', 'required', ' '],
  ['name', 'tooLong', 'n'.repeat(41)],
  ['mccCode', 'invalid', '541'],
  ['categoryKey', 'required', null],
])('reports %s as %s', (field, errorCode, value) => {
  expect(parseMerchantForm({...VALUES, [field]: value})).toStrictEqual({
    isValid: false,
    errors: {[field]: errorCode},
  });
});
