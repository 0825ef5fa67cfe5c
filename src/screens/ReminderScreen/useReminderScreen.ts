import {useState} from 'react';

import type {Settings} from '@domain/settings/settings';
import {useActions, useAppStore, useServices} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';

type ReminderSettings = Settings['reminder'];

export function useReminderScreen() {
  const {reminderScheduler} = useServices();
  const {updateSettings, refreshReminders} = useActions();
  const {runSave} = useSave();
  const {isSaving: isRetrying, runSave: runRetry} = useSave();
  const savedReminder = useAppStore(state => state.settings.reminder);
  const hasScheduleError = useAppStore(state => state.hasReminderError);
  // Without it, the switch would spring back while the permission prompt is open.
  const [pendingReminder, setPendingReminder] =
    useState<ReminderSettings | null>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function saveReminder(reminder: ReminderSettings) {
    if (reminder.isEnabled && !savedReminder.isEnabled) {
      const isGranted = await reminderScheduler.requestPermission();
      setIsPermissionDenied(!isGranted);
      if (!isGranted) {
        return;
      }
    }
    await updateSettings({reminder});
  }

  function updateReminder(update: Partial<ReminderSettings>) {
    const reminder = {...savedReminder, ...update};
    return runSave(() => {
      setPendingReminder(reminder);
      return saveReminder(reminder).finally(() => setPendingReminder(null));
    });
  }

  return {
    reminder: pendingReminder ?? savedReminder,
    isScheduled: savedReminder.isEnabled && !hasScheduleError,
    isPermissionDenied,
    hasScheduleError,
    isRetrying,
    updateReminder,
    retrySchedule: () => runRetry(refreshReminders),
  };
}
