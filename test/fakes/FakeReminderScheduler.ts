import type {
  Reminder,
  ReminderSchedule,
  ReminderScheduler,
} from '@services/ReminderScheduler/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  /** Every accepted schedule, oldest first. */
  readonly schedules: ReminderSchedule[] = [];
  permissionRequestCount = 0;
  isPermissionGranted = true;
  isWriteFailing = false;

  /** The reminders of the schedule in effect. */
  get reminders(): Reminder[] {
    return this.schedules.at(-1)?.reminders ?? [];
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async replaceSchedule(schedule: ReminderSchedule): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error('Injected reminder schedule failure.');
    }
    this.schedules.push(schedule);
  }
}
