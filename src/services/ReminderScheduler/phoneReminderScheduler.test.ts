import {PermissionsAndroid, Platform} from 'react-native';

import NativeReminderScheduler from '@specs/NativeReminderScheduler';
import {phoneReminderScheduler} from './phoneReminderScheduler';

jest.mock('@specs/NativeReminderScheduler', () => ({
  requestPermission: jest.fn(),
  replaceSchedule: jest.fn(),
}));

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('requestPermission', () => {
  it('requests POST_NOTIFICATIONS from Android API level 33', async () => {
    setPlatform('android', 33);

    await phoneReminderScheduler.requestPermission();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
  });

  it.each([
    ['android', 32],
    ['ios', '26.0'],
  ])('requests no Android permission on %s %p', async (os, version) => {
    setPlatform(os, version);

    await phoneReminderScheduler.requestPermission();

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('reads the native state after the Android prompt closes', async () => {
    setPlatform('android', 36);
    NativeReminderScheduler.requestPermission.mockResolvedValue(false);
    PermissionsAndroid.request.mockImplementation(async () => {
      await Promise.resolve();
      NativeReminderScheduler.requestPermission.mockResolvedValue(true);
    });

    expect(await phoneReminderScheduler.requestPermission()).toBe(true);
  });

  it('resolves false when notifications are disabled in system settings', async () => {
    setPlatform('android', 36);
    NativeReminderScheduler.requestPermission.mockResolvedValue(false);

    expect(await phoneReminderScheduler.requestPermission()).toBe(false);
  });
});

describe('replaceSchedule', () => {
  it('passes the schedule as JSON', async () => {
    await phoneReminderScheduler.replaceSchedule({
      channelName: 'Напоминания',
      reminders: [],
    });

    expect(NativeReminderScheduler.replaceSchedule).toHaveBeenCalledWith(
      '{"channelName":"Напоминания","reminders":[]}',
    );
  });
});
