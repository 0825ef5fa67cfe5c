import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {MonthKey} from '@domain/month/month';

export type TabParamList = {
  Cards: undefined;
  BestCard: undefined;
  Mcc: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardDetail: {cardId: string};
  /** Without `cardId`, adds a card. */
  CardEdit: {cardId?: string};
  /** Without `categoryId`, adds a category. */
  CategoryEdit: {cardId: string; month: MonthKey; categoryId?: string};
  ScreenshotImport: {cardId: string; month: MonthKey};
  MonthSetup: {month: MonthKey};
  MccDetail: {code: string};
  /** Without `merchantId`, adds a merchant with the given initial values. */
  MerchantEdit: {
    merchantId?: string;
    name?: string;
    mccCode?: string;
  };
  Widgets: undefined;
  Reminder: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
