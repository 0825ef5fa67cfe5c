import {parseCardForm} from './parseCardForm';

const VALUES = {
  name: 'Travel card',
  bank: '',
  last4: '',
  color: '#2446C7',
  note: '',
};

it('trims the text and turns blank fields into null', () => {
  const result = parseCardForm({
    ...VALUES,
    name: ' Travel card ',
    bank: '  ',
    last4: ' 0042 ',
  });

  expect(result).toEqual({
    isValid: true,
    draft: {
      name: 'Travel card',
      bank: null,
      last4: '0042',
      color: '#2446C7',
      note: null,
    },
  });
});

it('accepts text of the maximum lengths', () => {
  const values = {
    ...VALUES,
    name: `${'n'.repeat(40)} `,
    bank: 'b'.repeat(40),
    note: 'n'.repeat(200),
  };

  expect(parseCardForm(values).isValid).toBe(true);
});

it.each([
  ['name', 'required', '   '],
  ['name', 'tooLong', 'n'.repeat(41)],
  ['bank', 'tooLong', 'b'.repeat(41)],
  ['last4', 'invalid', '12a4'],
  ['color', 'invalid', 'blue'],
  ['note', 'tooLong', 'n'.repeat(201)],
])('reports %s as %s', (field, errorCode, text) => {
  expect(parseCardForm({...VALUES, [field]: text})).toStrictEqual({
    isValid: false,
    errors: {[field]: errorCode},
  });
});

it('reports every invalid field at once', () => {
  expect(parseCardForm({...VALUES, name: '', last4: '12345'}).errors).toEqual({
    name: 'required',
    last4: 'invalid',
  });
});
