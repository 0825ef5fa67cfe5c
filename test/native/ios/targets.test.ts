import {APP_VERSION} from '../contracts';
import {findCaptures, listFiles, readProjectFile} from '../projectFiles';
import {APP_TARGET, parsePlistFile, TARGETS, WIDGET_TARGET} from './iosFiles';
import {
  CONFIGURATIONS,
  getBuildSettings,
  getObjects,
  getTarget,
  listPhaseFiles,
  objectsById,
} from './xcodeProject';

const PLUGINS_SUBFOLDER_SPEC = 13;

it.each(['project.pbxproj', 'xcshareddata/xcschemes/Whichback.xcscheme'])(
  'every object id in %s resolves',
  fileName => {
    const ids = findCaptures(
      readProjectFile(`ios/Whichback.xcodeproj/${fileName}`),
      /\b([\dA-F]{24})\b/g,
    );

    expect(ids.filter(id => !(id in objectsById))).toEqual([]);
  },
);

describe.each(TARGETS)('%s', target => {
  it('compiles its own and the shared sources', () => {
    const expectedFiles = [
      ...listFiles(`ios/${target}`, /\.(swift|mm)$/),
      ...listFiles('ios/Shared', /\.swift$/),
    ];

    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase').sort()).toEqual(
      expectedFiles.sort(),
    );
  });

  it('bundles its own resources and the fonts', () => {
    const expectedFiles = [
      ...listFiles(
        `ios/${target}`,
        /\.(xcassets|xcprivacy|storyboard|strings)$/,
      ),
      ...listFiles('src/assets/fonts', /\.ttf$/),
    ];

    expect(listPhaseFiles(target, 'PBXResourcesBuildPhase').sort()).toEqual(
      expectedFiles.sort(),
    );
  });

  describe.each(CONFIGURATIONS)('in %s', configuration => {
    const settings = getBuildSettings(target, configuration);

    it('uses its own Info.plist and entitlements', () => {
      expect(settings).toMatchObject({
        INFOPLIST_FILE: `${target}/Info.plist`,
        CODE_SIGN_ENTITLEMENTS: `${target}/${target}.entitlements`,
      });
    });

    it('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(APP_VERSION);
    });

    it('has the deployment target of the Podfile', () => {
      const [version] = findCaptures(
        readProjectFile('ios/Podfile'),
        /platform :ios, '(.+)'/g,
      );

      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(Number(version));
    });
  });
});

describe('the widget extension', () => {
  const app = getTarget(APP_TARGET);
  const phases = getObjects(app.buildPhases);

  it('is a dependency of the app', () => {
    const targetIds = getObjects(app.dependencies).map(({target}) => target);

    expect(getObjects(targetIds)).toMatchObject([{name: WIDGET_TARGET}]);
  });

  it("is copied into the app's PlugIns directory", () => {
    const {files} = phases.find(
      phase => phase.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC,
    );

    expect(getObjects(files)).toMatchObject([
      {fileRef: getTarget(WIDGET_TARGET).productReference},
    ]);
  });

  it('is embedded before the bundle script, which avoids a build cycle', () => {
    const phaseNames = phases.map(({name}) => name);
    const scriptIndex = phaseNames.indexOf(
      'Bundle React Native code and images',
    );

    expect(phaseNames.slice(0, scriptIndex)).toContain(
      'Embed Foundation Extensions',
    );
  });

  it('declares the WidgetKit extension point', () => {
    expect(
      parsePlistFile('ios/WhichbackWidget/Info.plist').NSExtension,
    ).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });
});
