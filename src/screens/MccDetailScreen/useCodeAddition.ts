import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import type {CashbackCategory, SeriesScope} from '@domain/category/category';
import {listLaterSeriesRows} from '@domain/category/changes/series';
import {countMccChips, type MccList} from '@domain/mcc/mccList';
import type {MonthKey} from '@domain/month/month';
import {planCodeAddition} from '@domain/ranking/codeAddition';
import {MAX_MCC_CHIP_COUNT} from '@domain/userData/limits';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {useSave} from '@hooks/useSave';

/** The open sheet. Every step but the category is skipped when it does not apply. */
type Step =
  | {type: 'card'}
  | {type: 'category'; cardId: string}
  | {
      type: 'firstCode';
      category: CashbackCategory;
      mccList: MccList;
      typicalMccList: MccList;
    }
  | {type: 'scope'; editedCategory: CashbackCategory; lastMonth: MonthKey};

/** Adds `code` to one of `categories` through a sequence of sheets. */
export function useCodeAddition(code: string, categories: CashbackCategory[]) {
  const {t} = useTranslation();
  const {updateCategory} = useActions();
  const showToast = useShowToast();
  const {isSaving, runSave} = useSave();
  const {overlay: step, openOverlay, closeOverlay} = useOverlay<Step>();
  const storedCategories = useAppStore(state => state.categories);
  const cards = useAppStore(state => state.cards).filter(card =>
    categories.some(({cardId}) => cardId === card.id),
  );

  function startAddition() {
    const [firstCard] = cards;
    if (firstCard && cards.length === 1) {
      selectCard(firstCard.id);
    } else {
      openOverlay({type: 'card'});
    }
  }

  function selectCard(cardId: string) {
    openOverlay({type: 'category', cardId});
  }

  async function selectCategory(category: CashbackCategory) {
    const {mccList, typicalMccList} = planCodeAddition(code, category);
    if (typicalMccList) {
      openOverlay({type: 'firstCode', category, mccList, typicalMccList});
    } else {
      await selectMccList(category, mccList);
    }
  }

  async function selectMccList(category: CashbackCategory, mccList: MccList) {
    const editedCategory = {...category, ...mccList};
    const lastRow = listLaterSeriesRows(storedCategories, category).at(-1);
    if (countMccChips(mccList) > MAX_MCC_CHIP_COUNT) {
      showToast(t('categoryEdit.mcc.tooMany', {limit: MAX_MCC_CHIP_COUNT}));
    } else if (lastRow) {
      openOverlay({type: 'scope', editedCategory, lastMonth: lastRow.month});
    } else {
      await saveCategory(editedCategory, 'month', null);
    }
  }

  function saveCategory(
    category: CashbackCategory,
    scope: SeriesScope,
    repeatThroughMonth: MonthKey | null,
  ) {
    return runSave(async () => {
      await updateCategory(category.id, category, {scope, repeatThroughMonth});
      showToast(t('mcc.addCode.result', {code, name: category.name}));
    });
  }

  return {
    step,
    cards,
    isSaving,
    startAddition,
    selectCard,
    selectCategory,
    selectMccList,
    saveCategory,
    closeStep: closeOverlay,
  };
}
