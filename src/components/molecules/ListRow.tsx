import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '@theme/colors';
import {sizes, spacing} from '@theme/metrics';
import {useWindowClass} from '@theme/useWindowClass';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable, type TouchableProps} from '../atoms/Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-busy' | 'aria-checked' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  accessibilityLabel,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const {isVeryNarrow} = useWindowClass();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant={isVeryNarrow ? 'label' : 'rowTitle'}
            color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textSecondary">{value}</Text> : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={
        accessibilityLabel ??
        [title, subtitle, value].filter(Boolean).join(', ')
      }
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}>
      {content}
      {trailing ?? (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 8,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  titles: {maxWidth: '100%'},
});
