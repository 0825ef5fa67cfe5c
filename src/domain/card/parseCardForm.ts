import {
  type FormResult,
  getNameErrorCode,
  type NameErrorCode,
} from '../userData/formResult';
import {type CardDraft, cardDraftSchema} from './card';

/** The text of each field as typed. */
export type CardFormValues = Record<keyof CardDraft, string>;

export interface CardFormErrors {
  name?: NameErrorCode;
  bank?: 'tooLong';
  last4?: 'invalid';
  color?: 'invalid';
  note?: 'tooLong';
}

export function parseCardForm(
  values: CardFormValues,
): FormResult<CardDraft, CardFormErrors> {
  const parsed = cardDraftSchema.safeParse({
    ...values,
    last4: values.last4.trim() || null,
  });
  if (parsed.success) {
    return {isValid: true, draft: parsed.data};
  }

  const errors: CardFormErrors = {};
  for (const issue of parsed.error.issues) {
    const [field] = issue.path;
    if (field === 'name') {
      errors.name = getNameErrorCode(issue);
    } else if (field === 'bank' || field === 'note') {
      errors[field] = 'tooLong';
    } else if (field === 'last4' || field === 'color') {
      errors[field] = 'invalid';
    }
  }
  return {isValid: false, errors};
}
