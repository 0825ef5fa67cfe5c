import type {MonthKey} from '../month/month';

export interface WidgetCategory {
  name: string;
  percent: number;
  /** `percent` in the app's language, such as "5,5%". */
  percentText: string;
}

export interface WidgetCard {
  name: string;
  /** "#RRGGBB". */
  color: string;
  /** Active categories, highest percent first. */
  categories: WidgetCategory[];
}

export interface WidgetTopCategory {
  name: string;
  percent: number;
  percentText: string;
  cardName: string;
  /** "#RRGGBB". */
  cardColor: string;
}

export interface WidgetMonth {
  month: MonthKey;
  /** In the user's order, including cards without categories. */
  cards: WidgetCard[];
  topCategories: WidgetTopCategory[];
}

export interface WidgetLabels {
  /** January to December. */
  monthNames: string[];
  noCards: string;
  noCategories: string;
}

/** Everything the native widgets draw. Swift and Kotlin decode these field names. */
export interface WidgetSnapshot extends WidgetMonth {
  generatedAt: string;
  /** The 12 months after `month`, so that widgets roll over while the app is closed. */
  upcomingMonths: WidgetMonth[];
  localizedLabels: WidgetLabels;
}
