import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {phoneStorage} from './phoneStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const ANDROID_MAX_ROW_BYTES = 2_000_000;
const THREE_CHUNK_VALUE = '₽'.repeat(1_200_000);

const database = createAsyncStorage('whichback');

afterEach(async () => {
  jest.restoreAllMocks();
  await database.clear();
});

describe('get', () => {
  it('resolves null for an absent key', async () => {
    expect(await phoneStorage.get('cards')).toBeNull();
  });

  it.each([
    ['an empty value', ''],
    ['a value that looks like a chunk count', '3'],
    ['a value of several chunks', `first${THREE_CHUNK_VALUE}last`],
  ])('returns %s unchanged', async (_, value) => {
    await phoneStorage.set('cards', value);

    expect(await phoneStorage.get('cards')).toBe(value);
  });

  it('reads the row layout of version 1', async () => {
    await database.setMany({cards: 'ab', 'cards#1': 'c', 'cards#count': '2'});

    expect(await phoneStorage.get('cards')).toBe('abc');
  });

  it.each(['cards', 'cards#1', 'cards#2'])(
    'rejects when row %p is missing',
    async rowKey => {
      await phoneStorage.set('cards', THREE_CHUNK_VALUE);
      await database.removeItem(rowKey);

      await expect(phoneStorage.get('cards')).rejects.toThrow('is missing');
    },
  );

  it('rejects when the database read fails', async () => {
    jest.spyOn(database, 'getItem').mockRejectedValue(new Error('I/O error'));

    await expect(phoneStorage.get('cards')).rejects.toThrow('I/O error');
  });
});

describe('setMany', () => {
  it('writes all chunks of all values in one transaction', async () => {
    const setMany = jest.spyOn(database, 'setMany');

    await phoneStorage.setMany({cards: '[]', categories: THREE_CHUNK_VALUE});

    expect(Object.keys(setMany.mock.calls[0][0])).toEqual(
      await database.getAllKeys(),
    );
  });

  it('keeps rows of three-byte characters under the Android limit', async () => {
    await phoneStorage.setMany({cards: THREE_CHUNK_VALUE});

    const rows = await database.getMany(await database.getAllKeys());
    const byteCounts = Object.values(rows).map(row => Buffer.byteLength(row));
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
  });
});

describe('set', () => {
  it('keeps the previous value when the write fails', async () => {
    await phoneStorage.set('cards', THREE_CHUNK_VALUE);
    jest.spyOn(database, 'setMany').mockRejectedValue(new Error('Disk full'));

    await expect(phoneStorage.set('cards', '[]')).rejects.toThrow('Disk full');

    expect(await phoneStorage.get('cards')).toBe(THREE_CHUNK_VALUE);
  });

  it('removes surplus chunks when a value shrinks', async () => {
    await phoneStorage.set('cards', THREE_CHUNK_VALUE);

    await phoneStorage.set('cards', '[]');

    expect(await database.getAllKeys()).toEqual(['cards#count', 'cards']);
  });

  it('succeeds when only the removal of surplus chunks fails', async () => {
    await phoneStorage.set('cards', THREE_CHUNK_VALUE);
    jest.spyOn(database, 'removeMany').mockRejectedValue(new Error('Locked'));

    await phoneStorage.set('cards', '[]');

    expect(await phoneStorage.get('cards')).toBe('[]');
  });

  it('keeps the chunks of a key with the same prefix', async () => {
    await phoneStorage.set('cards.corrupt.1', THREE_CHUNK_VALUE);

    await phoneStorage.set('cards', '[]');

    expect(await phoneStorage.get('cards.corrupt.1')).toBe(THREE_CHUNK_VALUE);
  });

  it('keeps the last of two concurrent writes whole', async () => {
    await Promise.all([
      phoneStorage.set('cards', '[]'),
      phoneStorage.set('cards', THREE_CHUNK_VALUE),
    ]);

    expect(await phoneStorage.get('cards')).toBe(THREE_CHUNK_VALUE);
  });
});

describe('getAllKeys', () => {
  it('lists a chunked value once', async () => {
    await phoneStorage.setMany({cards: '[]', categories: THREE_CHUNK_VALUE});

    expect(await phoneStorage.getAllKeys()).toEqual(['cards', 'categories']);
  });
});

describe('remove', () => {
  it('removes all rows of that key only', async () => {
    await phoneStorage.setMany({cards: THREE_CHUNK_VALUE, 'cards.2': '[]'});

    await phoneStorage.remove('cards');

    expect(await database.getAllKeys()).toEqual(['cards.2#count', 'cards.2']);
  });
});
