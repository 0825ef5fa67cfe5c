import {normalizeText} from './normalizeText';

/** A set in which names with the same `normalizeText` result are one name. */
export class NameSet {
  private readonly normalizedNames: Set<string>;

  constructor(records: readonly {name: string}[] = []) {
    this.normalizedNames = new Set(
      records.map(({name}) => normalizeText(name)),
    );
  }

  get size(): number {
    return this.normalizedNames.size;
  }

  has(name: string): boolean {
    return this.normalizedNames.has(normalizeText(name));
  }

  /** Returns false when the set already has `name`. */
  tryAdd(name: string): boolean {
    const normalizedName = normalizeText(name);
    const isNew = !this.normalizedNames.has(normalizedName);
    this.normalizedNames.add(normalizedName);
    return isNew;
  }
}
