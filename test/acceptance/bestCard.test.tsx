import {screen} from '@testing-library/react-native';

import {buildCards, buildCategory} from '@test/factories';
import {listTexts} from '@test/listTexts';
import {renderApp} from '@test/renderApp';
import {fillField, openTab} from '@test/userActions';

async function searchBestCard(query: string) {
  await renderApp({
    cards: buildCards('Card B', 'Card A'),
    categories: [
      buildCategory({cardId: 'Card B', name: 'Groceries', percent: 3}),
      buildCategory({cardId: 'Card A', name: 'Groceries', percent: 5}),
    ],
  });
  await openTab('Best card');
  await fillField('Category, shop or MCC', query);
}

function listCardNames() {
  return listTexts(/^Card [AB]$/);
}

describe('6. Best card ranking', () => {
  it('lists A above B for "groceries"', async () => {
    await searchBestCard('groceries');

    expect(listCardNames()).toEqual(['Card A', 'Card B']);
  });
});

describe('7. MCC fallback', () => {
  it('lists both cards for 5411 through their category, A first', async () => {
    await searchBestCard('5411');

    expect(listCardNames()).toEqual(['Card A', 'Card B']);
    expect(screen.getAllByText(/typical for this MCC/)).toHaveLength(2);
  });
});
