import {readDir, unlink} from '@dr.pogodin/react-native-fs';

/** Deletes the files and subdirectories of `directoryPath` whose name matches. */
export async function deleteDirectoryEntries(
  directoryPath: string,
  namePattern: RegExp,
): Promise<void> {
  const entries = await readDir(directoryPath);
  await Promise.all(
    entries
      .filter(entry => namePattern.test(entry.name))
      .map(entry => unlink(entry.path)),
  );
}
