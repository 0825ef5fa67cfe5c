import {useTranslation} from 'react-i18next';

import {Disclaimer} from '@components/molecules/Disclaimer';
import {ExcludedCodeNotice} from '@components/molecules/ExcludedCodeNotice';
import {NothingFoundPanel} from '@components/molecules/NothingFoundPanel';
import {Notice} from '@components/molecules/Notice';
import type {Match} from '@domain/ranking/match';
import type {Ranking} from '@domain/ranking/rankCards';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useOverlay} from '@hooks/useOverlay';
import {useResultNavigation} from '@hooks/useResultNavigation';
import type {Search} from '@hooks/useSearch';
import {LimitReachedPrompt} from './LimitReachedPrompt';
import {MissingCardsNotice} from './MissingCardsNotice';
import {PayWithPanel} from './PayWithPanel';
import {RankingLists} from './RankingLists';
import {Suggestions} from './Suggestions';
import {TargetNotice} from './TargetNotice';

export interface RankedCardsProps {
  query: string;
  ranking: Ranking;
  onSelect: (search: Search) => void;
}

export function RankedCards({query, ranking, onSelect}: RankedCardsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {openMatch} = useResultNavigation();
  const {overlay: cappedMatch, openOverlay, closeOverlay} = useOverlay<Match>();
  const {hasNoCategory, isAmbiguous, isUnrecognized} = ranking;
  // An unknown merchant may belong to any category, so a base rate is no answer.
  const bestMatch = isUnrecognized ? null : ranking.bestMatch;
  const [target] = ranking.targets;

  return (
    <>
      {isUnrecognized && (
        <NothingFoundPanel
          title={t('bestCard.noMatch')}
          query={query}
          onSaveAsMerchant={() =>
            navigation.navigate('MerchantEdit', {name: query})
          }
        />
      )}
      {hasNoCategory && !isUnrecognized && (
        <Notice message={t('bestCard.noMatch')} tone="neutral" />
      )}
      {!bestMatch && !hasNoCategory && !isAmbiguous && (
        <Notice message={t('bestCard.noCertainMatch')} tone="neutral" />
      )}
      {bestMatch && (
        <PayWithPanel
          match={bestMatch}
          onOpenCategory={openMatch}
          onLimitReached={openOverlay}
        />
      )}
      <Suggestions query={query} ranking={ranking} onSelect={onSelect} />
      <MissingCardsNotice />
      {target && !isAmbiguous && (
        <>
          <TargetNotice target={target} />
          <ExcludedCodeNotice kind={target} />
        </>
      )}
      <RankingLists
        ranking={ranking}
        bestMatch={bestMatch}
        onOpenCategory={openMatch}
      />
      <Disclaimer />
      {cappedMatch && (
        <LimitReachedPrompt match={cappedMatch} onClose={closeOverlay} />
      )}
    </>
  );
}
