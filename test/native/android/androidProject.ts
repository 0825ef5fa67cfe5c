import {readdirSync} from 'node:fs';
import path from 'node:path';

import {parseXmlFile, PROJECT_DIRECTORY, readProjectFile} from '../contracts';

export const APPLICATION_ID = 'app.whichback';
export const SOURCE_DIRECTORY = 'android/app/src';
export const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/whichback`;
export const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
export const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
export const APP_BUILD_SCRIPT_PATH = 'android/app/build.gradle';

/** Recursive. `directory` and the returned paths are relative to the project's root. */
export function listFiles(directory: string, extension: string) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {encoding: 'utf8', recursive: true})
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.join(directory, filePath));
}

/** `filePath` is relative to the app's root package. */
export function readKotlinFile(filePath: string) {
  return readProjectFile(path.join(KOTLIN_DIRECTORY, filePath));
}

/** The first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function findElements(filePath: string, tagName: string) {
  return [...parseXmlFile(filePath).getElementsByTagName(tagName)];
}

export function findAttributeValues(filePath: string, tagName: string, attributeName: string) {
  return findElements(filePath, tagName).flatMap(element => element.getAttribute(attributeName) ?? []);
}
