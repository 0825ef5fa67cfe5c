import appJson from '../../../app.json';
import {URL_SCHEME} from '../contracts';
import {readProjectFile} from '../projectFiles';
import {APP_TARGET, parsePlistFile, TARGETS, WIDGET_TARGET} from './iosFiles';
import {CONFIGURATIONS, getBuildSettings} from './xcodeProject';

const BUNDLE_IDENTIFIER = 'app.whichback';
const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`;

describe.each(CONFIGURATIONS)('in %s', configuration => {
  it.each([
    [APP_TARGET, BUNDLE_IDENTIFIER],
    [WIDGET_TARGET, `${BUNDLE_IDENTIFIER}.widget`],
  ])('%s has the bundle identifier %s', (target, expectedIdentifier) => {
    expect(
      getBuildSettings(target, configuration).PRODUCT_BUNDLE_IDENTIFIER,
    ).toBe(expectedIdentifier);
  });
});

it.each(TARGETS)('%s is entitled to the App Group only', target => {
  expect(parsePlistFile(`ios/${target}/${target}.entitlements`)).toEqual({
    'com.apple.security.application-groups': [APP_GROUP],
  });
});

it('the snapshot file is in the App Group', () => {
  expect(readProjectFile('ios/Shared/SnapshotFile.swift')).toContain(
    `appGroupIdentifier = "${APP_GROUP}"`,
  );
});

it('the app registers its URL scheme', () => {
  expect(
    parsePlistFile('ios/Whichback/Info.plist').CFBundleURLTypes,
  ).toMatchObject([{CFBundleURLSchemes: [URL_SCHEME]}]);
});

it('the widget links to the Cards screen', () => {
  expect(
    readProjectFile('ios/WhichbackWidget/Views/CashbackWidgetView.swift'),
  ).toContain(`.widgetURL(URL(string: "${URL_SCHEME}://cards"))`);
});

it('the app delegate starts the component that app.json names', () => {
  expect(readProjectFile('ios/Whichback/AppDelegate.swift')).toContain(
    `withModuleName: "${appJson.name}"`,
  );
});
