import {useTranslation} from 'react-i18next';

import type {CashbackCategory, CategoryDraft} from '@domain/category/category';
import {parseCategoryForm} from '@domain/category/parseCategoryForm';
import type {MonthKey} from '@domain/month/month';
import {
  MAX_CATEGORY_NOTE_LENGTH,
  MAX_NAME_LENGTH,
} from '@domain/userData/limits';
import {useEditForm} from '@hooks/useEditForm';
import {formatDecimal} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {addMccText} from './addMccText';
import {
  type CategoryFields,
  EMPTY_CATEGORY_FIELDS,
  getMccList,
} from './categoryFields';
import {useNameDefaults} from './useNameDefaults';

interface CategoryFormOptions {
  cardId: string;
  month: MonthKey;
  /** Undefined for a new category. */
  category: CashbackCategory | undefined;
  seriesEndMonth: MonthKey | null;
}

export function useCategoryForm({
  cardId,
  month,
  category,
  seriesEndMonth,
}: CategoryFormOptions) {
  const {t} = useTranslation();
  const language = useLanguage();
  const editForm = useEditForm<CategoryFields>({
    ...EMPTY_CATEGORY_FIELDS,
    month,
    ...(category && {
      name: category.name,
      percent: formatDecimal(category.percent, language),
      icon: category.icon,
      mccList: getMccList(category),
      repeatThroughMonth: seriesEndMonth,
      status: category.status,
      note: category.note ?? '',
    }),
  });
  useNameDefaults(editForm.form, {cardId, isEnabled: !category});

  /** Returns the draft, or shows the errors and returns null. */
  function parseFields(fields: CategoryFields): CategoryDraft | null {
    const {mccList, errorMessage: mccError} = addMccText(
      fields.mccList,
      fields.mccText,
      t,
    );
    const result = parseCategoryForm({...fields, ...mccList, cardId});
    const {percent, name, note} = result.isValid ? {} : result.errors;
    editForm.showErrors([
      ['percent', percent && t(`common.percentErrors.${percent}`)],
      [
        'name',
        name && t(`common.textErrors.${name}`, {limit: MAX_NAME_LENGTH}),
      ],
      ['mccText', mccError],
      [
        'note',
        note &&
          t('common.textErrors.tooLong', {limit: MAX_CATEGORY_NOTE_LENGTH}),
      ],
    ]);
    return result.isValid && !mccError ? result.draft : null;
  }

  return {...editForm, parseFields};
}
