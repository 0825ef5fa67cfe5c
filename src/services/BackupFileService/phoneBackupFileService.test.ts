import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {MAX_BACKUP_BYTES} from '@domain/backup/assertBackupSize';
import {fakeFileSystem} from '@test/fakes/fakeFileSystem';
import {phoneBackupFileService} from './phoneBackupFileService';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@test/fakes/fakeFileSystem').fakeFileSystem,
);

const {deleteTemporaryFiles, pickFileText, shareFile} = phoneBackupFileService;
const {bytesByPath} = fakeFileSystem;

// The space makes the path differ from its percent-encoded URI.
const COPY_PATH = '/caches/0b9f6c1e-52a7-4d83-9e14-7c3a5f2d8b60/a copy.json';

function setPickedFile(content, metadata = {}) {
  const bytes = Buffer.from(content);
  pick.mockResolvedValue([
    {uri: 'content://1', size: bytes.length, ...metadata},
  ]);
  keepLocalCopy.mockImplementation(async () => {
    bytesByPath.set(COPY_PATH, bytes);
    return [{status: 'success', localUri: encodeURI(`file://${COPY_PATH}`)}];
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  bytesByPath.clear();
  Share.open.mockResolvedValue({success: true});
});

describe('shareFile', () => {
  it('shares a JSON file in the caches directory', async () => {
    await shareFile('a.json', '{}');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/exported-backups/a.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('leaves the UTF-8 file for a recipient that reads it later', async () => {
    await shareFile('a.json', 'Кафе 💳');

    expect([...bytesByPath.values()]).toEqual([Buffer.from('Кафе 💳')]);
  });

  it.each([
    ['ios', {success: true}, 'shared'],
    ['ios', {success: false, dismissedAction: true}, 'cancelled'],
    ['android', {success: false, dismissedAction: true}, 'unknown'],
  ])('maps the %s result %j to %p', async (platform, result, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Share.open.mockResolvedValue(result);

    expect(await shareFile('a.json', '{}')).toBe(expected);
  });

  it('rejects when the file cannot be written', async () => {
    jest.spyOn(fakeFileSystem, 'writeFile').mockRejectedValue(Error('ENOSPC'));

    await expect(shareFile('a.json', '{}')).rejects.toThrow('ENOSPC');
  });
});

describe('pickFileText', () => {
  it.each([
    ['multi-byte characters', 'Кафе ₽ 💳'],
    ['a real replacement character', 'Caf\ufffd'],
    ['percent signs', '5% + %41 %u0041'],
    ['a byte-order mark', '\ufeff{}'],
  ])('returns text with %s unchanged', async (_, text) => {
    setPickedFile(text);

    expect(await pickFileText()).toBe(text);
  });

  it.each([
    ['Windows-1251', [0xca, 0xe0, 0xf4, 0xe5]],
    ['Latin-1', Buffer.from('"Café"', 'latin1')],
    ['UTF-16', Buffer.from('\ufeff{}', 'utf16le')],
  ])('refuses a %s file', async (_, bytes) => {
    setPickedFile(bytes);

    await expect(pickFileText()).rejects.toHaveProperty(
      'cause.type',
      'notUtf8',
    );
  });

  it.each([
    ['reported', {}],
    ['unknown', {size: null}],
  ])('refuses an oversized file of %s size unread', async (_, metadata) => {
    setPickedFile(new ArrayBuffer(MAX_BACKUP_BYTES + 1), metadata);
    const readFile = jest.spyOn(fakeFileSystem, 'readFile');

    await expect(pickFileText()).rejects.toHaveProperty(
      'cause.type',
      'tooLarge',
    );
    expect(readFile).not.toHaveBeenCalled();
  });

  it('resolves null when the picker is cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickFileText()).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(pickFileText()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  it('rejects when the copy resolves with an error status', async () => {
    setPickedFile('{}');
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(pickFileText()).rejects.toThrow('ENOSPC');
  });

  it('resolves empty text for an empty file, which Android cannot copy', async () => {
    setPickedFile('');
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data'}]);

    expect(await pickFileText()).toBe('');
  });

  it.each([
    ['accepted', '{}'],
    ['refused', [0xff]],
  ])('deletes the local copy of a file that is %s', async (_, content) => {
    setPickedFile(content);

    await Promise.allSettled([pickFileText()]);

    expect(bytesByPath.size).toBe(0);
  });

  it('returns the text when only deleting the local copy fails', async () => {
    setPickedFile('{}');
    jest.spyOn(fakeFileSystem, 'unlink').mockRejectedValue(Error('EBUSY'));

    expect(await pickFileText()).toBe('{}');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes exports and local copies only', async () => {
    await shareFile('a.json', '{}');
    bytesByPath.set(COPY_PATH, Buffer.from('{}'));
    bytesByPath.set('/caches/images/1', Buffer.from('image'));

    await deleteTemporaryFiles();

    expect([...bytesByPath.keys()]).toEqual(['/caches/images/1']);
  });

  it('succeeds when there is nothing to delete', async () => {
    await expect(deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
