import path from 'node:path';

import {findCaptures, listFiles, readProjectFile} from '../projectFiles';
import {findElements, RESOURCE_DIRECTORY} from './androidProject';

/** A resource that exists only under such a qualifier is missing on other devices. */
const CONDITIONAL_DIRECTORY_PATTERN = /-(night|ru|v\d+)\b/;

const APPCOMPAT_PREFIX = '/abc_';

function getResourcesDefinedBy(filePath: string) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return findElements(filePath, '*')
      .filter(element => element.parentNode?.nodeName === 'resources')
      .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  }
  const ids =
    type === 'layout'
      ? findCaptures(readProjectFile(filePath), /@\+(id\/\w+)/g)
      : [];
  return [`${type}/${path.parse(filePath).name}`, ...ids];
}

/** The "type/name" of each resource that every device has, including the fonts that Gradle copies. */
export function getDefaultResources() {
  const fonts = listFiles('src/assets/fonts', /\.ttf$/).map(
    filePath => `font/${path.parse(filePath).name}`,
  );
  return listFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/)
    .filter(filePath => !CONDITIONAL_DIRECTORY_PATTERN.test(filePath))
    .flatMap(getResourcesDefinedBy)
    .concat(fonts);
}

/** The "type/name" of each app resource that an XML file references. */
export function getXmlReferences(filePath: string) {
  return findCaptures(readProjectFile(filePath), /@(\w+\/[\w.]+)/g).filter(
    resource => !resource.includes(APPCOMPAT_PREFIX),
  );
}

/** The "type/name" of each app resource that a Kotlin file references. */
export function getKotlinReferences(filePath: string) {
  return findCaptures(
    readProjectFile(filePath),
    /(?<![\w.])R\.(\w+\.\w+)/g,
  ).map(reference => reference.replace('.', '/'));
}
