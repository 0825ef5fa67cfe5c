import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Classification} from '@domain/ranking/classification/classifyCategories';
import {listAllMatches} from '@domain/ranking/listAllMatches';
import type {Match} from '@domain/ranking/match';
import {spacing} from '@theme/metrics';
import {Text} from '../atoms/Text';
import {MatchRow} from './MatchRow';
import {RowList} from './RowList';

interface RankingRowsProps {
  ranking: Classification;
  onPress: (match: Match) => void;
}

/** All the lists of `ranking` as one, with the best match first and highlighted. */
export function RankingRows({ranking, onPress}: RankingRowsProps) {
  const {t} = useTranslation();
  return (
    <RowList>
      {ranking.hasNoCategory && (
        <Text color="textSecondary" style={styles.message}>
          {t('bestCard.noMatch')}
        </Text>
      )}
      {listAllMatches(ranking).map(match => (
        <MatchRow
          key={match.category.id}
          match={match}
          isBest={match === ranking.bestMatch}
          onPress={onPress}
        />
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  message: {padding: spacing.page},
});
