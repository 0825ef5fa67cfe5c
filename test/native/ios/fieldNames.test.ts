import {
  getFieldNames,
  RECOGNITION_TYPES_PATH,
  REMINDER_TYPES_PATH,
  SNAPSHOT_TYPES_PATH,
} from '../contracts';
import {findCaptures, readProjectFile} from '../projectFiles';
import {getDictionaryKeys, getPropertyNames} from './swiftSource';

const MODULES_DIRECTORY = 'ios/Whichback/Modules';

/** The TypeScript fields that iOS has no use for. */
const UNREAD_FIELDS = ['channelName', 'generatedAt', 'percent'];

function getExpectedFields(filePath, ...typeNames) {
  return typeNames
    .flatMap(typeName => getFieldNames(filePath, typeName))
    .filter(fieldName => !UNREAD_FIELDS.includes(fieldName))
    .sort();
}

describe('the widget', () => {
  const swiftPath = 'ios/WhichbackWidget/WidgetSnapshot.swift';

  it('decodes the own and inherited fields of WidgetSnapshot', () => {
    expect(getPropertyNames(swiftPath, 'WidgetSnapshot').sort()).toEqual(
      getExpectedFields(SNAPSHOT_TYPES_PATH, 'WidgetSnapshot', 'WidgetMonth'),
    );
  });

  it.each([
    'WidgetMonth',
    'WidgetCard',
    'WidgetCategory',
    'WidgetTopCategory',
    'WidgetLabels',
  ])('decodes the fields of %s', typeName => {
    expect(getPropertyNames(swiftPath, typeName).sort()).toEqual(
      getExpectedFields(SNAPSHOT_TYPES_PATH, typeName),
    );
  });
});

describe('the reminder scheduler', () => {
  const swiftPath = `${MODULES_DIRECTORY}/ReminderScheduler/ReminderSchedule.swift`;

  it.each(['ReminderSchedule', 'Reminder'])(
    'decodes the fields of %s',
    typeName => {
      expect(getPropertyNames(swiftPath, typeName).sort()).toEqual(
        getExpectedFields(REMINDER_TYPES_PATH, typeName),
      );
    },
  );
});

describe('the text recogniser', () => {
  const directory = `${MODULES_DIRECTORY}/TextRecognizer`;

  it.each([
    ['ImageInfo', 'getImageInfo'],
    ['RecognizedWord', 'serializeWord'],
  ])('returns the fields of %s', (typeName, functionName) => {
    expect(
      getDictionaryKeys(
        `${directory}/TextRecognizer.swift`,
        functionName,
      ).sort(),
    ).toEqual(getExpectedFields(RECOGNITION_TYPES_PATH, typeName));
  });

  // The other options are for Tesseract.
  it('reads the region and the scale of RecognitionOptions', () => {
    const source = readProjectFile(`${directory}/RCTNativeTextRecognizer.mm`);
    const expectedFields = getExpectedFields(
      RECOGNITION_TYPES_PATH,
      'RecognitionOptions',
    ).filter(fieldName =>
      ['left', 'top', 'width', 'height', 'scale'].includes(fieldName),
    );

    expect(findCaptures(source, /options\.(\w+)\(\)/g).sort()).toEqual(
      expectedFields,
    );
  });
});
