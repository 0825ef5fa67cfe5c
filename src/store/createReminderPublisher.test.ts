import {createDefaultSettings} from '@domain/settings/settings';
import {buildCardDraft, buildUserData} from '@test/changeFactories';
import {buildCategory} from '@test/factories';
import {loadStore} from '@test/loadStore';

const MARCH_TO_APRIL = {sourceMonth: '2027-03', targetMonth: '2027-04'};

/** March is set up, April is not, and the reminder is on for the 28th. */
function loadStoreWithReminder() {
  return loadStore({
    ...buildUserData({categories: [buildCategory()]}),
    settings: {
      ...createDefaultSettings('2027-03'),
      reminder: {isEnabled: true, dayOfMonth: 28},
    },
  });
}

it("schedules a reminder that opens the next month's checklist", async () => {
  const {reminderScheduler} = await loadStoreWithReminder();

  expect(reminderScheduler.reminders[0]).toMatchObject({
    year: 2027,
    month: 3,
    day: 28,
    hour: 10,
    title: 'Set up April',
    url: 'whichback://setup/2027-04',
  });
});

it('gives each reminder its own id', async () => {
  const {reminderScheduler} = await loadStoreWithReminder();

  expect(new Set(reminderScheduler.reminders.map(({id}) => id)).size).toBe(12);
});

it('translates the schedule when the language changes', async () => {
  const {actions, reminderScheduler} = await loadStoreWithReminder();

  await actions.updateSettings({language: 'ru'});

  expect(reminderScheduler.schedules.at(-1).channelName).toBe(
    'Ежемесячное напоминание',
  );
  expect(reminderScheduler.reminders[0].title).toBe('Категории на апрель');
});

it('drops the reminder of a month once it is set up', async () => {
  const {actions, reminderScheduler} = await loadStoreWithReminder();

  await actions.copyMonth(MARCH_TO_APRIL);

  expect(reminderScheduler.reminders[0].url).toBe('whichback://setup/2027-05');
});

it('cancels all reminders when turned off', async () => {
  const {actions, reminderScheduler} = await loadStoreWithReminder();

  await actions.updateSettings({reminder: {isEnabled: false, dayOfMonth: 28}});

  expect(reminderScheduler.reminders).toEqual([]);
});

it('does not replace an unchanged schedule', async () => {
  const {actions, reminderScheduler} = await loadStoreWithReminder();

  await actions.updateCard('card', buildCardDraft({name: 'Salary'}));

  expect(reminderScheduler.schedules).toHaveLength(1);
});

it('a failed schedule is in the state and does not fail the save', async () => {
  const {actions, getState, reminderScheduler} = await loadStoreWithReminder();
  reminderScheduler.isWriteFailing = true;

  const {copiedCount} = await actions.copyMonth(MARCH_TO_APRIL);

  expect(copiedCount).toBe(1);
  expect(getState().hasReminderError).toBe(true);
});

it('a retry replaces the schedule and clears the error', async () => {
  const {actions, getState, reminderScheduler} = await loadStoreWithReminder();
  reminderScheduler.isWriteFailing = true;
  await actions.copyMonth(MARCH_TO_APRIL);

  reminderScheduler.isWriteFailing = false;
  await actions.refreshReminders();

  expect(reminderScheduler.schedules).toHaveLength(2);
  expect(getState().hasReminderError).toBe(false);
});
