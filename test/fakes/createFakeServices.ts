import type {Services} from '@services/Services';
import {FakeBackupFileService} from './FakeBackupFileService';
import {FakeClock} from './FakeClock';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeStorage} from './FakeStorage';
import {FakeTextRecognizer} from './FakeTextRecognizer';
import {FakeWidgetBridge} from './FakeWidgetBridge';

/** Returns the services of a fresh install. */
export function createFakeServices() {
  return {
    backupFileService: new FakeBackupFileService(),
    clock: new FakeClock(),
    photoPicker: new FakePhotoPicker(),
    reminderScheduler: new FakeReminderScheduler(),
    storage: new FakeStorage(),
    textRecognizer: new FakeTextRecognizer(),
    widgetBridge: new FakeWidgetBridge(),
  } satisfies Services;
}
