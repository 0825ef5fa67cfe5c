import {addMonths, type MonthKey} from '@domain/month/month';
import type {Services} from '@services/Services';
import {STORAGE_KEYS} from '@store/storageKeys';
import {buildStoredValues} from '@test/fakes/buildStoredValues';
import {createFixedLinesRecognizer} from './recognition/createFixedLinesRecognizer';
import {buildHeavyData, HEAVY_SIZE} from './samples/buildHeavyData';
import {buildSampleData} from './samples/buildSampleData';
import {ENGLISH_SAMPLE} from './samples/englishSample';
import {RUSSIAN_SAMPLE} from './samples/russianSample';
import {browserStorage} from './services/browserStorage';

interface Scenario {
  buildStoredValues: (currentMonth: MonthKey) => Record<string, string>;
  services?: Partial<Services>;
}

/** A Russian browser gets the Russian sample, whose names are as long as names can be. */
function buildSampleValues(lastMonth: MonthKey) {
  const sample = navigator.language.startsWith('ru')
    ? RUSSIAN_SAMPLE
    : ENGLISH_SAMPLE;
  return buildStoredValues(buildSampleData(sample, lastMonth));
}

function createSampleScenario(services: Partial<Services> = {}): Scenario {
  return {buildStoredValues: buildSampleValues, services};
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('The scenario makes this call fail.'));
}

function suspendCall(): Promise<never> {
  return new Promise(() => undefined);
}

export const SCENARIOS: Record<string, Scenario> = {
  sample: createSampleScenario(),
  empty: {buildStoredValues: () => ({})},
  heavy: {
    buildStoredValues: month =>
      buildStoredValues(buildHeavyData(HEAVY_SIZE, month)),
  },
  'new-month': {
    buildStoredValues: month => buildSampleValues(addMonths(month, -1)),
  },
  'corrupt-data': {
    buildStoredValues: month => ({
      ...buildSampleValues(month),
      [STORAGE_KEYS.merchants]: '[{"id":',
    }),
  },
  loading: createSampleScenario({
    storage: {...browserStorage, get: suspendCall},
  }),
  'read-error': createSampleScenario({
    storage: {...browserStorage, get: rejectCall},
  }),
  saving: createSampleScenario({
    storage: {...browserStorage, setMany: suspendCall},
  }),
  'write-error': createSampleScenario({
    storage: {...browserStorage, setMany: rejectCall},
  }),
  'widget-error': createSampleScenario({
    widgetBridge: {writeSnapshot: rejectCall, reload: rejectCall},
  }),
  'photos-denied': createSampleScenario({
    photoPicker: {
      pickImages: async () => ({status: 'permissionDenied'}),
      deleteTemporaryFiles: async () => undefined,
    },
  }),
  'picker-error': createSampleScenario({
    photoPicker: {pickImages: rejectCall, deleteTemporaryFiles: rejectCall},
  }),
  'notifications-denied': createSampleScenario({
    reminderScheduler: {
      requestPermission: async () => false,
      replaceSchedule: async () => undefined,
    },
  }),
  'reminder-error': createSampleScenario({
    reminderScheduler: {
      requestPermission: async () => true,
      replaceSchedule: rejectCall,
    },
  }),
  'backup-error': createSampleScenario({
    backupFileService: {
      shareFile: rejectCall,
      pickFileText: rejectCall,
      deleteTemporaryFiles: async () => undefined,
    },
  }),
  recognizing: createSampleScenario({textRecognizer: {recognize: suspendCall}}),
  'fixed-lines': createSampleScenario({
    textRecognizer: createFixedLinesRecognizer(),
  }),
  'no-text': createSampleScenario({
    textRecognizer: createFixedLinesRecognizer([]),
  }),
};
