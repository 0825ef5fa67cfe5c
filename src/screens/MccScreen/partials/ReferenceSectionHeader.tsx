import {useTranslation} from 'react-i18next';

import {TextButton} from '@components/atoms/TextButton';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {useAppNavigation} from '@hooks/useAppNavigation';
import type {ReferenceSection} from '../useReferenceSections';

export function ReferenceSectionHeader({section}: {section: ReferenceSection}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  switch (section.key) {
    case 'savedMerchants':
      return (
        <SectionHeader
          title={t('mcc.merchants.saved')}
          accessory={
            <TextButton
              label={t('mcc.merchants.addAnother')}
              onPress={() => navigation.navigate('MerchantEdit', {})}
            />
          }
        />
      );
    case 'categories':
      return <SectionHeader title={t('mcc.browse')} />;
    case 'foundMerchants':
      return <SectionHeader title={t('mcc.merchants.found')} />;
    case 'codes':
      return (
        <SectionHeader
          title={t('mcc.codeCount', {count: section.data.length})}
        />
      );
  }
}
