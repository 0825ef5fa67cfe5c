import {StyleSheet, View} from 'react-native';

import type {Card} from '@domain/card/card';
import {formatLast4} from '@i18n/descriptions';
import {pickTextColor} from '@theme/contrast';
import {radii, spacing} from '@theme/metrics';
import {CardSurface} from '../atoms/CardSurface';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';

interface CardFaceProps {
  card: Pick<Card, 'name' | 'bank' | 'last4' | 'color'>;
}

export function CardFace({card}: CardFaceProps) {
  const textStyle = {color: pickTextColor(card.color)};
  return (
    <CardSurface
      accessible
      color={card.color}
      patternRadius={156}
      style={styles.face}>
      <View style={styles.row}>
        <Text variant="rowTitle" numberOfLines={4} style={textStyle}>
          {card.bank}
        </Text>
        <Icon name="contactless-payment" size={28} style={textStyle} />
      </View>
      <View style={[styles.row, styles.bottomRow]}>
        <Text variant="headline" numberOfLines={4} style={textStyle}>
          {card.name}
        </Text>
        {card.last4 ? (
          <Text variant="rowTitle" style={[styles.last4, textStyle]}>
            {formatLast4(card.last4)}
          </Text>
        ) : null}
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 152,
    justifyContent: 'space-between',
    gap: spacing.gap,
    padding: 20,
    borderRadius: radii.panel,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  bottomRow: {flexWrap: 'wrap', alignItems: 'baseline', rowGap: 4},
  last4: {fontVariant: ['tabular-nums']},
});
