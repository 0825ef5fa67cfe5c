import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {assertBackupSize} from '@domain/backup/assertBackupSize';
import {BackupFormatError} from '@domain/backup/BackupFormatError';
import {deleteDirectoryEntries} from '../deleteDirectoryEntries';
import type {BackupFileService, ShareResult} from './BackupFileService';

// Hermes has atob, but React Native's type declarations omit it.
declare function atob(base64: string): string;

const EXPORT_DIRECTORY_NAME = 'exported-backups';

/** `keepLocalCopy` creates a directory with a UUID name, even when it fails. */
const LOCAL_COPY_DIRECTORY_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Keeps the file, since an Android recipient may read it after the sheet closes. */
async function shareFile(fileName: string, text: string): Promise<ShareResult> {
  // The share library's Android FileProvider serves no other internal directory.
  const directoryPath = `${CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const filePath = `${directoryPath}/${fileName}`;
  await mkdir(directoryPath);
  await writeFile(filePath, text, 'utf8');
  const {success: isShared} = await Share.open({
    url: `file://${filePath}`,
    type: 'application/json',
    failOnCancel: false,
  });
  if (isShared) {
    return 'shared';
  }
  // Android also reports a dismissal when the receiving app sets no result.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

async function pickFile(): Promise<DocumentPickerResponse | null> {
  try {
    // Android may classify a JSON file as application/octet-stream.
    const [file] = await pick({type: types.allFiles});
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * The "utf8" encoding of `readFile` silently replaces invalid bytes, and Hermes
 * has no TextDecoder. `decodeURIComponent` is its strict, native UTF-8 decoder.
 */
async function readUtf8File(filePath: string): Promise<string> {
  const percentEncodedBytes = escape(atob(await readFile(filePath, 'base64')));
  try {
    return decodeURIComponent(percentEncodedBytes);
  } catch {
    throw new BackupFormatError({type: 'notUtf8'});
  }
}

async function readPickedFile(file: DocumentPickerResponse): Promise<string> {
  assertBackupSize(file.size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: 'backup.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports an empty file as a failed copy.
    if (file.size === 0) {
      return '';
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const filePath = decodeURIComponent(copy.localUri);
  // A document provider may omit or understate `file.size`.
  assertBackupSize((await stat(filePath)).size);
  return readUtf8File(filePath);
}

function deleteLocalCopies(): Promise<void> {
  return deleteDirectoryEntries(CachesDirectoryPath, LOCAL_COPY_DIRECTORY_NAME);
}

async function pickFileText(): Promise<string | null> {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  try {
    return await readPickedFile(file);
  } finally {
    // A failure must not replace the result; `deleteTemporaryFiles` retries.
    await deleteLocalCopies().catch(() => undefined);
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all([
    deleteDirectoryEntries(
      CachesDirectoryPath,
      new RegExp(`^${EXPORT_DIRECTORY_NAME}$`),
    ),
    deleteLocalCopies(),
  ]);
}

export const phoneBackupFileService: BackupFileService = {
  shareFile,
  pickFileText,
  deleteTemporaryFiles,
};
