import {
  findAttributeValues,
  findElements,
  MAIN_MANIFEST_PATH,
  RESOURCE_DIRECTORY,
  SOURCE_DIRECTORY,
} from './androidProject';

const RELEASE_MANIFEST_PATH = `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`;
const EXTRACTION_RULES_PATH = `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;

const removedPermissions = findElements(
  RELEASE_MANIFEST_PATH,
  'uses-permission',
)
  .filter(permission => permission.getAttribute('tools:node') === 'remove')
  .map(permission => permission.getAttribute('android:name'));

describe('Android release permissions', () => {
  it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s',
    name => {
      expect(removedPermissions).toContain(`android.permission.${name}`);
    },
  );

  it('keeps only what reminders and the widget need', () => {
    const permissions = findAttributeValues(
      MAIN_MANIFEST_PATH,
      'uses-permission',
      'android:name',
    );

    expect(
      permissions.filter(name => !removedPermissions.includes(name)),
    ).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });
});

describe('Android system backups', () => {
  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expected) => {
    expect(
      findAttributeValues(MAIN_MANIFEST_PATH, 'application', attributeName),
    ).toEqual([expected]);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    sectionName => {
      const domains = findElements(EXTRACTION_RULES_PATH, 'exclude')
        .filter(rule => rule.parentNode?.nodeName === sectionName)
        .map(rule => rule.getAttribute('domain'));

      expect(domains).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});
