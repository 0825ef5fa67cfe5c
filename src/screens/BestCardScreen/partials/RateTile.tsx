import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CardSwatch} from '@components/atoms/CardSwatch';
import {getCategoryIconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Panel} from '@components/atoms/Panel';
import {PercentText} from '@components/atoms/PercentText';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import type {BestRateTile} from '@domain/ranking/listBestRates';
import type {Search} from '@hooks/useSearch';
import {joinDetails} from '@i18n/descriptions';
import {describeCardRate} from '@i18n/rankingDescriptions';
import {spacing} from '@theme/metrics';
import {useWindowClass} from '@theme/useWindowClass';

interface RateTileProps {
  tile: BestRateTile;
  onSelect: (search: Search) => void;
}

export const RateTile = memo(function RateTile({
  tile: {label, icon, query, bestMatch},
  onSelect,
}: RateTileProps) {
  const {t} = useTranslation();
  const {isNarrow} = useWindowClass();
  const {card, category} = bestMatch;
  return (
    <Touchable
      label={joinDetails(label, describeCardRate(bestMatch, t))}
      onPress={() => onSelect({query})}
      style={styles.tile}>
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <IconBadge icon={getCategoryIconName(icon)} />
          <PercentText percent={category.percent} variant="headline" />
        </View>
        <Text
          variant={isNarrow ? 'label' : 'rowTitle'}
          numberOfLines={3}
          style={styles.label}>
          {label}
        </Text>
        <View style={styles.card}>
          <CardSwatch color={card.color} width={20} />
          <Text
            variant={isNarrow ? 'small' : 'caption'}
            color="textSecondary"
            numberOfLines={2}>
            {card.name}
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {flex: 1, marginBottom: spacing.gap},
  panel: {flexGrow: 1, gap: 2, padding: spacing.gap},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  label: {flexGrow: 1},
  card: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
