import {screen} from '@testing-library/react-native';

import {buildCards, buildCategory} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {fillField, openTab, pressButton} from '@test/userActions';

const CATEGORIES = [
  {cardId: 'A', name: 'Groceries', percent: 5},
  {cardId: 'B', name: 'Groceries', percent: 3},
  {cardId: 'B', name: 'All purchases', percent: 1},
];

async function searchBestCard(query, categories = CATEGORIES) {
  const app = await renderApp({
    cards: buildCards('A', 'B'),
    categories: categories.map(buildCategory),
  });
  await openTab('Best card');
  await fillField('Category, shop or MCC', query);
  return app;
}

function getAnswer() {
  return screen.queryByRole('status')?.props['aria-label'];
}

describe('before typing', () => {
  it('opens the result of a tile', async () => {
    await searchBestCard('');

    await pressButton('Groceries · A 5%');

    expect(getAnswer()).toBe('Pay with A 5%');
  });

  it('ranks a picked category that no card has by base rate', async () => {
    await searchBestCard('');

    await pressButton(/^All categories/);
    await pressButton('Flowers');

    expect(
      screen.getByText('No card has this category this month.'),
    ).toBeOnTheScreen();
    expect(getAnswer()).toBe('Pay with B 1%');
  });

  it('offers to set up a month without categories', async () => {
    await searchBestCard('', [{cardId: 'A', month: '2027-02'}]);

    await pressButton('Set up March');

    expect(screen.getByText('Cards ready')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  it('ignores the month selected on Cards', async () => {
    await searchBestCard('groceries');

    await openTab('Cards');
    await pressButton('Next month');
    await openTab('Best card');

    expect(getAnswer()).toBe('Pay with A 5%');
  });

  it('names no card for an ambiguous query until a suggestion is picked', async () => {
    await searchBestCard('ca', [
      {cardId: 'A', name: 'Cafes', percent: 7},
      {cardId: 'B', name: 'Car hire', percent: 4},
    ]);
    expect(getAnswer()).toBeUndefined();

    await pressButton('Car rental');

    expect(getAnswer()).toBe('Pay with B 4%');
  });

  it('opens the category of a ranked row', async () => {
    await searchBestCard('groceries');

    await pressButton(/^B 3%/);

    expect(screen.getByLabelText('Percentage')).toHaveDisplayValue('3');
  });

  it('completes a partly typed code', async () => {
    await searchBestCard('54');

    await pressButton(/^5411/);

    expect(getAnswer()).toBe('Pay with A 5%');
  });

  it('offers to save unknown text as a shop instead of naming a card', async () => {
    await searchBestCard('Zuzu');
    expect(getAnswer()).toBeUndefined();

    await pressButton('Save as a shop');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zuzu');
  });

  it("follows a correction of a picked shop's typical category", async () => {
    await searchBestCard('lid');
    await pressButton('Lidl');

    await pressButton(/^Lidl typically counts as Groceries/);
    await fillField('MCC (optional)', '5912');
    await pressButton('Save');

    expect(getAnswer()).toBe('Pay with B 1%');
  });

  it('links a card that needs this month to the checklist', async () => {
    await searchBestCard('groceries', [
      {cardId: 'A', month: '2027-03'},
      {cardId: 'B', month: '2027-02'},
    ]);

    await pressButton("B isn't set up for March and may pay more.");

    expect(screen.getByText('Set up March')).toBeOnTheScreen();
  });
});

describe('limit reached', () => {
  async function markSeries() {
    const app = await searchBestCard('groceries', [
      {cardId: 'A', seriesId: 's', month: '2027-03'},
      {cardId: 'A', seriesId: 's', month: '2027-04', status: 'notActivated'},
    ]);
    await pressButton('Limit reached?');
    await pressButton(/^This and later months/);
    return app;
  }

  it('gives the next card after two taps', async () => {
    await searchBestCard('groceries');

    await pressButton('Limit reached?');
    await pressButton('Limit reached');

    expect(getAnswer()).toBe('Pay with B 3%');
  });

  it('marks the rest of a series with the second tap', async () => {
    const {readStoredValue} = await markSeries();

    expect(readStoredValue('categories')).toMatchObject([
      {status: 'capReached'},
      {status: 'capReached'},
    ]);
  });

  it("restores each month's own status on Undo", async () => {
    const {readStoredValue} = await markSeries();

    await pressButton('Undo');

    expect(readStoredValue('categories')).toMatchObject([
      {status: 'active'},
      {status: 'notActivated'},
    ]);
  });
});
