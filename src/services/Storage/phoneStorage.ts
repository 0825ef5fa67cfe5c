import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {TaskQueue} from '../TaskQueue';
import {splitIntoChunks} from './splitIntoChunks';
import type {Storage} from './Storage';

/**
 * In UTF-16 code units. Android cannot read a row over 2 MB, and a code unit
 * takes up to 3 bytes in UTF-8, so a chunk is at most 1.5 MB.
 */
const MAX_CHUNK_LENGTH = 500_000;

/**
 * A value occupies the rows `<key>`, `<key>#1`, `<key>#2`… and `<key>#count`.
 * The count has its own row, so no value can be mistaken for it. Callers' keys
 * must not contain the separator.
 */
const KEY_SEPARATOR = '#';

const database = createAsyncStorage('whichback');

/**
 * Runs operations one at a time. Each takes several queries, so one write's
 * clean-up could otherwise remove the chunks of the next write.
 */
const queue = new TaskQueue();

function getCountKey(key: string): string {
  return `${key}${KEY_SEPARATOR}count`;
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${KEY_SEPARATOR}${index}`;
}

/** Returns the keys of all stored rows that belong to one of `keys`. */
async function listRowKeys(keys: string[]): Promise<string[]> {
  const rowKeys = await database.getAllKeys();
  return rowKeys.filter(rowKey =>
    keys.some(key => rowKey === key || rowKey.startsWith(key + KEY_SEPARATOR)),
  );
}

async function listKeys(): Promise<string[]> {
  const rowKeys = await database.getAllKeys();
  return rowKeys.filter(rowKey => !rowKey.includes(KEY_SEPARATOR));
}

async function readChunk(key: string, index: number): Promise<string> {
  const chunk = await database.getItem(getChunkKey(key, index));
  if (chunk === null) {
    throw new Error(`Chunk ${index} of key "${key}" is missing.`);
  }
  return chunk;
}

async function readValue(key: string): Promise<string | null> {
  const chunkCount = await database.getItem(getCountKey(key));
  if (chunkCount === null) {
    return database.getItem(key);
  }
  const chunks = await Promise.all(
    Array.from({length: Number(chunkCount)}, (_, index) =>
      readChunk(key, index),
    ),
  );
  return chunks.join('');
}

function buildRows(valuesByKey: Record<string, string>) {
  const rows: Record<string, string> = {};
  for (const [key, value] of Object.entries(valuesByKey)) {
    const chunks = splitIntoChunks(value, MAX_CHUNK_LENGTH);
    rows[getCountKey(key)] = String(chunks.length);
    chunks.forEach((chunk, index) => {
      rows[getChunkKey(key, index)] = chunk;
    });
  }
  return rows;
}

async function writeValues(valuesByKey: Record<string, string>): Promise<void> {
  const rows = buildRows(valuesByKey);
  await database.setMany(rows);
  try {
    const rowKeys = await listRowKeys(Object.keys(valuesByKey));
    await database.removeMany(rowKeys.filter(rowKey => !(rowKey in rows)));
  } catch {
    // The write is committed. Surplus chunks are never read, and the next write
    // or removal of the key removes them.
  }
}

async function removeValue(key: string): Promise<void> {
  await database.removeMany(await listRowKeys([key]));
}

export const phoneStorage: Storage = {
  get: key => queue.enqueue(() => readValue(key)),
  getAllKeys: () => queue.enqueue(listKeys),
  set: (key, value) => queue.enqueue(() => writeValues({[key]: value})),
  setMany: valuesByKey => queue.enqueue(() => writeValues(valuesByKey)),
  remove: key => queue.enqueue(() => removeValue(key)),
};
