import {readdirSync} from 'node:fs';
import path from 'node:path';
import {Element} from '@xmldom/xmldom';

import {parseXmlFile, PROJECT_DIRECTORY} from '../contracts';

export const APP_TARGET = 'Whichback';
export const WIDGET_TARGET = 'WhichbackWidget';
export const TARGETS = [APP_TARGET, WIDGET_TARGET];

/** Paths under `directory` that match `pattern`, relative to the project's root. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath));
}

/** Leaves out what CocoaPods and Xcode generate in ios/. */
export function listIosFiles(pattern: RegExp) {
  return [...TARGETS, 'Shared', 'Whichback.xcodeproj']
    .flatMap(directory => listFiles(`ios/${directory}`, pattern))
    .filter(filePath => !filePath.includes('xcuserdata'));
}

/** The first capture group of each match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function getChildElements(element) {
  return [...element.childNodes].filter(node => node instanceof Element);
}

function parsePlistDictionary(children) {
  const dictionary = {};
  for (let index = 0; index < children.length; index += 2) {
    const [key, value] = children.slice(index);
    if (key.tagName !== 'key' || value === undefined) {
      throw new Error(`Line ${key.lineNumber} starts no key-value pair.`);
    }
    dictionary[key.textContent] = parsePlistValue(value);
  }
  return dictionary;
}

function parsePlistValue(element) {
  switch (element.tagName) {
    case 'dict':
      return parsePlistDictionary(getChildElements(element));
    case 'array':
      return getChildElements(element).map(parsePlistValue);
    case 'string':
      return element.textContent;
    case 'true':
    case 'false':
      return element.tagName === 'true';
    default:
      throw new Error(
        `Unexpected <${element.tagName}> on line ${element.lineNumber}.`,
      );
  }
}

export function parsePlistFile(filePath: string) {
  const [root] = getChildElements(parseXmlFile(filePath).documentElement);
  return parsePlistValue(root);
}
