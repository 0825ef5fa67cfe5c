import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {CardSwatch} from '@components/atoms/CardSwatch';
import {Chip} from '@components/atoms/Chip';
import {PercentText} from '@components/atoms/PercentText';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {HeroPanel} from '@components/molecules/HeroPanel';
import type {Match} from '@domain/ranking/match';
import {describeCard, joinDetails} from '@i18n/descriptions';
import {describeCardRate, describeMatch} from '@i18n/rankingDescriptions';
import {sizes, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useWindowClass} from '@theme/useWindowClass';

interface PayWithPanelProps {
  match: Match;
  onOpenCategory: (match: Match) => void;
  onLimitReached: (match: Match) => void;
}

export function PayWithPanel({
  match,
  onOpenCategory,
  onLimitReached,
}: PayWithPanelProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isNarrow} = useWindowClass();
  const {card, category, matchReason} = match;
  const cardDetails = describeCard(card);
  const answer = joinDetails(
    `${t('bestCard.payWith')} ${describeCardRate(match, t)}`,
    cardDetails,
  );

  useEffect(() => AccessibilityInfo.announceForAccessibility(answer), [answer]);

  return (
    <HeroPanel overline={t('bestCard.payWith')}>
      <View accessible role="status" aria-label={answer} style={styles.answer}>
        <View style={isNarrow ? styles.narrowCard : styles.card}>
          <Text variant="headline" color="onBrand">
            {card.name}
          </Text>
          {cardDetails !== '' && (
            <Text color="onBrandSecondary">{cardDetails}</Text>
          )}
        </View>
        <PercentText
          percent={category.percent}
          variant="display"
          color="accent"
        />
      </View>
      <View style={[styles.footer, {borderColor: colors.brandOverlay}]}>
        <Touchable
          label={describeMatch(match, t)}
          onPress={() => onOpenCategory(match)}
          style={styles.reason}>
          <View style={[styles.swatch, {borderColor: colors.onBrandSecondary}]}>
            <CardSwatch color={card.color} />
          </View>
          <View style={styles.reasonTexts}>
            <Text variant="label" color="onBrand">
              {category.name}
            </Text>
            <Text variant="caption" color="onBrandSecondary">
              {t(`bestCard.reasons.${matchReason}`)}
            </Text>
            {category.note !== null && (
              <Text variant="caption" color="onBrandSecondary">
                {category.note}
              </Text>
            )}
          </View>
        </Touchable>
        <Chip
          label={t('bestCard.limit.action')}
          surface="brand"
          onPress={() => onLimitReached(match)}
        />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  card: {flexGrow: 1, flexBasis: 160},
  // A long name takes the whole row, since beside the rate its words would break.
  narrowCard: {flexGrow: 1, maxWidth: '100%'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
  },
  reason: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: 168,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  // The outline keeps an indigo card visible on the indigo panel.
  swatch: {borderWidth: 1, borderRadius: 7},
  reasonTexts: {flex: 1},
});
