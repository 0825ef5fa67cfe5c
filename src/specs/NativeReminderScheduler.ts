import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves whether notifications are allowed. iOS shows the system prompt
   * the first time; Android only reports, and `PermissionsAndroid` prompts.
   */
  requestPermission(): Promise<boolean>;
  /** Replaces all pending reminders. `scheduleJson` is a `ReminderSchedule`. */
  replaceSchedule(scheduleJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'NativeReminderScheduler',
);
