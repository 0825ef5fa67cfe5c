import {PermissionsAndroid, Platform} from 'react-native';

import NativeReminderScheduler from '@specs/NativeReminderScheduler';
import type {ReminderScheduler} from './ReminderScheduler';

/** Android 13, the first version with a runtime notification permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function requestPermission(): Promise<boolean> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL
  ) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    );
  }
  // The native result also covers notifications disabled in system settings.
  return NativeReminderScheduler.requestPermission();
}

export const phoneReminderScheduler: ReminderScheduler = {
  requestPermission,
  replaceSchedule: schedule =>
    NativeReminderScheduler.replaceSchedule(JSON.stringify(schedule)),
};
