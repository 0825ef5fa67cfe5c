import {createDefaultSettings} from '@domain/settings/settings';
import {loadStore} from '@test/loadStore';

it('selects the current month at launch, not the stored one', async () => {
  const {getState} = await loadStore({
    settings: createDefaultSettings('2026-11'),
  });

  expect(getState().selectedMonth).toBe('2027-03');
});

it.each([
  ['2027-05', '2027-05'],
  ['2028-04', '2028-03'],
])('asked for %s, selects %s at once', async (month, expected) => {
  const {actions, getState} = await loadStore();

  actions.selectMonth(month);

  expect(getState().selectedMonth).toBe(expected);
});

it.each([
  ['2027-03', '2027-04'],
  ['2027-01', '2027-01'],
  ['2025-03', '2025-04'],
])('when April begins, a selected %s becomes %s', async (month, expected) => {
  const {actions, clock, getState} = await loadStore();
  actions.selectMonth(month);

  clock.setNow(new Date('2027-04-01T00:00'));
  await actions.syncWithClock();

  expect(getState()).toMatchObject({
    currentMonth: '2027-04',
    selectedMonth: expected,
  });
});

it('follows the day', async () => {
  const {actions, clock, getState} = await loadStore();

  clock.setNow(new Date('2027-03-25T00:00'));
  await actions.syncWithClock();

  expect(getState().today).toBe('2027-03-25');
});

it('keeps the same state within one day', async () => {
  const {actions, clock, getState} = await loadStore();
  const state = getState();

  clock.setNow(new Date('2027-03-15T23:59'));
  await actions.syncWithClock();

  expect(getState()).toBe(state);
});

it("follows the device's language, in the widgets too", async () => {
  const {actions, getState, widgetBridge} = await loadStore();
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValue({resolvedOptions: () => ({locale: 'ru-RU'})});

  await actions.syncWithClock();
  spy.mockRestore();

  expect(getState().language).toBe('ru');
  expect(widgetBridge.displayedSnapshot.localizedLabels.monthNames[2]).toBe(
    'Март',
  );
});
