import {parseXmlFile, readProjectFile} from '../projectFiles';
import {listIosFiles, parsePlistFile} from './iosFiles';
import {findSyntaxErrors} from './swiftSource';

it.each([
  ['an unexpected token', 'let = 1'],
  ['a missing token', 'func reload(count: Int {}'],
])('the Swift syntax check reports %s', (_, source) => {
  expect(findSyntaxErrors(source)).not.toEqual([]);
});

it.each(listIosFiles(/\.swift$/))('%s is valid Swift syntax', filePath => {
  expect(findSyntaxErrors(readProjectFile(filePath))).toEqual([]);
});

it.each(listIosFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  filePath => {
    expect(() => parsePlistFile(filePath)).not.toThrow();
  },
);

it.each(listIosFiles(/\.(storyboard|xcscheme)$/))(
  '%s is well-formed XML',
  filePath => {
    expect(() => parseXmlFile(filePath)).not.toThrow();
  },
);

it.each(listIosFiles(/\.strings$/))('%s has one entry a line', filePath => {
  expect(readProjectFile(filePath)).toMatch(/^("[\w.]+" = "[^"\n]+";\n+)+$/);
});

it('no file has text from the React Native template', () => {
  const templateText =
    /Powered by React Native|HelloWorld|org\.reactjs|WhichbackTests/;

  const filePaths = listIosFiles(
    /\.(swift|plist|storyboard|xcscheme|pbxproj)$/,
  ).filter(filePath => templateText.test(readProjectFile(filePath)));

  expect(filePaths).toEqual([]);
});
