import {findExactTerm, getCategoryTerms} from './categoryTerms';
import {findInflectedTerm} from './findInflectedTerm';

describe('getCategoryTerms', () => {
  it('normalises a term into words', () => {
    expect(getCategoryTerms()).toContainEqual(
      expect.objectContaining({text: 'ж д билеты', keys: ['rail']}),
    );
  });

  it('has each text once', () => {
    const duplicates = getCategoryTerms().filter(
      term => findExactTerm(term.words) !== term,
    );

    expect(duplicates).toEqual([]);
  });

  it('has no terms with equal stems and different keys', () => {
    // The filler word rules out the exact match, so the stems decide.
    const collisions = getCategoryTerms().filter(
      ({words, narrowestKeys}) =>
        findInflectedTerm(['select', ...words])?.narrowestKeys.join() !==
        narrowestKeys.join(),
    );

    expect(collisions).toEqual([]);
  });
});
