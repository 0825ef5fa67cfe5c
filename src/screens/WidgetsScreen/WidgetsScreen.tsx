import {useTranslation} from 'react-i18next';

import {Text} from '@components/atoms/Text';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {useAppStore} from '@hooks/useAppStore';
import type {StackScreenProps} from '@navigation/routes';
import {SetupSteps} from './partials/SetupSteps';
import {WidgetGallery} from './partials/WidgetGallery';

export function WidgetsScreen({navigation}: StackScreenProps<'Widgets'>) {
  const {t} = useTranslation();
  const snapshot = useAppStore(state => state.widgetSnapshot);
  return (
    <StackScreenLayout
      title={t('widgets.title')}
      onBack={() => navigation.goBack()}>
      <Text color="textSecondary">{t('widgets.intro')}</Text>
      <WidgetGallery snapshot={snapshot} />
      <SectionHeader title={t('widgets.steps.title')} />
      <SetupSteps />
      <Notice
        icon="swap-vertical"
        message={t('widgets.orderHint')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Cards'})}
      />
    </StackScreenLayout>
  );
}
