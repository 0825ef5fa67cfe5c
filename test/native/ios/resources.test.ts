import path from 'node:path';

import {LANGUAGES} from '@domain/text/language';
import {findCaptures, listFiles, readProjectFile} from '../projectFiles';
import {
  APP_TARGET,
  listIosFiles,
  parsePlistFile,
  TARGETS,
  WIDGET_TARGET,
} from './iosFiles';
import {project} from './xcodeProject';

const TEXT_FONT_DIRECTORY = 'src/assets/fonts';
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function listFileNames(directory, pattern) {
  return listFiles(directory, pattern).map(filePath => path.basename(filePath));
}

function findInSources(target, pattern) {
  return listFiles(`ios/${target}`, /\.(swift|storyboard)$/).flatMap(filePath =>
    findCaptures(readProjectFile(filePath), pattern),
  );
}

function readStringKeys(filePath) {
  return new Set(findCaptures(readProjectFile(filePath), /^"(.+?)"/gm));
}

it.each([
  [APP_TARGET, [TEXT_FONT_DIRECTORY, ICON_FONT_DIRECTORY]],
  [WIDGET_TARGET, [TEXT_FONT_DIRECTORY]],
])('%s registers its fonts', (target, directories) => {
  const fileNames = directories.flatMap(directory =>
    listFileNames(directory, /\.ttf$/),
  );

  expect(parsePlistFile(`ios/${target}/Info.plist`).UIAppFonts.sort()).toEqual(
    fileNames.sort(),
  );
});

it.each(listIosFiles(/\.(appiconset|imageset)$/))(
  '%s lists the images that it contains',
  directory => {
    const {images} = JSON.parse(readProjectFile(`${directory}/Contents.json`));

    expect(new Set(images.map(image => image.filename))).toEqual(
      new Set(listFileNames(directory, /\.(png|svg)$/)),
    );
  },
);

it.each(listIosFiles(/Contents\.json$/))(
  '%s is an asset catalogue entry',
  filePath => {
    expect(JSON.parse(readProjectFile(filePath)).info.version).toBe(1);
  },
);

it.each(TARGETS)(
  '%s has exactly the colours and images that it uses',
  target => {
    const usedNames = findInSources(
      target,
      /(?:Color\((?:named: )?| image=)"(\w+)"/g,
    );
    const assetNames = listFiles(`ios/${target}`, /\.(colorset|imageset)$/).map(
      directory => path.parse(directory).name,
    );

    expect(new Set(assetNames)).toEqual(new Set(usedNames));
  },
);

describe.each(LANGUAGES)('the %s localisation', language => {
  it('is a region of the project', () => {
    expect(project.knownRegions).toContain(language);
  });

  it('has exactly the strings that the widget uses', () => {
    expect(
      readStringKeys(
        `ios/WhichbackWidget/${language}.lproj/Localizable.strings`,
      ),
    ).toEqual(
      new Set(findInSources(WIDGET_TARGET, /String\(localized: "(.+?)"/g)),
    );
  });

  it('explains the photo permission', () => {
    expect(
      readStringKeys(`ios/Whichback/${language}.lproj/InfoPlist.strings`),
    ).toContain('NSPhotoLibraryUsageDescription');
  });
});
