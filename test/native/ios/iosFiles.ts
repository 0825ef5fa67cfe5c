import {Element} from '@xmldom/xmldom';

import {listFiles, parseXmlFile} from '../projectFiles';

export const APP_TARGET = 'Whichback';
export const WIDGET_TARGET = 'WhichbackWidget';
export const TARGETS = [APP_TARGET, WIDGET_TARGET];

/** Leaves out what CocoaPods and Xcode generate in ios/. */
export function listIosFiles(pattern: RegExp) {
  return [...TARGETS, 'Shared', 'Whichback.xcodeproj']
    .flatMap(directory => listFiles(`ios/${directory}`, pattern))
    .filter(filePath => !filePath.includes('xcuserdata'));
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
