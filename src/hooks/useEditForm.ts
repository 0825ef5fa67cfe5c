import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
} from 'react-hook-form';

import {useDiscardGuard} from './useDiscardGuard';

/** A form that asks before its changes are discarded. */
export function useEditForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
) {
  const form = useForm<Values>({defaultValues});
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  /** Shows each message beside its field, and focuses the first invalid field. */
  function showErrors(
    messagesByField: [FieldPath<Values>, string | undefined][],
  ) {
    messagesByField
      .filter(([, message]) => message !== undefined)
      .forEach(([field, message], index) =>
        form.setError(field, {message}, {shouldFocus: index === 0}),
      );
  }

  return {form, showErrors, ...discardGuard};
}
