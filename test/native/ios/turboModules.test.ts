import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {CODEGEN_CONFIG, getTurboModules} from '../contracts';
import {
  findCaptures,
  PROJECT_DIRECTORY,
  readProjectFile,
} from '../projectFiles';
import {listIosFiles} from './iosFiles';

const SPEC_HEADER_PATH = `${CODEGEN_CONFIG.name}/${CODEGEN_CONFIG.name}.h`;

function generateSpecHeader() {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'whichback-codegen-'),
  );
  try {
    execFileSync(
      'npx',
      [
        'react-native',
        'codegen',
        '--platform',
        'ios',
        '--outputPath',
        outputDirectory,
      ],
      {
        cwd: PROJECT_DIRECTORY,
        stdio: 'pipe',
      },
    );
    return readFileSync(
      path.join(
        outputDirectory,
        'build/generated/ios/ReactCodegen',
        SPEC_HEADER_PATH,
      ),
      'utf8',
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

function findMethodSignatures(source) {
  return findCaptures(source, /^- \(void\)([^;{]+)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

/** `[Receiver write:text completion:block]` gives `write:completion:`. */
function findSentSelectors(source, receiver) {
  return findCaptures(source, /\[([^\]]+)\];/g)
    .filter(message => message.startsWith(`${receiver} `))
    .map(message => findCaptures(message, /(\w+:)/g).join(''));
}

let specHeader;

beforeAll(() => {
  specHeader = generateSpecHeader();
});

it('the modules import the header that codegen writes', () => {
  expect(readProjectFile('ios/Whichback/Modules/ModuleSupport.h')).toContain(
    `#import <${SPEC_HEADER_PATH}>`,
  );
});

// The modules import Whichback-Swift.h, which declares every other class.
it('Swift subclasses of React Native classes are private', () => {
  const declarations = listIosFiles(/\.swift$/).flatMap(filePath =>
    findCaptures(readProjectFile(filePath), /^(.*class \w+: RCT\w+)/gm),
  );

  expect(
    declarations.filter(declaration => !declaration.startsWith('private ')),
  ).toEqual([]);
});

describe.each(getTurboModules())('$name', ({name}) => {
  const providerClass = CODEGEN_CONFIG.ios.modulesProvider[name];
  const swiftClass = name.replace('Native', '');
  const directory = `ios/Whichback/Modules/${swiftClass}`;
  const providerSource = readProjectFile(`${directory}/${providerClass}.mm`);

  it.each([
    ['adopts its spec', `@interface ${providerClass} : NSObject <${name}Spec>`],
    ['reports its name', `return @"${name}";`],
    ['creates its JSI binding', `<facebook::react::${name}SpecJSI>(params)`],
  ])('%s', (_, expectedCode) => {
    expect(providerSource).toContain(expectedCode);
  });

  it('implements the methods that codegen declares', () => {
    const [protocol] = specHeader
      .split(`@protocol ${name}Spec `)[1]
      .split('@end');

    expect(findMethodSignatures(providerSource)).toEqual(
      findMethodSignatures(protocol),
    );
  });

  it('sends the selectors that its Swift class exposes', () => {
    const swiftSource = readProjectFile(`${directory}/${swiftClass}.swift`);

    expect(findSentSelectors(providerSource, swiftClass)).toEqual(
      findCaptures(swiftSource, /@objc\((.+)\)/g),
    );
  });
});
