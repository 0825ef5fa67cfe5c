import {useTranslation} from 'react-i18next';

import {BrandTag} from '@components/atoms/BrandTag';
import {getCategoryIconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';
import {joinDetails} from '@i18n/descriptions';
import {useLanguage} from '@i18n/useLanguage';
import {type MerchantFieldProps, useMerchantValues} from '../useMerchantValues';

export function MerchantPreview({control}: MerchantFieldProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {name, code, category} = useMerchantValues(control);
  const details = joinDetails(
    code && t('mcc.code', {code}),
    category?.name[language],
  );
  return (
    <HeroPanel overline={t('mcc.merchantEdit.overline')}>
      <Text
        variant="headline"
        color={name ? 'onBrand' : 'onBrandSecondary'}
        numberOfLines={3}>
        {name || t('mcc.merchantEdit.namePlaceholder')}
      </Text>
      <BrandTag
        label={details || t('mcc.merchantEdit.noCategory')}
        icon={category ? getCategoryIconName(category.icon) : 'storefront'}
      />
    </HeroPanel>
  );
}
