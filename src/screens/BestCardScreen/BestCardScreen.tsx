import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Text} from '@components/atoms/Text';
import {SearchField} from '@components/molecules/SearchField';
import {
  TAB_SCROLL_PROPS,
  TabScreenLayout,
} from '@components/templates/TabScreenLayout';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {EmptyMonth} from './partials/EmptyMonth';
import {NoCards} from './partials/NoCards';
import {RateTileGrid} from './partials/RateTileGrid';
import {SearchResult} from './partials/SearchResult';
import {useBestCardScreen} from './useBestCardScreen';

export function BestCardScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {
    month,
    hasCards,
    hasCategories,
    bestRates,
    query,
    setQuery,
    selectSearch,
    result,
    resultQuery,
  } = useBestCardScreen();

  function renderContent() {
    if (hasCards && result) {
      return (
        <SearchResult
          query={resultQuery}
          ranking={result}
          onSelect={selectSearch}
        />
      );
    }
    return hasCategories ? (
      <RateTileGrid bestRates={bestRates} onSelect={selectSearch} />
    ) : (
      <ScrollView {...TAB_SCROLL_PROPS}>
        {hasCards ? <EmptyMonth /> : <NoCards />}
      </ScrollView>
    );
  }

  return (
    <TabScreenLayout
      title={t('common.tabs.BestCard')}
      accessory={
        <Text color="textSecondary">{formatMonthYear(month, language)}</Text>
      }
      toolbar={
        hasCards && (
          <SearchField
            label={t('bestCard.searchLabel')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }>
      {renderContent()}
    </TabScreenLayout>
  );
}
