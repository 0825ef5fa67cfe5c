import {
  getFieldNames,
  RECOGNITION_TYPES_PATH,
  REMINDER_TYPES_PATH,
  SNAPSHOT_TYPES_PATH,
} from '../contracts';
import {findCaptures} from '../projectFiles';
import {readKotlinFile} from './androidProject';

const UNDISPLAYED_SNAPSHOT_FIELDS = ['generatedAt', 'percent'];

/** The keys that a top-level function passes to accessors such as `getString` and `putInt`. */
function getAccessedKeys(filePath: string, functionName: string) {
  const keys = readKotlinFile(filePath)
    .split(/\bfun /)
    .filter(declaration => declaration.startsWith(`${functionName}(`))
    .flatMap(declaration =>
      findCaptures(declaration, /(?:get|put)\w+\("(\w+)"/g),
    );
  return new Set(keys);
}

describe('field names in Kotlin', () => {
  it.each([
    'WidgetSnapshot',
    'WidgetMonth',
    'WidgetCard',
    'WidgetCategory',
    'WidgetTopCategory',
    'WidgetLabels',
  ])('reads the displayed fields of %s', typeName => {
    const expected = getFieldNames(SNAPSHOT_TYPES_PATH, typeName).filter(
      name => !UNDISPLAYED_SNAPSHOT_FIELDS.includes(name),
    );

    expect(
      getAccessedKeys('widget/WidgetSnapshotParsing.kt', `parse${typeName}`),
    ).toEqual(new Set(expected));
  });

  it.each(['ReminderSchedule', 'Reminder'])(
    'reads the fields of %s',
    typeName => {
      expect(
        getAccessedKeys('reminder/ReminderSchedule.kt', `parse${typeName}`),
      ).toEqual(new Set(getFieldNames(REMINDER_TYPES_PATH, typeName)));
    },
  );

  it.each([
    ['ImageInfo', 'ImageFile.kt', 'ImageFile.toImageInfoMap'],
    ['RecognitionOptions', 'RecognitionOptions.kt', 'parseRecognitionOptions'],
    ['RecognizedWord', 'RecognizedWord.kt', 'RecognizedWord.toWritableMap'],
  ])('exchanges the fields of %s', (typeName, fileName, functionName) => {
    expect(getAccessedKeys(`recognition/${fileName}`, functionName)).toEqual(
      new Set(getFieldNames(RECOGNITION_TYPES_PATH, typeName)),
    );
  });
});
