import {useTranslation} from 'react-i18next';

import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {ExcludedCodeNotice} from '@components/molecules/ExcludedCodeNotice';
import {RankingRows} from '@components/molecules/RankingRows';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {useResultNavigation} from '@hooks/useResultNavigation';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import type {StackScreenProps} from '@navigation/routes';
import {AddCodeButton} from './partials/AddCodeButton';
import {CodeMerchants} from './partials/CodeMerchants';
import {CodePanel} from './partials/CodePanel';
import {useMccDetailScreen} from './useMccDetailScreen';

export function MccDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MccDetail'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {openMatch} = useResultNavigation();
  const {code} = route.params;
  const {month, kind, ranking, acceptingCategories, merchantKinds} =
    useMccDetailScreen(code);

  return (
    <StackScreenLayout
      title={t('mcc.detail.title')}
      onBack={() => navigation.goBack()}>
      <CodePanel kind={kind} />
      <ExcludedCodeNotice kind={kind} />
      <SectionHeader
        title={t('mcc.detail.yourCards')}
        variant="heading"
        accessory={
          <Text variant="caption" color="textSecondary">
            {formatMonthYear(month, language)}
          </Text>
        }
      />
      <Panel>
        <RankingRows ranking={ranking} onPress={openMatch} />
      </Panel>
      {acceptingCategories.length > 0 && (
        <AddCodeButton code={code} categories={acceptingCategories} />
      )}
      <CodeMerchants code={code} merchantKinds={merchantKinds} />
      <Disclaimer />
    </StackScreenLayout>
  );
}
