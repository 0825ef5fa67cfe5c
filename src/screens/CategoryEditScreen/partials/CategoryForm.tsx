import {memo} from 'react';
import {FormProvider, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@components/molecules/FormTextField';
import type {CategoryFields} from '../categoryFields';
import {MccField} from './MccField';
import {NameSuggestions} from './NameSuggestions';
import {PercentField} from './PercentField';
import {PickerFields} from './PickerFields';

interface CategoryFormProps {
  form: UseFormReturn<CategoryFields>;
  cardId: string;
}

/** Each field subscribes to its own state, so a keystroke that makes the form dirty renders no other. */
export const CategoryForm = memo(function CategoryForm({
  form,
  cardId,
}: CategoryFormProps) {
  const {t} = useTranslation();
  return (
    <FormProvider {...form}>
      <PercentField cardId={cardId} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        enterKeyHint="done"
      />
      <NameSuggestions />
      <PickerFields />
      <MccField />
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('categoryEdit.notePlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
    </FormProvider>
  );
});
