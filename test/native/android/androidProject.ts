import path from 'node:path';

import {parseXmlFile, readProjectFile} from '../contracts';

export const APPLICATION_ID = 'app.whichback';
export const SOURCE_DIRECTORY = 'android/app/src';
export const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/whichback`;
export const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
export const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
export const APP_BUILD_SCRIPT_PATH = 'android/app/build.gradle';

/** `filePath` is relative to the app's root package. */
export function readKotlinFile(filePath: string) {
  return readProjectFile(path.join(KOTLIN_DIRECTORY, filePath));
}

export function findElements(filePath: string, tagName: string) {
  return [...parseXmlFile(filePath).getElementsByTagName(tagName)];
}

export function findAttributeValues(
  filePath: string,
  tagName: string,
  attributeName: string,
) {
  return findElements(filePath, tagName).flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}
