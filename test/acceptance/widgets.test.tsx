import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {buildCard, buildCards, buildCategory} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {renderApp} from '@test/renderApp';
import {dragCard, openTab, pressButton} from '@test/userActions';

const SIZES = ['Small', 'Medium', 'Large'];

async function openWidgets() {
  await openTab('Settings');
  await pressButton('Widgets');
}

function getWidget(size) {
  return within(screen.getByLabelText(`${size} widget`));
}

function listRowLabels(size) {
  return getWidget(size)
    .getAllByRole('listitem')
    .map(row => row.props['aria-label']);
}

describe('1. Empty start', () => {
  it('shows "Add cards in the app" in every size', async () => {
    await renderApp();

    await openWidgets();

    for (const size of SIZES) {
      expect(
        getWidget(size).getByText('Add cards in the app'),
      ).toBeOnTheScreen();
    }
  });
});

describe('10. Reorder and widget', () => {
  it('shows the new order in the medium widget after a restart', async () => {
    const {restartApp} = await renderApp({cards: buildCards('A', 'B', 'C')});
    await dragCard('C', {from: 2, to: 0});

    await restartApp();
    await openWidgets();

    expect(listRowLabels('Medium')).toEqual(['C', 'A', 'B']);
  });
});

describe('11. Card deletion', () => {
  it('removes the card and its categories from every size', async () => {
    await renderApp({
      cards: buildCards('A', 'B'),
      categories: [
        buildCategory({cardId: 'A', name: 'Groceries', percent: 5}),
        buildCategory({cardId: 'B', name: 'Taxi', percent: 3}),
      ],
    });
    await pressButton('A');
    await pressButton('Edit card');
    await pressButton('Delete card');
    await pressButton('Delete');

    await openWidgets();

    expect(SIZES.map(listRowLabels)).toEqual([
      ['Taxi 3%, B'],
      ['B, Taxi 3%'],
      ['B, Taxi 3%'],
    ]);
  });
});

describe('content', () => {
  it('lists 3 cards in the medium widget and 6 in the large', async () => {
    await renderApp({cards: buildCards('A', 'B', 'C', 'D', 'E', 'F', 'G')});

    await openWidgets();

    expect(listRowLabels('Medium')).toEqual(['A', 'B', 'C']);
    expect(listRowLabels('Large')).toEqual(['A', 'B', 'C', 'D', 'E', 'F']);
  });

  it('replaces the lowest rate with "+1" when the chips are taller than their row', async () => {
    await renderApp({
      cards: [buildCard()],
      categories: [
        buildCategory({name: 'Taxi', percent: 3}),
        buildCategory({name: 'Cafes', percent: 7}),
      ],
    });
    await openWidgets();
    const widget = getWidget('Medium');

    for (const height of [200, 24]) {
      fireEvent(widget.getByText('Cafes'), 'layout', {
        nativeEvent: {layout: {height}},
      });
    }

    expect(widget.getByText('+1')).toBeVisible();
    expect(widget.queryByText('Taxi')).toBeNull();
  });
});

describe('December to January', () => {
  async function advanceToJanuary(categories) {
    const services = createFakeServices();
    services.clock.setNow(new Date('2027-12-31T23:59:00'));
    await renderApp(
      {cards: [buildCard({name: 'Everyday'})], categories},
      services,
    );
    await openWidgets();

    services.clock.setNow(new Date('2028-01-01T00:00:00'));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
  }

  it("shows January's name and categories", async () => {
    await advanceToJanuary([
      buildCategory({month: '2027-12', name: 'Groceries', percent: 5}),
      buildCategory({month: '2028-01', name: 'Taxi', percent: 3}),
    ]);

    expect(getWidget('Small').getByText('January')).toBeOnTheScreen();
    expect(listRowLabels('Small')).toEqual(['Taxi 3%, Everyday']);
  });

  it('shows "No categories this month" in every size when January is empty', async () => {
    await advanceToJanuary([buildCategory({month: '2027-12'})]);

    for (const size of SIZES) {
      expect(
        getWidget(size).getByText('No categories this month'),
      ).toBeOnTheScreen();
    }
  });
});
