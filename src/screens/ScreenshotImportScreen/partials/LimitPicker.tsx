import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, ScrollView, StyleSheet} from 'react-native';

import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {radii, sizes, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const OPTION_WIDTH = 52;
const OPTION_GAP = 8;

interface LimitPickerProps {
  maxLimit: number;
  selectedLimit: number | null;
  onSelect: (limit: number) => void;
}

/** The numbers from 1 to `maxLimit`, scrolling from edge to edge of a hero panel. */
export const LimitPicker = memo(function LimitPicker({
  maxLimit,
  selectedLimit,
  onSelect,
}: LimitPickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const limits = Array.from({length: maxLimit}, (_, index) => index + 1);

  function revealSelectedLimit({nativeEvent}: LayoutChangeEvent) {
    const selectedEnd =
      2 * spacing.hero + (selectedLimit ?? 0) * (OPTION_WIDTH + OPTION_GAP);
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedEnd - nativeEvent.layout.width),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={revealSelectedLimit}
      style={styles.scrollView}
      contentContainerStyle={styles.options}>
      {limits.map(limit => {
        const isSelected = limit === selectedLimit;
        const backgroundColor = isSelected
          ? colors.accent
          : colors.brandOverlay;
        return (
          <Touchable
            key={limit}
            role="radio"
            label={t('screenshot.help.option', {limit})}
            aria-checked={isSelected}
            onPress={() => onSelect(limit)}
            style={[styles.option, {backgroundColor}]}>
            <Text
              variant="rowTitle"
              color={isSelected ? 'onAccent' : 'onBrand'}>
              {limit}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -spacing.hero},
  options: {gap: OPTION_GAP, paddingHorizontal: spacing.hero},
  option: {
    width: OPTION_WIDTH,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
