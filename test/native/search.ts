import {readdirSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from './contracts';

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
