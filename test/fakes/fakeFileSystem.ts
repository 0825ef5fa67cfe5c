import path from 'node:path/posix';

function getPath(pathOrUri: string): string {
  // Like the library, this removes the scheme without percent-decoding.
  return path.normalize(pathOrUri.replace(/^file:\/\//, ''));
}

const bytesByPath = new Map<string, Buffer>();

function getBytes(pathOrUri: string): Buffer {
  const bytes = bytesByPath.get(getPath(pathOrUri));
  if (!bytes) {
    throw new Error(`File "${pathOrUri}" does not exist.`);
  }
  return bytes;
}

/** Returns `entryPath` if it is a file, or else the files below it. */
function listFilePaths(entryPath: string): string[] {
  return [...bytesByPath.keys()].filter(filePath =>
    `${filePath}/`.startsWith(path.join(entryPath, '/')),
  );
}

/** The used part of @dr.pogodin/react-native-fs, in memory. */
export const fakeFileSystem = {
  bytesByPath,
  CachesDirectoryPath: '/caches',
  // The trailing slash is as on iOS.
  TemporaryDirectoryPath: '/temporary/',

  async mkdir() {},

  async writeFile(filePath: string, text: string, encoding: BufferEncoding) {
    bytesByPath.set(getPath(filePath), Buffer.from(text, encoding));
  },

  async readFile(filePath: string, encoding: BufferEncoding) {
    return getBytes(filePath).toString(encoding);
  },

  async stat(filePath: string) {
    return {size: getBytes(filePath).length};
  },

  async readDir(directoryPath: string) {
    const names = listFilePaths(directoryPath).flatMap(filePath =>
      path.relative(directoryPath, filePath).split('/', 1),
    );
    return [...new Set(names)].map(name => ({
      name,
      path: path.join(directoryPath, name),
    }));
  },

  async unlink(entryPath: string) {
    const filePaths = listFilePaths(entryPath);
    if (filePaths.length === 0) {
      throw new Error(`Entry "${entryPath}" does not exist.`);
    }
    filePaths.forEach(filePath => bytesByPath.delete(filePath));
  },
};
