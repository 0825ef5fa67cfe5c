import {StyleSheet, View} from 'react-native';

import type {WidgetCard} from '@domain/widget/widgetSnapshot';
import {getListHeight} from '../widgetMetrics';
import {CardMarker} from './CardMarker';
import {CategoryChips} from './CategoryChips';
import {WidgetText} from './WidgetText';

/** The large widget's chips are shorter, so that six cards have two lines each. */
const LAYOUTS = {
  medium: {maxCardCount: 3, chipHeight: 24},
  large: {maxCardCount: 6, chipHeight: 20},
};

const ROW_GAP = 5;
const MAX_ROW_HEIGHT = 76;

interface CardRowsProps {
  size: keyof typeof LAYOUTS;
  cards: WidgetCard[];
}

/** Rows share the height equally, so fewer cards show more chips. */
export function CardRows({size, cards}: CardRowsProps) {
  const {maxCardCount, chipHeight} = LAYOUTS[size];
  const visibleCards = cards.slice(0, maxCardCount);
  const height = Math.min(
    getListHeight(size) / visibleCards.length - ROW_GAP,
    MAX_ROW_HEIGHT,
  );

  return visibleCards.map((card, index) => {
    const hasCategories = card.categories.length > 0;
    return (
      <View
        key={index}
        accessible
        role="listitem"
        aria-label={describeWidgetCard(card)}
        style={[styles.row, {height}]}>
        <CardMarker color={card.color} height={24} />
        <View style={hasCategories ? styles.nameColumn : styles.fullName}>
          <WidgetText
            variant="cardName"
            // With two lines allowed, a single long word would break in the middle.
            numberOfLines={card.name.includes(' ') ? 2 : 1}>
            {card.name}
          </WidgetText>
        </View>
        {hasCategories && (
          <CategoryChips
            categories={card.categories}
            chipHeight={chipHeight}
            maxHeight={height}
          />
        )}
      </View>
    );
  });
}

/** Includes the categories that "+N" stands for. */
function describeWidgetCard(card: WidgetCard): string {
  const rates = card.categories.map(
    ({name, percentText}) => `${name} ${percentText}`,
  );
  return [card.name, ...rates].join(', ');
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: ROW_GAP},
  nameColumn: {width: 78},
  fullName: {flex: 1},
});
