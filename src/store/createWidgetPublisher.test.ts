import {
  buildCardDraft,
  buildCategoryDraft,
  buildUserData,
} from '@test/changeFactories';
import {buildCards} from '@test/factories';
import {loadStore} from '@test/loadStore';

it('a fresh install asks for cards', async () => {
  const {widgetBridge} = await loadStore();

  expect(widgetBridge.displayedSnapshot).toMatchObject({
    month: '2027-03',
    cards: [],
    localizedLabels: {
      noCards: 'Add cards in the app',
      noCategories: 'No categories this month',
    },
  });
});

it('shows a saved category', async () => {
  const {actions, widgetBridge} = await loadStore(buildUserData());

  await actions.addCategory(
    buildCategoryDraft({name: 'Taxi', percent: 5.5}),
    null,
  );

  expect(widgetBridge.displayedSnapshot.cards[0].categories).toMatchObject([
    {name: 'Taxi', percentText: '5.5%'},
  ]);
});

it('shows a new card order', async () => {
  const {actions, widgetBridge} = await loadStore({
    cards: buildCards('A', 'B'),
  });

  await actions.reorderCards(['B', 'A']);

  expect(widgetBridge.displayedSnapshot.cards).toMatchObject([
    {name: 'B'},
    {name: 'A'},
  ]);
});

it('shows a new language', async () => {
  const {actions, widgetBridge} = await loadStore(buildUserData());
  await actions.addCategory(buildCategoryDraft({percent: 5.5}), null);

  await actions.updateSettings({language: 'ru'});

  expect(widgetBridge.displayedSnapshot).toMatchObject({
    cards: [{categories: [{percentText: '5,5%'}]}],
    localizedLabels: {noCards: 'Добавьте карты в приложении'},
  });
});

it('shows a new month', async () => {
  const {actions, clock, widgetBridge} = await loadStore();

  clock.setNow(new Date('2027-04-01T00:00'));
  await actions.syncWithClock();

  expect(widgetBridge.displayedSnapshot.month).toBe('2027-04');
});

it('a setting that widgets do not show causes no reload', async () => {
  const {actions, widgetBridge} = await loadStore();

  await actions.updateSettings({displayMode: 'tags'});

  expect(widgetBridge.reloadCount).toBe(1);
});

describe('when only the widget write fails', () => {
  async function addCardWithFailingWidgets() {
    const app = await loadStore();
    app.widgetBridge.isWriteFailing = true;
    await app.actions.addCard(buildCardDraft({name: 'Travel'}));
    return app;
  }

  it('the change succeeds and the error is in the state', async () => {
    const {getState} = await addCardWithFailingWidgets();

    expect(getState()).toMatchObject({
      cards: [{name: 'Travel'}],
      hasWidgetError: true,
    });
  });

  it('a retry writes the snapshot and clears the error', async () => {
    const {actions, getState, widgetBridge} = await addCardWithFailingWidgets();

    widgetBridge.isWriteFailing = false;
    await actions.refreshWidgets();

    expect(widgetBridge.displayedSnapshot.cards).toMatchObject([
      {name: 'Travel'},
    ]);
    expect(getState().hasWidgetError).toBe(false);
  });
});
