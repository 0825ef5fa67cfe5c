import {memoizeByKey} from './memoizeByKey';

describe('memoizeByKey', () => {
  it('returns the cached result for a repeated key', () => {
    const wrapName = memoizeByKey(name => ({name}));

    expect(wrapName('Taxi')).toBe(wrapName('Taxi'));
  });

  it('evicts a result after 10,000 other keys', () => {
    const wrapName = memoizeByKey(name => ({name}));
    const firstResult = wrapName('Taxi');

    for (let index = 0; index < 10_000; index++) {
      wrapName(String(index));
    }

    expect(wrapName('Taxi')).not.toBe(firstResult);
  });
});
