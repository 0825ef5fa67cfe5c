import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type RenderItem,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';

import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import type {Card} from '@domain/card/card';
import {CardListFooter} from './CardListFooter';
import {CardListHeader} from './CardListHeader';
import {CardListItem} from './CardListItem';

/** Movement below this distance scrolls the list instead of starting its pan gesture. */
const DRAG_ACTIVATION_DISTANCE = 16;

interface CardListProps {
  cards: Card[];
  onMoveCard: (fromIndex: number, toIndex: number) => void;
}

export function CardList({cards, onMoveCard}: CardListProps) {
  const renderCard = useCallback<RenderItem<Card>>(
    ({item, drag, isActive, getIndex}) => (
      <ScaleDecorator activeScale={1.03}>
        <CardListItem
          card={item}
          isLifted={isActive}
          onLongPress={drag}
          onMove={offset => {
            const index = getIndex() ?? 0;
            onMoveCard(index, index + offset);
          }}
        />
      </ScaleDecorator>
    ),
    [onMoveCard],
  );

  return (
    <DraggableFlatList
      {...TAB_SCROLL_PROPS}
      data={cards}
      keyExtractor={card => card.id}
      renderItem={renderCard}
      initialNumToRender={5}
      windowSize={5}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({from, to}) => onMoveCard(from, to)}
      ListHeaderComponent={CardListHeader}
      ListFooterComponent={CardListFooter}
      containerStyle={styles.list}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
