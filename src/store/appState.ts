import type {StoreApi} from 'zustand/vanilla';

import type {Card, CardDraft} from '@domain/card/card';
import type {
  CategoryDraft,
  CategoryStatus,
  SeriesScope,
} from '@domain/category/category';
import type {
  CopyMonthRequest,
  CopyMonthResult,
} from '@domain/category/changes/copyMonth';
import type {
  ImportCategoriesRequest,
  ImportCategoriesResult,
} from '@domain/category/changes/importCategories';
import type {RepeatResult} from '@domain/category/changes/series';
import type {UpdateCategoryOptions} from '@domain/category/changes/updateCategory';
import type {Merchant, MerchantDraft} from '@domain/merchant/merchant';
import type {MonthKey} from '@domain/month/month';
import type {Settings, SettingsUpdate} from '@domain/settings/settings';
import type {Language} from '@domain/text/language';
import type {UserData} from '@domain/userData/userData';
import type {WidgetSnapshot} from '@domain/widget/widgetSnapshot';
import type {IndexedUserData} from './indexUserData';

/**
 * A change resolves once it is stored and in the state. It rejects with a
 * `ValidationError` or the storage's error, and then nothing has changed.
 */
export interface UserDataActions {
  addCard: (draft: CardDraft) => Promise<Card>;
  updateCard: (id: string, draft: CardDraft) => Promise<void>;
  deleteCard: (id: string) => Promise<void>;
  reorderCards: (ids: string[]) => Promise<void>;
  setMonthSkipped: (
    cardId: string,
    month: MonthKey,
    isSkipped: boolean,
  ) => Promise<void>;
  addCategory: (
    draft: CategoryDraft,
    repeatThroughMonth: MonthKey | null,
  ) => Promise<RepeatResult>;
  updateCategory: (
    id: string,
    draft: CategoryDraft,
    options: UpdateCategoryOptions,
  ) => Promise<RepeatResult>;
  deleteCategory: (id: string, scope: SeriesScope) => Promise<void>;
  setCategoryStatus: (
    id: string,
    status: CategoryStatus,
    scope: SeriesScope,
  ) => Promise<void>;
  copyMonth: (request: CopyMonthRequest) => Promise<CopyMonthResult>;
  importCategories: (
    request: ImportCategoriesRequest,
  ) => Promise<ImportCategoriesResult>;
  addMerchant: (draft: MerchantDraft) => Promise<Merchant>;
  updateMerchant: (id: string, draft: MerchantDraft) => Promise<void>;
  deleteMerchant: (id: string) => Promise<void>;
  /** `data` must be valid, as `parseBackup` returns it. */
  replaceUserData: (data: UserData) => Promise<void>;
}

export interface StorageActions {
  /** Never rejects: a failed read sets `loadStatus`. */
  load: () => Promise<void>;
  /** Never rejects. Moves each corrupt text to its own key, so that later launches do not report it. */
  dismissCorruptDataNotice: () => Promise<void>;
  updateSettings: (update: SettingsUpdate) => Promise<void>;
  /** Returns the app to a fresh install, settings included. Also works after a failed load. */
  deleteAllData: () => Promise<void>;
}

export interface CalendarActions {
  /** Stops at the first and last selectable months. */
  selectMonth: (month: MonthKey) => void;
  /** Updates the state from the device's date and language. Never rejects. */
  syncWithClock: () => Promise<void>;
}

export interface AppActions
  extends UserDataActions, StorageActions, CalendarActions {
  /** Never rejects: the outcome is `hasWidgetError`. */
  refreshWidgets: () => Promise<void>;
  /** Never rejects: the outcome is `hasReminderError`. */
  refreshReminders: () => Promise<void>;
}

export interface AppState extends IndexedUserData {
  loadStatus: 'loading' | 'ready' | 'failed';
  settings: Settings;
  /** `settings.language`, with "system" resolved. */
  language: Language;
  /** The local day as "YYYY-MM-DD". */
  today: string;
  currentMonth: MonthKey;
  selectedMonth: MonthKey;
  widgetSnapshot: WidgetSnapshot;
  /** Whether a stored value or record was unreadable at launch. */
  hasCorruptData: boolean;
  /** Whether the widgets lack the latest `widgetSnapshot`. */
  hasWidgetError: boolean;
  /** Whether the system refused the latest reminder schedule. */
  hasReminderError: boolean;
  actions: AppActions;
}

export type AppStore = StoreApi<AppState>;
