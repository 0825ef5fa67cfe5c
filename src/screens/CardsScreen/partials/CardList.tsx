import {memo, useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type RenderItem,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';

import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import type {Card} from '@domain/card/card';
import {useCardOrder} from '../useCardOrder';
import {CardListFooter} from './CardListFooter';
import {CardListHeader} from './CardListHeader';
import {CardListItem} from './CardListItem';

/** Movement below this distance scrolls the list instead of starting its pan gesture. */
const DRAG_ACTIVATION_DISTANCE = 16;

/** Its items select the month and the display mode, so a change of either leaves the list alone. */
export const CardList = memo(function CardList() {
  const {cards, moveCard} = useCardOrder();
  // On a phone the list keeps a cell's drag offset until the keys change, so
  // every drop changes them, including one that keeps the order.
  const [dropCount, setDropCount] = useState(0);
  const items = useMemo(
    () => cards.map(card => ({card, key: `${card.id}:${dropCount}`})),
    [cards, dropCount],
  );

  const renderCard = useCallback<RenderItem<{card: Card; key: string}>>(
    ({item, drag, isActive, getIndex}) => (
      <ScaleDecorator activeScale={1.03}>
        <CardListItem
          card={item.card}
          isLifted={isActive}
          onLongPress={drag}
          onMove={offset => {
            const index = getIndex() ?? 0;
            void moveCard(index, index + offset);
          }}
        />
      </ScaleDecorator>
    ),
    [moveCard],
  );

  return (
    <DraggableFlatList
      {...TAB_SCROLL_PROPS}
      data={items}
      keyExtractor={item => item.key}
      renderItem={renderCard}
      initialNumToRender={5}
      windowSize={5}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({from, to}) => {
        setDropCount(dropCount + 1);
        void moveCard(from, to);
      }}
      ListHeaderComponent={CardListHeader}
      ListFooterComponent={CardListFooter}
      containerStyle={styles.list}
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: {flex: 1},
});
