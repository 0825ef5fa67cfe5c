import path from 'node:path';

import {
  findCaptures,
  listFiles,
  parseXmlFile,
  readProjectFile,
} from '../projectFiles';
import {
  findAttributeValues,
  findElements,
  KOTLIN_FILES,
  RESOURCE_DIRECTORY,
  SOURCE_DIRECTORY,
} from './androidProject';
import {
  getDefaultResources,
  getKotlinReferences,
  getXmlReferences,
} from './androidResources';

const ENGLISH_STRINGS_PATH = `${RESOURCE_DIRECTORY}/values/strings.xml`;
const RUSSIAN_STRINGS_PATH = `${RESOURCE_DIRECTORY}/values-ru/strings.xml`;

const xmlFiles = listFiles(SOURCE_DIRECTORY, /\.xml$/);

function findMissing(required: string[], available: string[]) {
  return required.filter(name => !available.includes(name));
}

describe('Android resources', () => {
  it.each(xmlFiles)('%s is well-formed', filePath => {
    expect(() => parseXmlFile(filePath)).not.toThrow();
  });

  it('resolves every reference in XML', () => {
    const references = xmlFiles.flatMap(getXmlReferences);

    expect(findMissing(references, getDefaultResources())).toEqual([]);
  });

  it('resolves every reference in Kotlin', () => {
    const references = KOTLIN_FILES.flatMap(getKotlinReferences);

    expect(findMissing(references, getDefaultResources())).toEqual([]);
  });

  it('has no unused resource', () => {
    const references = [
      ...xmlFiles.flatMap(getXmlReferences),
      ...KOTLIN_FILES.flatMap(getKotlinReferences),
    ];

    expect(findMissing(getDefaultResources(), references)).toEqual([]);
  });

  it('builds widget layouts only from views that RemoteViews inflates', () => {
    const viewNames = listFiles(
      path.join(RESOURCE_DIRECTORY, 'layout'),
      /\.xml$/,
    )
      .flatMap(filePath => findElements(filePath, '*'))
      .map(element => element.tagName);

    expect(
      findMissing(viewNames, [
        'FrameLayout',
        'ImageView',
        'LinearLayout',
        'TextView',
      ]),
    ).toEqual([]);
  });

  // A method that is not remotable fails only in the launcher, and on some API levels.
  it('calls no widget view method by its name as a string', () => {
    const methodNames = KOTLIN_FILES.flatMap(filePath =>
      findCaptures(readProjectFile(filePath), /"(set[A-Z]\w+)"/g),
    );

    expect(methodNames).toEqual([]);
  });
});

describe('Android strings', () => {
  it('has the same translatable strings in English and Russian', () => {
    const englishNames = findElements(ENGLISH_STRINGS_PATH, 'string')
      .filter(element => element.getAttribute('translatable') !== 'false')
      .map(element => element.getAttribute('name'));

    expect(findAttributeValues(RUSSIAN_STRINGS_PATH, 'string', 'name')).toEqual(
      englishNames,
    );
  });

  it.each([ENGLISH_STRINGS_PATH, RUSSIAN_STRINGS_PATH])(
    '%s has no unescaped apostrophe, which fails the build',
    filePath => {
      expect(parseXmlFile(filePath).documentElement?.textContent).not.toMatch(
        /(?<!\\)'/,
      );
    },
  );
});
