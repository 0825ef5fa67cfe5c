import {createDefaultSettings, settingsSchema} from './settings';

it('starts with the list, the system look and language, and no reminder', () => {
  expect(createDefaultSettings('2027-03')).toEqual({
    schemaVersion: 1,
    selectedMonth: '2027-03',
    displayMode: 'list',
    appearance: 'system',
    language: 'system',
    reminder: {isEnabled: false, dayOfMonth: 28},
    lastExportedAt: null,
  });
});

it.each([0, 32, 1.5])('refuses the reminder day %p', dayOfMonth => {
  const settings = {
    ...createDefaultSettings('2027-03'),
    reminder: {isEnabled: true, dayOfMonth},
  };

  expect(settingsSchema.safeParse(settings).success).toBe(false);
});
