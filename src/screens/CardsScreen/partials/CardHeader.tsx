import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {CardSurface} from '@components/atoms/CardSurface';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import type {Card} from '@domain/card/card';
import {describeCard} from '@i18n/descriptions';
import {pickTextColor} from '@theme/contrast';
import {radii, spacing} from '@theme/metrics';

export const CardHeader = memo(function CardHeader({card}: {card: Card}) {
  const textStyle = {color: pickTextColor(card.color)};
  const description = describeCard(card);
  return (
    <CardSurface color={card.color} patternRadius={144} style={styles.header}>
      <View style={styles.titles}>
        <Text variant="rowTitle" style={textStyle}>
          {card.name}
        </Text>
        {description !== '' && (
          <Text variant="caption" style={textStyle}>
            {description}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={24} style={textStyle} />
    </CardSurface>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  titles: {flex: 1},
});
