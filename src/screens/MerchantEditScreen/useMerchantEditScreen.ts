import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import {
  type MerchantFormErrors,
  type MerchantFormValues,
  parseMerchantForm,
} from '@domain/merchant/parseMerchantForm';
import {resolveMerchantCategory} from '@domain/merchant/resolveMerchantCategory';
import {MAX_NAME_LENGTH} from '@domain/userData/limits';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useEditForm} from '@hooks/useEditForm';
import {useSave} from '@hooks/useSave';
import type {StackParamList} from '@navigation/routes';

export function useMerchantEditScreen(params: StackParamList['MerchantEdit']) {
  const {t} = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const merchant = useAppStore(state =>
    state.merchants.find(({id}) => id === params.merchantId),
  );
  const initialValues = merchant ?? params;
  const {form, showErrors, discardDialog, closeScreen} =
    useEditForm<MerchantFormValues>({
      name: initialValues.name ?? '',
      mccCode: initialValues.mccCode ?? '',
      categoryKey: merchant?.categoryKey ?? null,
    });
  const {isSaving, runSave} = useSave({
    onDuplicateName: message => showErrors([['name', message]]),
  });

  function showMerchantErrors({
    name,
    mccCode,
    categoryKey,
  }: MerchantFormErrors) {
    showErrors([
      [
        'name',
        name && t(`common.textErrors.${name}`, {limit: MAX_NAME_LENGTH}),
      ],
      ['mccCode', mccCode && t('common.errors.fourDigits')],
      ['categoryKey', categoryKey && t('mcc.merchantEdit.categoryError')],
    ]);
  }

  async function saveMerchant(values: MerchantFormValues) {
    const result = parseMerchantForm({
      ...values,
      categoryKey: resolveMerchantCategory(values)?.categoryKey ?? null,
    });
    if (!result.isValid) {
      showMerchantErrors(result.errors);
      return;
    }
    await (merchant
      ? actions.updateMerchant(merchant.id, result.draft)
      : actions.addMerchant(result.draft));
    showToast(t('mcc.merchantEdit.result', {name: result.draft.name}));
    closeScreen();
  }

  async function deleteMerchant(id: string) {
    await actions.deleteMerchant(id);
    closeScreen();
  }

  return {
    merchant,
    form,
    discardDialog,
    isSaving,
    submitForm: form.handleSubmit(values =>
      runSave(() => saveMerchant(values)),
    ),
    deleteMerchant: (id: string) => runSave(() => deleteMerchant(id)),
  };
}
