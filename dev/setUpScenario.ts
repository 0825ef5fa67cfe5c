import dayjs from 'dayjs';
import {clear} from 'idb-keyval';

import {getMonthKey} from '@domain/month/month';
import type {Services} from '@services/Services';
import {FakeClock} from '@test/fakes/FakeClock';
import {FakeReminderScheduler} from '@test/fakes/FakeReminderScheduler';
import {FakeWidgetBridge} from '@test/fakes/FakeWidgetBridge';
import {createBrowserTextRecognizer} from './recognition/createBrowserTextRecognizer';
import {SCENARIOS} from './scenarios';
import {browserBackupFileService} from './services/browserBackupFileService';
import {browserPhotoPicker} from './services/browserPhotoPicker';
import {browserStorage} from './services/browserStorage';

const VISITED_KEY = 'whichback.preview.hasVisited';

/**
 * Returns the services for the `scenario` and `today` query parameters. Opening
 * a scenario's URL replaces the stored data; reloading the page keeps it.
 */
export async function setUpScenario(
  parameters: URLSearchParams,
): Promise<Services> {
  const name = parameters.get('scenario');
  const scenario = SCENARIOS[name ?? 'sample'];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }

  const today = parameters.get('today');
  const clock = today
    ? new FakeClock(dayjs(today).toDate())
    : {getNow: () => new Date()};
  if (
    !localStorage.getItem(VISITED_KEY) ||
    (name !== null && !isPageReload())
  ) {
    await clear();
    await browserStorage.setMany(
      scenario.buildStoredValues(getMonthKey(clock.getNow())),
    );
    localStorage.setItem(VISITED_KEY, 'true');
  }

  return {
    backupFileService: browserBackupFileService,
    clock,
    photoPicker: browserPhotoPicker,
    reminderScheduler: new FakeReminderScheduler(),
    storage: browserStorage,
    textRecognizer: createBrowserTextRecognizer(),
    widgetBridge: new FakeWidgetBridge(),
    ...scenario.services,
  };
}

function isPageReload(): boolean {
  const [entry] = performance.getEntriesByType('navigation');
  return (
    entry instanceof PerformanceNavigationTiming && entry.type === 'reload'
  );
}
