import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isEarning, type Match} from '@domain/ranking/match';
import {joinDetails} from '@i18n/descriptions';
import {describeCardRate, describeMatch} from '@i18n/rankingDescriptions';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {CardSwatch} from '../atoms/CardSwatch';
import {PercentText} from '../atoms/PercentText';
import {ListRow} from './ListRow';

interface MatchRowProps {
  match: Match;
  isBest?: boolean;
  onPress: (match: Match) => void;
}

/** A ranked card with its reason, dimmed unless the purchase should earn its rate. */
export function MatchRow({match, isBest = false, onPress}: MatchRowProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {card, category} = match;
  const isDimmed = !isEarning(match);
  const description = describeMatch(match, t);
  return (
    <ListRow
      title={card.name}
      titleColor={isDimmed ? 'textSecondary' : 'text'}
      subtitle={description}
      accessibilityLabel={joinDetails(
        describeCardRate(match, t),
        isBest && t('bestCard.best'),
        description,
      )}
      leading={
        <View style={isDimmed && styles.dimmed}>
          <CardSwatch color={card.color} />
        </View>
      }
      trailing={
        isBest ? (
          <View style={[styles.bestRate, {backgroundColor: colors.accent}]}>
            <PercentText percent={category.percent} color="onAccent" />
          </View>
        ) : (
          <PercentText
            percent={category.percent}
            color={isDimmed ? 'textSecondary' : 'text'}
          />
        )
      }
      onPress={() => onPress(match)}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.45},
  bestRate: {
    marginRight: -4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.badge,
  },
});
