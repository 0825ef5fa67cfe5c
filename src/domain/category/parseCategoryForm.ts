import {
  type FormResult,
  getNameErrorCode,
  type NameErrorCode,
} from '../userData/formResult';
import {type CategoryDraft, categoryDraftSchema} from './category';
import {parsePercent, type PercentErrorCode} from './parsePercent';

/** `name`, `percent` and `note` are as typed; the other fields come from pickers. */
interface CategoryFormValues extends Omit<CategoryDraft, 'percent' | 'note'> {
  percent: string;
  note: string;
}

interface CategoryFormErrors {
  cardId?: 'required';
  name?: NameErrorCode;
  percent?: PercentErrorCode;
  mccCodes?: 'tooMany';
  note?: 'tooLong';
}

export function parseCategoryForm(
  values: CategoryFormValues,
): FormResult<CategoryDraft, CategoryFormErrors> {
  const percentResult = parsePercent(values.percent);
  const parsed = categoryDraftSchema.safeParse({
    ...values,
    // Zero fails the schema without aborting its check of the chip limit.
    percent: percentResult.isValid ? percentResult.percent : 0,
  });
  if (parsed.success) {
    return {isValid: true, draft: parsed.data};
  }

  const errors: CategoryFormErrors = percentResult.isValid
    ? {}
    : {percent: percentResult.error};
  for (const issue of parsed.error.issues) {
    const [field] = issue.path;
    if (field === 'cardId') {
      errors.cardId = 'required';
    } else if (field === 'name') {
      errors.name = getNameErrorCode(issue);
    } else if (field === 'mccCodes') {
      errors.mccCodes = 'tooMany';
    } else if (field === 'note') {
      errors.note = 'tooLong';
    }
  }
  return {isValid: false, errors};
}
