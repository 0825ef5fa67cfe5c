import {buildCategory} from '@test/factories';
import {buildContext, buildReviewRow} from '@test/reviewFactories';
import {resolveRow} from './resolveRow';

describe('icon', () => {
  it.each([
    ['comes from the standard category', {}, 'taxi'],
    ['follows an edited name', {name: 'Groceries'}, 'cart'],
    [
      'stays as picked when the name changes',
      {name: 'Groceries', icon: 'star'},
      'star',
    ],
  ])('%s', (_, edits, expected) => {
    expect(
      resolveRow(buildReviewRow('Taxi 3%', edits), buildContext()).icon,
    ).toBe(expected);
  });

  it("comes from the card's latest category of that name", () => {
    const context = buildContext(
      buildCategory({name: 'Taxi', month: '2027-02', icon: 'car'}),
    );

    expect(resolveRow(buildReviewRow('Taxi 3%'), context).icon).toBe('car');
  });
});

describe('status', () => {
  it.each([
    ['Flowers 15%', 'active', null],
    ['Flowers up to 15%', 'conditional', 'upTo'],
    ['Hotels through Chase Travel 5%', 'conditional', 'portal'],
  ])('of "%s" starts as %s', (line, status, condition) => {
    expect(resolveRow(buildReviewRow(line), buildContext())).toMatchObject({
      status,
      condition,
    });
  });

  it('becomes active when the portal is removed from the name', () => {
    const row = buildReviewRow('Hotels through Chase Travel 5%', {
      name: 'Hotels',
    });

    expect(resolveRow(row, buildContext()).status).toBe('active');
  });

  it('stays as picked', () => {
    const row = buildReviewRow('Flowers up to 15%', {status: 'active'});

    expect(resolveRow(row, buildContext()).status).toBe('active');
  });

  it.each([
    ['Groceries 5%', 'capReached', 'capReached'],
    ['Groceries 6%', 'capReached', 'capReached'],
    ['Groceries up to 5%', 'active', 'active'],
    ['Groceries up to 15%', 'active', 'conditional'],
  ] as const)(
    'of "%s" over a stored 5%% that is %s is %s',
    (line, status, expected) => {
      const context = buildContext(
        buildCategory({name: 'Groceries', percent: 5, status}),
      );

      expect(resolveRow(buildReviewRow(line), context).status).toBe(expected);
    },
  );
});
