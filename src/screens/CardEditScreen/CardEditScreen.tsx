import {useTranslation} from 'react-i18next';

import {FormTextField} from '@components/molecules/FormTextField';
import {DeleteDialog} from '@components/organisms/DeleteDialog';
import {FormScreenLayout} from '@components/templates/FormScreenLayout';
import {useOverlay} from '@hooks/useOverlay';
import type {StackScreenProps} from '@navigation/routes';
import {CardPreview} from './partials/CardPreview';
import {ColorField} from './partials/ColorField';
import {useCardEditScreen} from './useCardEditScreen';

export function CardEditScreen({
  navigation,
  route,
}: StackScreenProps<'CardEdit'>) {
  const {t} = useTranslation();
  const {cardId} = route.params;
  const {
    card,
    categoryCount,
    form,
    discardDialog,
    isSaving,
    submitForm,
    deleteCard,
  } = useCardEditScreen(cardId);
  const {overlay, openOverlay, closeOverlay} = useOverlay<'delete'>();
  const {control, setFocus} = form;

  return (
    <FormScreenLayout
      title={t(cardId ? 'cards.edit.editTitle' : 'cards.edit.newTitle')}
      deleteButton={
        card && {
          label: t('cards.edit.delete'),
          onPress: () => openOverlay('delete'),
        }
      }
      discardDialog={discardDialog}
      isSaving={isSaving}
      onSave={submitForm}
      onBack={() => navigation.goBack()}>
      <CardPreview control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bank')}
      />
      <FormTextField
        control={control}
        name="bank"
        label={t('cards.edit.bank')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('last4')}
      />
      <FormTextField
        control={control}
        name="last4"
        label={t('cards.edit.last4')}
        autoComplete="off"
        inputMode="numeric"
        inputAccessoryViewButtonLabel={t('common.done')}
        enterKeyHint="done"
      />
      <ColorField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        multiline
      />
      {card && overlay === 'delete' && (
        <DeleteDialog
          title={t('common.deleteTitle', {name: card.name})}
          message={t('cards.edit.deleteMessage', {count: categoryCount})}
          onConfirm={() => deleteCard(card.id)}
          onClose={closeOverlay}
        />
      )}
    </FormScreenLayout>
  );
}
