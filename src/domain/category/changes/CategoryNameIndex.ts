import {NameSet} from '../../text/NameSet';
import {MAX_CATEGORY_COUNT_PER_CARD_MONTH} from '../../userData/limits';
import {ValidationError} from '../../userData/ValidationError';
import type {CashbackCategory} from '../category';

/** Enforces unique names and the category limit, for each card and month. */
export class CategoryNameIndex {
  private readonly namesByCardMonth = new Map<string, NameSet>();

  /** `categories` need cover only the cards and months that will be added to. */
  constructor(categories: CashbackCategory[]) {
    for (const category of categories) {
      this.getNames(category).tryAdd(category.name);
    }
  }

  /** Returns false when the name is taken. Throws `categoryLimit` when the month is full. */
  tryAdd(category: CashbackCategory): boolean {
    const names = this.getNames(category);
    if (!names.tryAdd(category.name)) {
      return false;
    }
    if (names.size > MAX_CATEGORY_COUNT_PER_CARD_MONTH) {
      throw new ValidationError('categoryLimit');
    }
    return true;
  }

  /** Like `tryAdd`, but throws `duplicateName` when the name is taken. */
  add(category: CashbackCategory): void {
    if (!this.tryAdd(category)) {
      throw new ValidationError('duplicateName');
    }
  }

  private getNames({cardId, month}: CashbackCategory): NameSet {
    const key = `${month} ${cardId}`;
    const names = this.namesByCardMonth.get(key) ?? new NameSet();
    this.namesByCardMonth.set(key, names);
    return names;
  }
}
