import packageJson from '../../../package.json';
import {listFiles, readProjectFile} from '../projectFiles';
import {listIosFiles, parsePlistFile, TARGETS} from './iosFiles';

function readApiReasons(filePath) {
  return parsePlistFile(filePath).NSPrivacyAccessedAPITypes.flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

function findSourcesMatching(pattern) {
  return listIosFiles(/\.(swift|mm)$/).filter(filePath =>
    pattern.test(readProjectFile(filePath)),
  );
}

it.each(TARGETS)('%s declares no tracking and no collected data', target => {
  expect(parsePlistFile(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

it("the app declares its dependencies' required-reason APIs", () => {
  const expectedReasons = Object.keys(packageJson.dependencies)
    .flatMap(name => listFiles(`node_modules/${name}`, /\.xcprivacy$/))
    .flatMap(readApiReasons);

  expect(
    new Set(readApiReasons('ios/Whichback/PrivacyInfo.xcprivacy')),
  ).toEqual(new Set(expectedReasons));
});

it('no native source uses a required-reason API', () => {
  expect(
    findSourcesMatching(
      /UserDefaults|AppStorage|(creation|modification)Date|systemUptime|volume\w+Capacity/i,
    ),
  ).toEqual([]);
});

it('no native source uses a network API', () => {
  expect(
    findSourcesMatching(/URLSession|URLConnection|NWConnection|WKWebView/),
  ).toEqual([]);
});

it('the photo library is the only protected resource that the app names', () => {
  const keys = Object.keys(parsePlistFile('ios/Whichback/Info.plist'));

  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

describe('backup exclusion', () => {
  it.each([
    [
      'runs at launch',
      'Whichback/AppDelegate.swift',
      'StorageDirectory.excludeFromBackup()',
    ],
    [
      'covers the stored data',
      'Whichback/StorageDirectory.swift',
      '.createBackupExcludedDirectory(',
    ],
    [
      'covers the snapshot',
      'Shared/SnapshotFile.swift',
      '.createBackupExcludedDirectory(',
    ],
    [
      'sets the resource value',
      'Shared/FileManager+BackupExclusion.swift',
      '.isExcludedFromBackup = true',
    ],
  ])('%s', (_, filePath, expectedCode) => {
    expect(readProjectFile(`ios/${filePath}`)).toContain(expectedCode);
  });
});
