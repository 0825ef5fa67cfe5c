import path from 'node:path';

import appJson from '../../../app.json';
import {APP_VERSION, URL_SCHEME} from '../contracts';
import {findCaptures, listFiles, readProjectFile} from '../projectFiles';
import {
  APP_BUILD_SCRIPT_PATH,
  APPLICATION_ID,
  KOTLIN_FILES,
  readKotlinFile,
  SOURCE_DIRECTORY,
} from './androidProject';

const TEMPLATE_TEXT_PATTERN =
  /HelloWorld|MyReactNativePackage|Customize your|Add project specific|Caution!/;

const buildScript = readProjectFile(APP_BUILD_SCRIPT_PATH);

function hasMatchingPackage(filePath: string) {
  const directory = path.relative(
    `${SOURCE_DIRECTORY}/main/java`,
    path.dirname(filePath),
  );
  return readProjectFile(filePath).startsWith(
    `package ${directory.replaceAll(path.sep, '.')}\n`,
  );
}

describe('Android identifiers', () => {
  it.each([
    ['namespace', APPLICATION_ID],
    ['applicationId', APPLICATION_ID],
    ['versionName', APP_VERSION],
  ])('sets %s to %s', (property, expected) => {
    expect(buildScript).toContain(`${property} "${expected}"`);
  });

  it('declares each Kotlin file in the package of its directory', () => {
    expect(
      KOTLIN_FILES.filter(filePath => !hasMatchingPackage(filePath)),
    ).toEqual([]);
  });

  it('starts the component that JavaScript registers', () => {
    expect(readKotlinFile('MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appJson.name}"`,
    );
  });

  it('opens Cards from the widget', () => {
    expect(readKotlinFile('widget/WidgetRenderer.kt')).toContain(
      `"${URL_SCHEME}://cards"`,
    );
  });

  it('has no text left from the project template', () => {
    const filePaths = [
      APP_BUILD_SCRIPT_PATH,
      'android/app/proguard-rules.pro',
      ...KOTLIN_FILES,
      ...listFiles(SOURCE_DIRECTORY, /\.xml$/),
    ];

    expect(
      filePaths.filter(filePath =>
        TEMPLATE_TEXT_PATTERN.test(readProjectFile(filePath)),
      ),
    ).toEqual([]);
  });
});

describe('Android release signing', () => {
  it('signs the release build type only with the release key', () => {
    const signingConfigNames = findCaptures(
      buildScript,
      /buildTypes \{.*?release \{(.*)/gs,
    ).flatMap(releaseBlock =>
      findCaptures(releaseBlock, /signingConfigs\.(\w+)/g),
    );

    expect(signingConfigNames).toEqual(['release']);
  });

  it('reads the release key and its passwords from Gradle properties', () => {
    expect(
      findCaptures(buildScript, /(\w+) (?:file\()?project\.property\(/g),
    ).toEqual(['storeFile', 'storePassword', 'keyAlias', 'keyPassword']);
  });
});
