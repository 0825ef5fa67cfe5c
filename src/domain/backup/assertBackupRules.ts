import type {CashbackCategory} from '../category/category';
import {CategoryNameIndex} from '../category/changes/CategoryNameIndex';
import {NameSet} from '../text/NameSet';
import {
  isOverStorageLimit,
  MAX_CARD_COUNT,
  MAX_CATEGORY_COUNT_PER_CARD_MONTH,
  MAX_MERCHANT_COUNT,
  MAX_STORED_MEGABYTES,
} from '../userData/limits';
import type {UserData} from '../userData/userData';
import {BackupFormatError} from './BackupFormatError';
import {getRecordReference} from './parseBackupRecords';

/** Throws when individually valid records break a rule that spans records. */
export function assertBackupRules(data: UserData): void {
  assertWithinLimits(data);
  assertCardsExist(data);
  assertUniqueCategoryNames(data);
  assertUniqueMerchantNames(data);
}

function assertWithinLimits({cards, categories, merchants}: UserData): void {
  if (cards.length > MAX_CARD_COUNT) {
    throw new BackupFormatError({type: 'cardLimit', maxCount: MAX_CARD_COUNT});
  }
  if (merchants.length > MAX_MERCHANT_COUNT) {
    throw new BackupFormatError({
      type: 'merchantLimit',
      maxCount: MAX_MERCHANT_COUNT,
    });
  }
  const collections = [cards, categories, merchants];
  if (isOverStorageLimit(collections.map(records => JSON.stringify(records)))) {
    throw new BackupFormatError({
      type: 'storageLimit',
      maxMegabytes: MAX_STORED_MEGABYTES,
    });
  }
}

function assertCardsExist({cards, categories}: UserData): void {
  const cardIds = new Set(cards.map(card => card.id));
  categories.forEach((category, index) => {
    if (!cardIds.has(category.cardId)) {
      throw new BackupFormatError({
        type: 'missingCard',
        record: getRecordReference('categories', index, category),
      });
    }
  });
}

function assertUniqueCategoryNames({categories}: UserData): void {
  const nameIndex = new CategoryNameIndex([]);
  categories.forEach((category, index) => {
    if (!tryAddCategory(nameIndex, category)) {
      throw new BackupFormatError({
        type: 'duplicateName',
        record: getRecordReference('categories', index, category),
      });
    }
  });
}

/** Like `nameIndex.tryAdd`, but a full month throws `BackupFormatError`. */
function tryAddCategory(
  nameIndex: CategoryNameIndex,
  category: CashbackCategory,
): boolean {
  try {
    return nameIndex.tryAdd(category);
  } catch {
    throw new BackupFormatError({
      type: 'categoryLimit',
      maxCount: MAX_CATEGORY_COUNT_PER_CARD_MONTH,
    });
  }
}

function assertUniqueMerchantNames({merchants}: UserData): void {
  const names = new NameSet();
  merchants.forEach((merchant, index) => {
    if (!names.tryAdd(merchant.name)) {
      throw new BackupFormatError({
        type: 'duplicateName',
        record: getRecordReference('merchants', index, merchant),
      });
    }
  });
}
