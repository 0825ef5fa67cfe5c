import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import type {CategoryDraft, SeriesScope} from '@domain/category/category';
import {listLaterSeriesRows} from '@domain/category/changes/series';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';
import {useSeriesEndMonth} from '@hooks/useSeriesEndMonth';
import type {StackParamList} from '@navigation/routes';
import type {CategoryFields} from './categoryFields';
import type {SeriesEdit} from './partials/SeriesEditPrompt';
import {useCategoryForm} from './useCategoryForm';

export function useCategoryEditScreen({
  cardId,
  month,
  categoryId,
}: StackParamList['CategoryEdit']) {
  const {t} = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const category = useAppStore(state =>
    state.categoriesByMonth.get(month)?.find(({id}) => id === categoryId),
  );
  const categories = useAppStore(state => state.categories);
  const seriesEndMonth = useSeriesEndMonth(category);
  const {form, parseFields, showErrors, discardDialog, closeScreen} =
    useCategoryForm({cardId, month, category, seriesEndMonth});
  const {isSaving, runSave} = useSave({
    onDuplicateName: message => showErrors([['name', message]]),
  });
  const [seriesEdit, setSeriesEdit] = useState<SeriesEdit | null>(null);
  const {dirtyFields} = form.formState;

  function saveDraft(draft: CategoryDraft, scope: SeriesScope) {
    return runSave(async () => {
      const repeatThroughMonth = form.getValues('repeatThroughMonth');
      const counts = category
        ? await actions.updateCategory(category.id, draft, {
            scope,
            repeatThroughMonth,
          })
        : await actions.addCategory(draft, repeatThroughMonth);
      if (repeatThroughMonth && counts.addedCount + counts.skippedCount > 0) {
        showToast(
          t('categoryEdit.repeatResult', {
            count: counts.addedCount,
            skippedCount: counts.skippedCount,
          }),
        );
      }
      if (draft.month !== month) {
        actions.selectMonth(draft.month);
      }
      closeScreen();
    });
  }

  async function submitFields(fields: CategoryFields) {
    const draft = parseFields(fields);
    if (!draft) {
      return;
    }
    const laterRows = category ? listLaterSeriesRows(categories, category) : [];
    const lastMonth = fields.repeatThroughMonth ?? draft.month;
    const removedCount = laterRows.filter(
      row => row.month < draft.month || row.month > lastMonth,
    ).length;
    const hasEditedTerms = Object.keys(dirtyFields).some(
      field => field !== 'repeatThroughMonth',
    );
    if (removedCount > 0 || (laterRows.length > 0 && hasEditedTerms)) {
      setSeriesEdit({draft, lastMonth, removedCount});
    } else {
      await saveDraft(draft, 'series');
    }
  }

  function deleteCategory(id: string, scope: SeriesScope) {
    return runSave(async () => {
      await actions.deleteCategory(id, scope);
      closeScreen();
    });
  }

  return {
    category,
    seriesEndMonth,
    form,
    discardDialog,
    isSaving,
    seriesEdit,
    closeSeriesPrompt: () => setSeriesEdit(null),
    submitForm: form.handleSubmit(submitFields),
    saveDraft,
    deleteCategory,
  };
}
