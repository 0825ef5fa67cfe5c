import type {Storage} from '@services/Storage/Storage';

/** In-memory storage. A write that fails changes nothing. */
export class FakeStorage implements Storage {
  readonly values: Map<string, string>;
  /** The keys of each successful `set` or `setMany`, oldest first. */
  readonly writtenKeys: string[][] = [];
  isReadFailing = false;
  isWriteFailing = false;

  constructor(valuesByKey: Record<string, string> = {}) {
    this.values = new Map(Object.entries(valuesByKey));
  }

  async get(key: string): Promise<string | null> {
    this.assertReadable();
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.values.keys()];
  }

  set(key: string, value: string): Promise<void> {
    return this.setMany({[key]: value});
  }

  async setMany(valuesByKey: Record<string, string>): Promise<void> {
    this.assertWritable();
    for (const [key, value] of Object.entries(valuesByKey)) {
      this.values.set(key, value);
    }
    this.writtenKeys.push(Object.keys(valuesByKey));
  }

  async remove(key: string): Promise<void> {
    this.assertWritable();
    this.values.delete(key);
  }

  private assertReadable(): void {
    if (this.isReadFailing) {
      throw new Error('Injected storage read failure.');
    }
  }

  private assertWritable(): void {
    if (this.isWriteFailing) {
      throw new Error('Injected storage write failure.');
    }
  }
}
