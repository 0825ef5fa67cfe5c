import {CODEGEN_CONFIG, getTurboModules} from '../contracts';
import {findCaptures, readProjectFile} from '../projectFiles';
import {KOTLIN_FILES, readKotlinFile} from './androidProject';

/** The Kotlin type that codegen requires for each parameter type in src/specs. */
const KOTLIN_TYPES = new Map<string | undefined, string>([
  ['RecognitionOptions', 'ReadableMap'],
  ['string', 'String'],
]);

describe.each(getTurboModules())('$name on Android', ({name, methods}) => {
  const className = `${name.replace('Native', '')}Module`;
  const source = KOTLIN_FILES.filter(filePath =>
    filePath.endsWith(`${className}.kt`),
  )
    .map(readProjectFile)
    .join('');

  it('imports its base class from the codegen package', () => {
    expect(source).toContain(
      `import ${CODEGEN_CONFIG.android.javaPackageName}.${name}Spec\n`,
    );
  });

  it('overrides exactly the methods that codegen declares', () => {
    const expected = methods.map(method => {
      const parameters = method.parameters.map(
        parameter => `${parameter.name}: ${KOTLIN_TYPES.get(parameter.type)}`,
      );
      return `${method.name}(${[...parameters, 'promise: Promise'].join(', ')})`;
    });

    expect(findCaptures(source, /override fun (.+: Promise\))/g)).toEqual(
      expected,
    );
  });

  it('is registered in the app’s package', () => {
    expect(readKotlinFile('WhichbackPackage.kt')).toContain(
      `${name}Spec.NAME to ::${className}`,
    );
  });
});

describe('MainApplication', () => {
  it('adds the app’s package to the React host', () => {
    expect(readKotlinFile('MainApplication.kt')).toContain(
      'add(WhichbackPackage())',
    );
  });
});
