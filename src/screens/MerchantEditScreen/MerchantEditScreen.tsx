import {useTranslation} from 'react-i18next';

import {FormTextField} from '@components/molecules/FormTextField';
import {DeleteDialog} from '@components/organisms/DeleteDialog';
import {FormScreenLayout} from '@components/templates/FormScreenLayout';
import {useOverlay} from '@hooks/useOverlay';
import type {StackScreenProps} from '@navigation/routes';
import {CategoryField} from './partials/CategoryField';
import {CodeHint} from './partials/CodeHint';
import {MerchantPreview} from './partials/MerchantPreview';
import {useMerchantEditScreen} from './useMerchantEditScreen';

export function MerchantEditScreen({
  navigation,
  route: {params},
}: StackScreenProps<'MerchantEdit'>) {
  const {t} = useTranslation();
  const {merchant, form, discardDialog, isSaving, submitForm, deleteMerchant} =
    useMerchantEditScreen(params);
  const {overlay, openOverlay, closeOverlay} = useOverlay<'delete'>();
  const {control, setFocus} = form;

  return (
    <FormScreenLayout
      title={t(
        params.merchantId
          ? 'mcc.merchantEdit.editTitle'
          : 'mcc.merchantEdit.newTitle',
      )}
      deleteButton={
        merchant && {
          label: t('mcc.merchantEdit.delete'),
          onPress: () => openOverlay('delete'),
        }
      }
      discardDialog={discardDialog}
      isSaving={isSaving}
      onSave={submitForm}
      onBack={() => navigation.goBack()}>
      <MerchantPreview control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('mccCode')}
      />
      <FormTextField
        control={control}
        name="mccCode"
        label={t('mcc.merchantEdit.code')}
        autoComplete="off"
        inputMode="numeric"
        inputAccessoryViewButtonLabel={t('common.done')}
        enterKeyHint="done"
      />
      <CodeHint control={control} />
      <CategoryField control={control} />
      {merchant && overlay === 'delete' && (
        <DeleteDialog
          title={t('common.deleteTitle', {name: merchant.name})}
          message={t('mcc.merchantEdit.deleteMessage')}
          onConfirm={() => deleteMerchant(merchant.id)}
          onClose={closeOverlay}
        />
      )}
    </FormScreenLayout>
  );
}
