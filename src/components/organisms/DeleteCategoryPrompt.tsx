import {useTranslation} from 'react-i18next';

import type {CashbackCategory, SeriesScope} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';
import {DeleteDialog} from './DeleteDialog';
import {SeriesScopeSheet} from './SeriesScopeSheet';

interface DeleteCategoryPromptProps {
  category: CashbackCategory;
  /** Null when `category` does not repeat in a later month. */
  seriesEndMonth: MonthKey | null;
  onConfirm: (scope: SeriesScope) => void;
  onClose: () => void;
}

export function DeleteCategoryPrompt({
  category: {name, month},
  seriesEndMonth,
  onConfirm,
  onClose,
}: DeleteCategoryPromptProps) {
  const {t} = useTranslation();
  const title = t('common.deleteTitle', {name});
  return seriesEndMonth ? (
    <SeriesScopeSheet
      title={title}
      month={month}
      lastMonth={seriesEndMonth}
      tone="error"
      onSelect={onConfirm}
      onClose={onClose}
    />
  ) : (
    <DeleteDialog
      title={title}
      message={t('categoryEdit.deleteMessage', {month})}
      onConfirm={() => onConfirm('month')}
      onClose={onClose}
    />
  );
}
