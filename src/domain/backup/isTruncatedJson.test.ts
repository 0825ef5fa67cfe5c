import {isTruncatedJson} from './isTruncatedJson';

describe('isTruncatedJson', () => {
  it('accepts every proper prefix of an object', () => {
    const text = '{"a": [1.5, {"b": "}],\\"\\\\\\u00e9"}, null], "c": {}}';
    const prefixes = Array.from({length: text.length - 1}, (_, index) =>
      text.slice(0, index + 1),
    );

    expect(prefixes.filter(isTruncatedJson)).toEqual(prefixes);
  });

  it.each([
    ['a complete object', '{"a": 1}'],
    ['a trailing comma', '{"a": 1,}'],
    ['a bracket missing in the middle', '{"a": [{"b": 1, {"c": 2}]}'],
    ['a quote missing in the middle', '{"a": "b, "c": [1]}'],
    ['two objects', '{"a": 1}{"a": '],
    ['plain text', 'Groceries [5%'],
  ])('rejects %s', (_, text) => {
    expect(isTruncatedJson(text)).toBe(false);
  });
});
