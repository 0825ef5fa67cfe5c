import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {WidgetCategory} from '@domain/widget/widgetSnapshot';
import {WidgetText} from './WidgetText';

interface CategoryLabelProps {
  category: WidgetCategory;
  style?: StyleProp<ViewStyle>;
}

/** "Cafes 7%". A long name is truncated, and the percentage never is. */
export function CategoryLabel({category, style}: CategoryLabelProps) {
  return (
    <View style={[styles.label, style]}>
      <WidgetText variant="categoryName">{category.name}</WidgetText>
      <WidgetText variant="percent" color="primary">
        {category.percentText}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '100%', flexShrink: 1, flexDirection: 'row', gap: 3},
});
