import {buildCard, buildCategory} from '@test/factories';
import {listTexts} from '@test/listTexts';
import {renderApp} from '@test/renderApp';
import {pressButton} from '@test/userActions';

async function openCard(categories) {
  const app = await renderApp({
    cards: [
      buildCard({name: 'Everyday'}),
      buildCard({id: 'other', name: 'Other'}),
    ],
    categories,
  });
  await pressButton(/^Everyday/);
  return app;
}

it('lists the highest percentage first', async () => {
  await openCard([
    buildCategory({name: 'Taxi', percent: 3}),
    buildCategory({name: 'Hotels', percent: 10}),
  ]);

  expect(listTexts(/^(Taxi|Hotels)$/)).toEqual(['Hotels', 'Taxi']);
});

it('copies only this card to the next month', async () => {
  const {readStoredValue} = await openCard([
    buildCategory({name: 'Taxi'}),
    buildCategory({cardId: 'other'}),
  ]);

  await pressButton('Copy to next month');

  expect(
    readStoredValue('categories').filter(({month}) => month === '2027-04'),
  ).toMatchObject([{name: 'Taxi'}]);
});

it.each([
  {seriesId: null, answer: 'Delete', expectedMonths: ['2027-02', '2027-04']},
  {
    seriesId: 'series',
    answer: /^This month/,
    expectedMonths: ['2027-02', '2027-04'],
  },
  {
    seriesId: 'series',
    answer: /^This and later months/,
    expectedMonths: ['2027-02'],
  },
])(
  'leaves $expectedMonths after deleting with $answer',
  async ({seriesId, answer, expectedMonths}) => {
    const {readStoredValue} = await openCard(
      ['2027-02', '2027-03', '2027-04'].map(month =>
        buildCategory({name: 'Taxi', month, seriesId}),
      ),
    );
    await pressButton('More actions: Taxi');
    await pressButton('Delete category');

    await pressButton(answer);

    expect(readStoredValue('categories').map(({month}) => month)).toEqual(
      expectedMonths,
    );
  },
);

it('activates the rest of a series from the row menu', async () => {
  const {readStoredValue} = await openCard(
    ['2027-03', '2027-04'].map(month =>
      buildCategory({
        name: 'Taxi',
        month,
        seriesId: 'series',
        status: 'notActivated',
      }),
    ),
  );
  await pressButton('More actions: Taxi');

  await pressButton('Mark as active');

  expect(readStoredValue('categories')).toMatchObject([
    {status: 'active'},
    {status: 'active'},
  ]);
});
