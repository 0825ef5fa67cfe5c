import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Every `filePath` in this module is relative to the project's root. */
export function readProjectFile(filePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Throws on any XML error or warning. */
export function parseXmlFile(filePath: string) {
  return new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readProjectFile(filePath),
    'text/xml',
  );
}

/** Paths under `directory`, at any depth, that match `pattern`. All are relative to the project's root. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath));
}

/** The first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
