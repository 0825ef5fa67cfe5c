import path from 'node:path';

import {URL_SCHEME} from '../contracts';
import {
  findAttributeValues,
  findElements,
  MAIN_MANIFEST_PATH,
  readKotlinFile,
} from './androidProject';

const classNames = ['application', 'activity', 'receiver'].flatMap(tagName =>
  findAttributeValues(MAIN_MANIFEST_PATH, tagName, 'android:name'),
);

function getReceiverActions(className: string) {
  return findElements(MAIN_MANIFEST_PATH, 'receiver')
    .filter(receiver => receiver.getAttribute('android:name') === className)
    .flatMap(receiver => [...receiver.getElementsByTagName('action')])
    .map(action => action.getAttribute('android:name'));
}

describe('Android manifest', () => {
  it.each(classNames)('names an existing class in %s', className => {
    const classPath = className.replaceAll('.', '/');

    expect(readKotlinFile(`${classPath}.kt`)).toContain(
      `\nclass ${path.basename(classPath)} :`,
    );
  });

  it('registers the URL scheme', () => {
    expect(
      findAttributeValues(MAIN_MANIFEST_PATH, 'data', 'android:scheme'),
    ).toEqual([URL_SCHEME]);
  });

  it.each(['.widget.CashbackWidgetProvider', '.reminder.ReminderReceiver'])(
    'notifies %s of a reboot, an app update and a clock change',
    className => {
      expect(getReceiverActions(className)).toEqual(
        expect.arrayContaining([
          'android.intent.action.BOOT_COMPLETED',
          'android.intent.action.MY_PACKAGE_REPLACED',
          'android.intent.action.TIME_SET',
          'android.intent.action.TIMEZONE_CHANGED',
        ]),
      );
    },
  );
});
