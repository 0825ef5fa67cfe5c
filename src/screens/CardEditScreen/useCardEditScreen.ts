import {useTranslation} from 'react-i18next';

import {pickUnusedCardColor} from '@domain/card/cardColors';
import {
  type CardFormErrors,
  type CardFormValues,
  parseCardForm,
} from '@domain/card/parseCardForm';
import {MAX_CARD_NOTE_LENGTH, MAX_NAME_LENGTH} from '@domain/userData/limits';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useCard} from '@hooks/useCard';
import {useEditForm} from '@hooks/useEditForm';
import {useSave} from '@hooks/useSave';

export function useCardEditScreen(cardId: string | undefined) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useActions();
  const {isSaving, runSave} = useSave();
  const card = useCard(cardId);
  const unusedColor = useAppStore(state => pickUnusedCardColor(state.cards));
  const categoryCount = useAppStore(
    state =>
      state.categories.filter(category => category.cardId === cardId).length,
  );
  const {form, showErrors, discardDialog, closeScreen} =
    useEditForm<CardFormValues>({
      name: card?.name ?? '',
      bank: card?.bank ?? '',
      last4: card?.last4 ?? '',
      color: card?.color ?? unusedColor,
      note: card?.note ?? '',
    });

  function showCardErrors({name, bank, last4, note}: CardFormErrors) {
    showErrors([
      [
        'name',
        name && t(`common.textErrors.${name}`, {limit: MAX_NAME_LENGTH}),
      ],
      [
        'bank',
        bank && t('common.textErrors.tooLong', {limit: MAX_NAME_LENGTH}),
      ],
      ['last4', last4 && t('common.errors.fourDigits')],
      [
        'note',
        note && t('common.textErrors.tooLong', {limit: MAX_CARD_NOTE_LENGTH}),
      ],
    ]);
  }

  async function saveCard(values: CardFormValues) {
    const result = parseCardForm(values);
    if (!result.isValid) {
      showCardErrors(result.errors);
    } else if (cardId === undefined) {
      const {id} = await actions.addCard(result.draft);
      closeScreen(() => navigation.replace('CardDetail', {cardId: id}));
    } else {
      await actions.updateCard(cardId, result.draft);
      closeScreen();
    }
  }

  async function deleteCard(id: string) {
    await actions.deleteCard(id);
    closeScreen(() => navigation.popToTop());
  }

  return {
    card,
    categoryCount,
    form,
    discardDialog,
    isSaving,
    submitForm: form.handleSubmit(values => runSave(() => saveCard(values))),
    deleteCard: (id: string) => runSave(() => deleteCard(id)),
  };
}
