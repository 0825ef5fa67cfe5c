import {useTranslation} from 'react-i18next';

import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {StackScreenProps} from '@navigation/routes';
import {AppSummary} from './partials/AppSummary';
import {LicenseList} from './partials/LicenseList';
import {PrivacyPolicy} from './partials/PrivacyPolicy';

export function AboutScreen({navigation}: StackScreenProps<'About'>) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout
      title={t('settings.about.title')}
      onBack={() => navigation.goBack()}>
      <AppSummary />
      <SectionHeader title={t('settings.privacy.title')} />
      <PrivacyPolicy />
      <SectionHeader title={t('settings.licenses.title')} />
      <LicenseList />
    </StackScreenLayout>
  );
}
