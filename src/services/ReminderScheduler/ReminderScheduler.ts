/** A notification at a local Gregorian date and hour, in any time zone. */
export interface Reminder {
  id: string;
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
  hour: number;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

/** Swift and Kotlin decode these field names. */
export interface ReminderSchedule {
  /** The name of the Android notification channel, in the app's language. */
  channelName: string;
  reminders: Reminder[];
}

export interface ReminderScheduler {
  /** Resolves whether notifications are allowed, prompting if necessary. */
  requestPermission(): Promise<boolean>;
  replaceSchedule(schedule: ReminderSchedule): Promise<void>;
}
