import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Text} from '@components/atoms/Text';
import {CategoryRow} from '@components/molecules/CategoryRow';
import {RowList} from '@components/molecules/RowList';
import type {CashbackCategory} from '@domain/category/category';
import type {DisplayMode} from '@domain/settings/settings';
import {spacing} from '@theme/metrics';
import {CategoryIconCell} from './CategoryIconCell';
import {CategoryTag} from './CategoryTag';

interface CardCategoriesProps {
  categories: CashbackCategory[];
  displayMode: DisplayMode;
}

/** Defers its props, so that the month switcher and the display mode control render first. */
export function CardCategories(props: CardCategoriesProps) {
  const categories = useDeferredValue(props.categories);
  const displayMode = useDeferredValue(props.displayMode);
  return <CategoryItems categories={categories} displayMode={displayMode} />;
}

// The items hold no state, and index keys let a month change reuse their views.
const CategoryItems = memo(function CategoryItems({
  categories,
  displayMode,
}: CardCategoriesProps) {
  const {t} = useTranslation();
  if (categories.length === 0) {
    return (
      <Text color="textSecondary" style={styles.empty}>
        {t('cards.list.emptyCard')}
      </Text>
    );
  }

  switch (displayMode) {
    case 'list':
      return (
        <RowList>
          {categories.map((category, index) => (
            <CategoryRow key={index} category={category} />
          ))}
        </RowList>
      );
    case 'icons':
      return (
        <View style={styles.icons}>
          {categories.map((category, index) => (
            <CategoryIconCell key={index} category={category} />
          ))}
        </View>
      );
    case 'tags':
      return (
        <View style={styles.tags}>
          {categories.map((category, index) => (
            <CategoryTag key={index} category={category} />
          ))}
        </View>
      );
  }
});

const styles = StyleSheet.create({
  empty: {padding: spacing.page},
  icons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    paddingBottom: spacing.gap,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
});
