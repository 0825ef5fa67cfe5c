import {StyleSheet, View} from 'react-native';

import type {WidgetTopCategory} from '@domain/widget/widgetSnapshot';
import {widgetMetrics} from '../widgetMetrics';
import {CardMarker} from './CardMarker';
import {CategoryLabel} from './CategoryLabel';
import {FirstFittingLayout} from './FirstFittingLayout';
import {WidgetText} from './WidgetText';

const ROW_HEIGHT = 30;

/** When one row is too long for "category % · card", every card name gets its own line. */
export function TopCategoryRows({
  categories,
}: {
  categories: WidgetTopCategory[];
}) {
  return (
    <FirstFittingLayout
      layoutCount={2}
      maxHeight={categories.length * ROW_HEIGHT}
      renderLayout={layoutIndex =>
        categories.map((category, index) => (
          <TopCategoryRow
            key={index}
            category={category}
            isStacked={layoutIndex > 0}
          />
        ))
      }
    />
  );
}

interface TopCategoryRowProps {
  category: WidgetTopCategory;
  isStacked: boolean;
}

function TopCategoryRow({category, isStacked}: TopCategoryRowProps) {
  const {name, percentText, cardName, cardColor} = category;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name} ${percentText}, ${cardName}`}
      style={styles.row}>
      <CardMarker color={cardColor} height={20} />
      <View style={isStacked ? styles.stacked : styles.inline}>
        <CategoryLabel category={category} />
        <WidgetText
          variant={isStacked ? 'smallCaption' : 'caption'}
          color="textSecondary">
          {isStacked ? cardName : `· ${cardName}`}
        </WidgetText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5},
  // A row that wraps exceeds ROW_HEIGHT, which selects the stacked layout.
  inline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 3,
    paddingVertical: (ROW_HEIGHT - widgetMetrics.lineHeight) / 2,
  },
  stacked: {flex: 1, height: ROW_HEIGHT, justifyContent: 'center'},
});
