import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FieldError} from '@components/atoms/FieldError';
import {getCategoryIconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Panel} from '@components/atoms/Panel';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {listPurchaseCategories} from '@domain/category/listPurchaseCategories';
import {useOverlay} from '@hooks/useOverlay';
import {useLanguage} from '@i18n/useLanguage';
import {spacing} from '@theme/metrics';
import {type MerchantFieldProps, useMerchantValues} from '../useMerchantValues';

/** The merchant's category: read-only while a known code sets it. */
export function CategoryField({control}: MerchantFieldProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'picker'>();
  const {field, fieldState} = useController({control, name: 'categoryKey'});
  const {category, categorySource} = useMerchantValues(control);
  const errorMessage = category ? undefined : fieldState.error?.message;

  function openPicker() {
    openOverlay('picker');
  }

  return (
    <View>
      <Panel>
        {category ? (
          <ListRow
            title={category.name[language]}
            subtitle={t(`mcc.merchantEdit.categorySources.${categorySource}`)}
            leading={<IconBadge icon={getCategoryIconName(category.icon)} />}
            onPress={categorySource === 'code' ? undefined : openPicker}
          />
        ) : (
          <ListRow
            title={t('mcc.merchantEdit.chooseCategory')}
            leading={
              <IconBadge
                icon="shape"
                tone={errorMessage ? 'error' : 'neutral'}
              />
            }
            onPress={openPicker}
          />
        )}
      </Panel>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {overlay === 'picker' && (
        <OptionSheet
          title={t('mcc.merchantEdit.chooseCategory')}
          options={listPurchaseCategories(language).map(option => ({
            value: option.key,
            title: option.name[language],
            leading: <IconBadge icon={getCategoryIconName(option.icon)} />,
          }))}
          selectedValue={category?.key}
          onSelect={field.onChange}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.page, paddingTop: 4},
});
