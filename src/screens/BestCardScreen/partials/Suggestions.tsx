import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '@components/atoms/Chip';
import {getCategoryIconName} from '@components/atoms/Icon';
import {ChipScroller} from '@components/molecules/ChipScroller';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {findMatchedSynonym} from '@domain/ranking/query/findMatchedSynonym';
import type {Ranking} from '@domain/ranking/rankCards';
import type {Search} from '@hooks/useSearch';
import {useLanguage} from '@i18n/useLanguage';

/** Leaves the ranked list in view below wrapped chips. */
const MAX_CHIP_COUNT = 5;

interface SuggestionsProps {
  query: string;
  ranking: Ranking;
  onSelect: (search: Search) => void;
}

/** Completions of the query: one scrolling row, or wrapped when the answer depends on the choice. */
export function Suggestions({
  query,
  ranking: {suggestions, isAmbiguous},
  onSelect,
}: SuggestionsProps) {
  const {t} = useTranslation();
  const language = useLanguage();

  function getLabel(kind: PurchaseKind): string {
    const name = kind.name[language];
    const synonym = findMatchedSynonym(query, kind, language);
    return synonym ? `${name} (${synonym.toLowerCase()})` : name;
  }

  if (suggestions.length === 0) {
    return null;
  }
  const chips = suggestions
    .slice(0, MAX_CHIP_COUNT)
    .map(kind => (
      <Chip
        key={kind.id}
        label={getLabel(kind)}
        icon={
          kind.type === 'merchant'
            ? 'storefront'
            : getCategoryIconName(kind.standardCategory?.icon ?? '')
        }
        onPress={() => onSelect({query: kind.name[language], kind})}
      />
    ));
  return isAmbiguous ? (
    <>
      <SectionHeader title={t('bestCard.ambiguous')} />
      <View style={styles.chips}>{chips}</View>
    </>
  ) : (
    <ChipScroller>{chips}</ChipScroller>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
