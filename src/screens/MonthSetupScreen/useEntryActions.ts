import {useTranslation} from 'react-i18next';

import type {SheetAction} from '@components/organisms/ActionSheet';
import type {MonthKey} from '@domain/month/month';
import {useAppNavigation} from '@hooks/useAppNavigation';

/** The two ways to enter a card's categories for `month`. */
export function useEntryActions(
  cardId: string,
  month: MonthKey,
): Record<'importAction' | 'addAction', SheetAction> {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return {
    importAction: {
      title: t('common.importFromScreenshot'),
      icon: 'image-search',
      tone: 'accent',
      onPress: () => navigation.navigate('ScreenshotImport', {cardId, month}),
    },
    addAction: {
      title: t('common.addCategory'),
      icon: 'percent',
      onPress: () => navigation.navigate('CategoryEdit', {cardId, month}),
    },
  };
}
