import {buildCards, buildCategory} from '@test/factories';
import {listAllMatches} from './listAllMatches';
import {rankCards} from './rankCards';

describe('listAllMatches', () => {
  it('orders the best match, then earning, uncertain and inactive matches', () => {
    const categories = [
      {cardId: 'Capped', percent: 20, status: 'capReached'},
      {cardId: 'Conditional', percent: 15, status: 'conditional'},
      {cardId: 'Listed', percent: 1, mccCodes: ['5411']},
      {cardId: 'Base', percent: 2, name: 'All purchases'},
      {cardId: 'Typical', percent: 10},
    ].map(buildCategory);
    const cards = buildCards(...categories.map(({cardId}) => cardId));

    const matches = listAllMatches(
      rankCards({query: '5411', cards, categories, merchants: []}),
    );

    expect(matches.map(({card}) => card.name)).toEqual([
      'Typical',
      'Base',
      'Listed',
      'Conditional',
      'Capped',
    ]);
  });
});
