import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Text} from '@components/atoms/Text';
import type {WidgetSnapshot} from '@domain/widget/widgetSnapshot';
import {spacing} from '@theme/metrics';
import type {WidgetSize} from '../widgetMetrics';
import {Wallpaper} from './Wallpaper';
import {WidgetPreview} from './WidgetPreview';

/** Larger words would break in the column beside the small widget. */
const MAX_CAPTION_FONT_SCALE = 1.4;

export function WidgetGallery({snapshot}: {snapshot: WidgetSnapshot}) {
  return (
    <Wallpaper>
      <View style={styles.smallSection}>
        <WidgetCaption size="small" />
        <WidgetPreview size="small" snapshot={snapshot} />
      </View>
      {(['medium', 'large'] as const).map(size => (
        <View key={size} style={styles.wideSection}>
          <WidgetCaption size={size} />
          <WidgetPreview size={size} snapshot={snapshot} />
        </View>
      ))}
    </Wallpaper>
  );
}

function WidgetCaption({size}: {size: WidgetSize}) {
  const {t} = useTranslation();
  return (
    <View style={size === 'small' ? styles.sideCaption : styles.topCaption}>
      <Text
        role="heading"
        variant="label"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {t(`widgets.${size}.title`)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {t(`widgets.${size}.content`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  smallSection: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.page,
  },
  wideSection: {gap: 8},
  sideCaption: {flex: 1, gap: 2},
  topCaption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 14,
  },
});
