// Builds the JavaScript half of a release: a Metro bundle for each platform,
// compiled to Hermes bytecode. It needs no platform SDK, and it fails on imports
// and syntax that Jest and the browser preview accept but a phone does not.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'output/bundles';
const BYTES_PER_MEGABYTE = 1_000_000;

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNativeRequire = createRequire(
  require.resolve('react-native/package.json'),
);

function resolveHermesCompiler(): string {
  const relativePath = HERMESC_PATH_BY_HOST[process.platform];
  if (!relativePath) {
    throw new Error(`hermesc has no build for platform "${process.platform}".`);
  }
  return reactNativeRequire.resolve(`hermes-compiler/hermesc/${relativePath}`);
}

function buildBundle(platform: string, bundlePath: string) {
  execFileSync(
    process.execPath,
    [
      reactNativeRequire.resolve('./cli.js'),
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      '--dev=false',
      // Xcode and Gradle also skip minification before hermesc.
      '--minify=false',
    ],
    {stdio: 'inherit'},
  );
}

function compileBundle(bundlePath: string, bytecodePath: string) {
  execFileSync(
    resolveHermesCompiler(),
    // -w silences a warning for each global that React Native defines at runtime.
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );
}
