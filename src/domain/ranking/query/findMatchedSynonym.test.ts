import {createCategoryKinds} from '../purchaseKind';
import {findMatchedSynonym} from './findMatchedSynonym';

describe('findMatchedSynonym', () => {
  const [taxi] = createCategoryKinds(['taxi']);

  it('returns the shortest synonym that starts with the query', () => {
    expect(findMatchedSynonym('Ca', taxi, 'en')).toMatch(/^cabs?$/i);
  });

  it('returns nothing when the name starts with the query', () => {
    expect(findMatchedSynonym('ta', taxi, 'en')).toBeUndefined();
  });
});
