import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {IconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Panel} from '@components/atoms/Panel';
import type {WidgetSnapshot} from '@domain/widget/widgetSnapshot';
import {widgetMetrics, type WidgetSize} from '../widgetMetrics';
import {CardRows} from './CardRows';
import {TopCategoryRows} from './TopCategoryRows';
import {WidgetText} from './WidgetText';

interface WidgetPreviewProps {
  size: WidgetSize;
  snapshot: WidgetSnapshot;
}

/** Draws the current month of `snapshot` as the native widget of `size` does. */
export function WidgetPreview({size, snapshot}: WidgetPreviewProps) {
  const {t} = useTranslation();
  return (
    <Panel
      role="group"
      aria-label={t(`widgets.${size}.title`)}
      style={[
        styles.widget,
        size === 'small' && styles.small,
        {height: widgetMetrics.height[size]},
      ]}>
      {/* The key makes a new snapshot measure its rows again. */}
      <WidgetContent
        key={snapshot.generatedAt}
        size={size}
        snapshot={snapshot}
      />
    </Panel>
  );
}

function WidgetContent({size, snapshot}: WidgetPreviewProps) {
  const {month, cards, topCategories, localizedLabels: labels} = snapshot;
  if (cards.length === 0) {
    return <WidgetMessage icon="credit-card-plus" message={labels.noCards} />;
  }
  if (size === 'small' && topCategories.length === 0) {
    return (
      <WidgetMessage icon="calendar-blank" message={labels.noCategories} />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <WidgetText variant="overline" color="textSecondary">
          {labels.monthNames[dayjs(month).month()]}
        </WidgetText>
        {cards.every(card => card.categories.length === 0) && (
          <WidgetText variant="categoryName" color="primary">
            {labels.noCategories}
          </WidgetText>
        )}
      </View>
      <View role="list">
        {size === 'small' ? (
          <TopCategoryRows categories={topCategories} />
        ) : (
          <CardRows size={size} cards={cards} />
        )}
      </View>
    </>
  );
}

function WidgetMessage({icon, message}: {icon: IconName; message: string}) {
  return (
    <View style={styles.message}>
      <IconBadge icon={icon} />
      <WidgetText variant="message" numberOfLines={3}>
        {message}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    paddingHorizontal: 14,
    paddingTop: widgetMetrics.paddingTop,
    paddingBottom: widgetMetrics.paddingBottom,
  },
  small: {width: widgetMetrics.height.small, paddingHorizontal: 12},
  header: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  message: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10},
});
