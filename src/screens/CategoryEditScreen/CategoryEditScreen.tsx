import {useTranslation} from 'react-i18next';

import {DeleteCategoryPrompt} from '@components/organisms/DeleteCategoryPrompt';
import {FormScreenLayout} from '@components/templates/FormScreenLayout';
import {useOverlay} from '@hooks/useOverlay';
import type {StackScreenProps} from '@navigation/routes';
import {CategoryForm} from './partials/CategoryForm';
import {SeriesEditPrompt} from './partials/SeriesEditPrompt';
import {useCategoryEditScreen} from './useCategoryEditScreen';

export function CategoryEditScreen({
  navigation,
  route: {params},
}: StackScreenProps<'CategoryEdit'>) {
  const {t} = useTranslation();
  const {
    category,
    seriesEndMonth,
    form,
    discardDialog,
    isSaving,
    seriesEdit,
    closeSeriesPrompt,
    submitForm,
    saveDraft,
    deleteCategory,
  } = useCategoryEditScreen(params);
  const {overlay, openOverlay, closeOverlay} = useOverlay<'delete'>();

  return (
    <FormScreenLayout
      title={t(
        params.categoryId ? 'categoryEdit.editTitle' : 'categoryEdit.newTitle',
      )}
      deleteButton={
        category && {
          label: t('categoryEdit.delete'),
          onPress: () => openOverlay('delete'),
        }
      }
      discardDialog={discardDialog}
      isSaving={isSaving}
      onSave={submitForm}
      onBack={() => navigation.goBack()}>
      <CategoryForm form={form} cardId={params.cardId} />
      {seriesEdit && (
        <SeriesEditPrompt
          edit={seriesEdit}
          onConfirm={saveDraft}
          onClose={closeSeriesPrompt}
        />
      )}
      {category && overlay === 'delete' && (
        <DeleteCategoryPrompt
          category={category}
          seriesEndMonth={seriesEndMonth}
          onConfirm={scope => deleteCategory(category.id, scope)}
          onClose={closeOverlay}
        />
      )}
    </FormScreenLayout>
  );
}
