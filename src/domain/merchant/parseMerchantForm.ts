import {
  type FormResult,
  getNameErrorCode,
  type NameErrorCode,
} from '../userData/formResult';
import {type MerchantDraft, merchantDraftSchema} from './merchant';

/** `name` and `mccCode` are as typed. `categoryKey` is null until one is chosen. */
export interface MerchantFormValues {
  name: string;
  mccCode: string;
  categoryKey: string | null;
}

export interface MerchantFormErrors {
  name?: NameErrorCode;
  mccCode?: 'invalid';
  categoryKey?: 'required';
}

export function parseMerchantForm(
  values: MerchantFormValues,
): FormResult<MerchantDraft, MerchantFormErrors> {
  const parsed = merchantDraftSchema.safeParse({
    ...values,
    mccCode: values.mccCode.trim() || null,
  });
  if (parsed.success) {
    return {isValid: true, draft: parsed.data};
  }

  const errors: MerchantFormErrors = {};
  for (const issue of parsed.error.issues) {
    const [field] = issue.path;
    if (field === 'name') {
      errors.name = getNameErrorCode(issue);
    } else if (field === 'mccCode') {
      errors.mccCode = 'invalid';
    } else if (field === 'categoryKey') {
      errors.categoryKey = 'required';
    }
  }
  return {isValid: false, errors};
}
