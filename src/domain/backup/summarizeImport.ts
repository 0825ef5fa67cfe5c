import type {MonthKey} from '../month/month';
import {NameSet} from '../text/NameSet';
import type {UserData} from '../userData/userData';

export interface DataSummary {
  cardCount: number;
  categoryCount: number;
  merchantCount: number;
  /** The latest month with a category, which tells an old backup from a recent one. */
  lastMonth: MonthKey | null;
}

export interface ImportSummary {
  /** Null when the import replaces nothing. */
  current: DataSummary | null;
  backup: DataSummary;
  /** The number of saved merchants whose name the backup lacks. */
  lostMerchantCount: number;
}

/** Returns what the user confirms before `backup` replaces `current`. */
export function summarizeImport(
  current: UserData,
  backup: UserData,
): ImportSummary {
  const backupMerchantNames = new NameSet(backup.merchants);
  return {
    current: hasRecords(current) ? summarizeData(current) : null,
    backup: summarizeData(backup),
    lostMerchantCount: current.merchants.filter(
      ({name}) => !backupMerchantNames.has(name),
    ).length,
  };
}

export function hasRecords({cards, merchants}: UserData): boolean {
  return cards.length > 0 || merchants.length > 0;
}

function summarizeData({cards, categories, merchants}: UserData): DataSummary {
  const months = new Set(categories.map(({month}) => month));
  return {
    cardCount: cards.length,
    categoryCount: categories.length,
    merchantCount: merchants.length,
    lastMonth: [...months].sort().at(-1) ?? null,
  };
}
