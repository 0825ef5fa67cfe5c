import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildCard, buildCategory} from '@test/factories';
import {renderApp, settleApp} from '@test/renderApp';
import {openTab, pressButton, selectOption} from '@test/userActions';

async function openReminder(categoryMonths = ['2027-03']) {
  const {services} = await renderApp({
    cards: [buildCard()],
    categories: categoryMonths.map(month => buildCategory({month})),
  });
  await openTab('Settings');
  await pressButton('Reminder, Off');
  return services.reminderScheduler;
}

async function setSwitch(isEnabled) {
  fireEvent(screen.getByRole('switch'), 'valueChange', isEnabled);
  await settleApp();
}

describe('schedule', () => {
  it('defaults to the 28th', async () => {
    const scheduler = await openReminder();

    await setSwitch(true);

    expect(screen.getByText('28 March')).toBeOnTheScreen();
    expect(scheduler.reminders[0]).toMatchObject({month: 3, day: 28});
  });

  it('skips the reminder for a month that is already set up', async () => {
    await openReminder(['2027-03', '2027-04']);

    await setSwitch(true);

    expect(screen.getByText('Around 10:00, to set up May')).toBeOnTheScreen();
  });

  it('moves day 31 to the last day of a shorter month', async () => {
    await openReminder(['2027-03', '2027-04']);
    await setSwitch(true);

    await selectOption('Day 31');

    expect(screen.getByText('30 April')).toBeOnTheScreen();
  });

  it('is cleared when the reminder is turned off', async () => {
    const scheduler = await openReminder();
    await setSwitch(true);

    await setSwitch(false);

    expect(scheduler.reminders).toEqual([]);
  });

  it('is written by Retry after a failure', async () => {
    const scheduler = await openReminder();
    scheduler.isWriteFailing = true;
    await setSwitch(true);
    scheduler.isWriteFailing = false;

    await pressButton('Retry');

    expect(scheduler.reminders).not.toEqual([]);
    expect(screen.queryByText("Couldn't update the reminder")).toBeNull();
  });
});

describe('permission', () => {
  it('is requested only by turning the reminder on', async () => {
    const scheduler = await openReminder();

    await selectOption('Day 25');
    await setSwitch(true);
    await selectOption('Day 26');
    await setSwitch(false);

    expect(scheduler.permissionRequestCount).toBe(1);
  });

  it('leaves the reminder off when denied', async () => {
    const scheduler = await openReminder();
    scheduler.isPermissionGranted = false;

    await setSwitch(true);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(scheduler.reminders).toEqual([]);
  });

  it('offers the system settings when denied', async () => {
    const scheduler = await openReminder();
    scheduler.isPermissionGranted = false;
    await setSwitch(true);

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
