import {useTranslation} from 'react-i18next';

import {MatchSection} from '@components/molecules/MatchSection';
import type {Match} from '@domain/ranking/match';
import type {Ranking} from '@domain/ranking/rankCards';

const LIST_NAMES = [
  'matches',
  'possibleMatches',
  'baseRates',
  'inactiveMatches',
] as const;

interface RankingListsProps {
  ranking: Ranking;
  /** The match in the "Pay with" panel, which the lists leave out. */
  bestMatch: Match | null;
  onOpenCategory: (match: Match) => void;
}

export function RankingLists({
  ranking,
  bestMatch,
  onOpenCategory,
}: RankingListsProps) {
  const {t} = useTranslation();
  return LIST_NAMES.map(listName => {
    const titleKey =
      listName === 'matches' && bestMatch ? 'nextBest' : listName;
    return (
      <MatchSection
        key={listName}
        title={t(`bestCard.sections.${titleKey}`)}
        matches={ranking[listName].filter(match => match !== bestMatch)}
        onPress={onOpenCategory}
      />
    );
  });
}
