import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import type {BestRates} from '@domain/ranking/listBestRates';
import type {Search} from '@hooks/useSearch';
import {spacing} from '@theme/metrics';
import {useWindowClass} from '@theme/useWindowClass';
import {MissingCardsNotice} from './MissingCardsNotice';
import {RateTile} from './RateTile';
import {RateTileFooter} from './RateTileFooter';

interface RateTileGridProps {
  bestRates: BestRates;
  onSelect: (search: Search) => void;
}

export const RateTileGrid = memo(function RateTileGrid({
  bestRates: {tiles, baseRate},
  onSelect,
}: RateTileGridProps) {
  const columnCount = useWindowClass().isVeryNarrow ? 1 : 2;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      {...TAB_SCROLL_PROPS}
      data={tiles}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={6}
      renderItem={({item}) => <RateTile tile={item} onSelect={onSelect} />}
      ListHeaderComponent={<MissingCardsNotice style={styles.notice} />}
      ListFooterComponent={
        <RateTileFooter baseRate={baseRate} onSelect={onSelect} />
      }
    />
  );
});

const styles = StyleSheet.create({
  notice: {marginBottom: spacing.gap},
  row: {gap: spacing.gap},
});
