import path from 'node:path';

import {listFiles, parseXmlFile, readProjectFile} from '../projectFiles';

export const APPLICATION_ID = 'app.whichback';
export const SOURCE_DIRECTORY = 'android/app/src';
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/whichback`;
export const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
export const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
export const APP_BUILD_SCRIPT_PATH = 'android/app/build.gradle';
export const KOTLIN_FILES = listFiles(KOTLIN_DIRECTORY, /\.kt$/);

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
