import {useTranslation} from 'react-i18next';

import {Dialog} from '@components/organisms/Dialog';
import {SeriesScopeSheet} from '@components/organisms/SeriesScopeSheet';
import type {CategoryDraft, SeriesScope} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';

export interface SeriesEdit {
  draft: CategoryDraft;
  /** The last month of the series after the edit. */
  lastMonth: MonthKey;
  /** The later rows that fall outside the edited range of months. */
  removedCount: number;
}

interface SeriesEditPromptProps {
  edit: SeriesEdit;
  onConfirm: (draft: CategoryDraft, scope: SeriesScope) => void;
  onClose: () => void;
}

/** Asks for the scope of an edit, or for confirmation when it removes months. */
export function SeriesEditPrompt({
  edit: {draft, lastMonth, removedCount},
  onConfirm,
  onClose,
}: SeriesEditPromptProps) {
  const {t} = useTranslation();
  return removedCount > 0 ? (
    <Dialog
      title={t('categoryEdit.shorten.title', {count: removedCount})}
      message={t('categoryEdit.shorten.message', {month: lastMonth})}
      icon="calendar-remove"
      tone="warning"
      buttons={[
        {label: t('common.cancel'), variant: 'secondary'},
        {
          label: t('categoryEdit.shorten.confirm'),
          variant: 'destructive',
          onPress: () => onConfirm(draft, 'series'),
        },
      ]}
      onClose={onClose}
    />
  ) : (
    <SeriesScopeSheet
      title={t('categoryEdit.scopeTitle')}
      month={draft.month}
      lastMonth={lastMonth}
      onSelect={scope => onConfirm(draft, scope)}
      onClose={onClose}
    />
  );
}
