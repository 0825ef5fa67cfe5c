import {cardSchema} from '@domain/card/card';
import {categorySchema} from '@domain/category/category';
import {merchantSchema} from '@domain/merchant/merchant';
import {type Settings, settingsSchema} from '@domain/settings/settings';
import {isOverStorageLimit} from '@domain/userData/limits';
import {EMPTY_USER_DATA, type UserData} from '@domain/userData/userData';
import {ValidationError} from '@domain/userData/ValidationError';
import type {Services} from '@services/Services';
import {parseStoredRecord, parseStoredRecords} from './parseStoredValue';
import {getCorruptKey, isCorruptKey, STORAGE_KEYS} from './storageKeys';

const COLLECTIONS = ['cards', 'categories', 'merchants'] as const;
const VALUE_NAMES = [...COLLECTIONS, 'settings'] as const;

type ValueName = (typeof VALUE_NAMES)[number];
type Texts = Partial<Record<ValueName, string>>;

interface StoredState {
  /** Includes the categories whose card is missing. */
  data: UserData;
  texts: Texts;
  /** The values whose text must be kept before it is overwritten. */
  corruptNames: ValueName[];
}

/** Reads and writes the stored values. Callers run one method at a time. */
export class Repository {
  private readonly services: Pick<Services, 'clock' | 'storage'>;
  private stored: StoredState | null = null;

  constructor(services: Pick<Services, 'clock' | 'storage'>) {
    this.services = services;
  }

  async load(): Promise<{settings: Settings | null; hasCorruptData: boolean}> {
    this.stored = null;
    const texts = await this.readTexts();
    const parsed = {
      cards: parseStoredRecords(texts.cards, cardSchema),
      categories: parseStoredRecords(texts.categories, categorySchema),
      merchants: parseStoredRecords(texts.merchants, merchantSchema),
      settings: parseStoredRecord(texts.settings, settingsSchema),
    };
    const data = {
      cards: parsed.cards.value,
      categories: parsed.categories.value,
      merchants: parsed.merchants.value,
    };
    const corruptNames = VALUE_NAMES.filter(name => parsed[name].isCorrupt);
    this.stored = {data, texts, corruptNames};
    return {
      settings: parsed.settings.value,
      hasCorruptData: corruptNames.length > 0,
    };
  }

  getUserData(): UserData {
    return this.getStored().data;
  }

  /** Writes the collections that differ from the stored ones, atomically. */
  async saveUserData(data: UserData): Promise<void> {
    const stored = this.getStored();
    const changedTexts: Texts = {};
    for (const name of COLLECTIONS) {
      if (data[name] !== stored.data[name]) {
        changedTexts[name] = JSON.stringify(data[name]);
      }
    }
    assertWithinStorageLimit(stored.texts, changedTexts);
    await this.writeTexts(changedTexts);
    stored.data = data;
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.writeTexts({settings: JSON.stringify(settings)});
  }

  /** Replaces each corrupt value with its valid records, or with `settings`. */
  async repairCorruptValues(settings: Settings): Promise<void> {
    const {data, corruptNames} = this.getStored();
    const values = {...data, settings};
    await this.writeTexts(
      Object.fromEntries(
        corruptNames.map(name => [name, JSON.stringify(values[name])]),
      ),
    );
  }

  /** Deletes the user's data and every corrupt text, and stores `settings`. */
  async reset(settings: Settings): Promise<void> {
    const {storage} = this.services;
    for (const key of (await storage.getAllKeys()).filter(isCorruptKey)) {
      await storage.remove(key);
    }
    // Overwritten, not removed, because only `setMany` is atomic.
    await storage.setMany({
      [STORAGE_KEYS.cards]: '[]',
      [STORAGE_KEYS.categories]: '[]',
      [STORAGE_KEYS.merchants]: '[]',
      [STORAGE_KEYS.settings]: JSON.stringify(settings),
    });
    this.stored = {data: EMPTY_USER_DATA, texts: {}, corruptNames: []};
  }

  /** Guards every save: values that could not be read must not be overwritten. */
  private getStored(): StoredState {
    if (!this.stored) {
      throw new Error('The stored values have not been loaded.');
    }
    return this.stored;
  }

  private async readTexts(): Promise<Texts> {
    const texts: Texts = {};
    await Promise.all(
      VALUE_NAMES.map(async name => {
        texts[name] =
          (await this.services.storage.get(STORAGE_KEYS[name])) ?? undefined;
      }),
    );
    return texts;
  }

  private async writeTexts(texts: Texts): Promise<void> {
    const stored = this.getStored();
    const valuesByKey: Record<string, string> = {};
    for (const name of VALUE_NAMES) {
      const key = STORAGE_KEYS[name];
      const text = texts[name];
      const previousText = stored.texts[name];
      if (text === undefined) {
        continue;
      }
      valuesByKey[key] = text;
      if (previousText !== undefined && stored.corruptNames.includes(name)) {
        const corruptKey = getCorruptKey(key, this.services.clock.getNow());
        valuesByKey[corruptKey] = previousText;
      }
    }

    await this.services.storage.setMany(valuesByKey);
    stored.texts = {...stored.texts, ...texts};
    stored.corruptNames = stored.corruptNames.filter(name => !(name in texts));
  }
}

/** Accepts any change that shortens the data, so that a user over the limit can still delete. */
function assertWithinStorageLimit(storedTexts: Texts, changedTexts: Texts) {
  const isShrinking = COLLECTIONS.every(
    name =>
      changedTexts[name] === undefined ||
      changedTexts[name].length < (storedTexts[name] ?? '').length,
  );
  const nextTexts = COLLECTIONS.map(
    name => changedTexts[name] ?? storedTexts[name] ?? '',
  );
  if (!isShrinking && isOverStorageLimit(nextTexts)) {
    throw new ValidationError('storageLimit');
  }
}
