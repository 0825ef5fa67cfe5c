import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import type {CashbackCategory, SeriesScope} from '@domain/category/category';
import {listLaterSeriesRows} from '@domain/category/changes/series';
import type {Match} from '@domain/ranking/match';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';

/** Returns a function that marks a match's limit as reached, and offers Undo in a toast. */
export function useLimitReached() {
  const {t} = useTranslation();
  const {setCategoryStatus} = useActions();
  const categories = useAppStore(state => state.categories);
  const showToast = useShowToast();
  const {runSave} = useSave();

  /** `category` and `categories` are the values from before the change. */
  async function restoreStatuses(
    category: CashbackCategory,
    scope: SeriesScope,
  ) {
    await setCategoryStatus(category.id, category.status, scope);
    const laterRows =
      scope === 'series' ? listLaterSeriesRows(categories, category) : [];
    for (const {id, status} of laterRows) {
      if (status !== category.status) {
        await setCategoryStatus(id, status, 'month');
      }
    }
  }

  return function markLimitReached(
    {card, category}: Match,
    scope: SeriesScope,
  ) {
    return runSave(async () => {
      await setCategoryStatus(category.id, 'capReached', scope);
      showToast(
        t('bestCard.limit.result', {name: category.name, cardName: card.name}),
        {
          label: t('bestCard.limit.undo'),
          onPress: () => runSave(() => restoreStatuses(category, scope)),
        },
      );
    });
  };
}
