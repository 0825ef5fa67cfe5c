import {useTranslation} from 'react-i18next';

import {STATUS_ICONS} from '@components/atoms/statusIcons';
import {Dialog} from '@components/organisms/Dialog';
import {SeriesScopeSheet} from '@components/organisms/SeriesScopeSheet';
import type {Match} from '@domain/ranking/match';
import {useSeriesEndMonth} from '@hooks/useSeriesEndMonth';
import {useLimitReached} from '../useLimitReached';

interface LimitReachedPromptProps {
  match: Match;
  onClose: () => void;
}

/** The second tap of "Limit reached?": a confirmation, or the scope for a series. */
export function LimitReachedPrompt({match, onClose}: LimitReachedPromptProps) {
  const {t} = useTranslation();
  const markLimitReached = useLimitReached();
  const seriesEndMonth = useSeriesEndMonth(match.category);
  const {name, month} = match.category;

  return seriesEndMonth ? (
    <SeriesScopeSheet
      title={t('bestCard.limit.seriesTitle', {name})}
      month={month}
      lastMonth={seriesEndMonth}
      tone="warning"
      onSelect={scope => markLimitReached(match, scope)}
      onClose={onClose}
    />
  ) : (
    <Dialog
      title={t('bestCard.limit.action')}
      message={t('bestCard.limit.message', {
        name,
        month,
        cardName: match.card.name,
      })}
      icon={STATUS_ICONS.capReached}
      tone="warning"
      buttons={[
        {label: t('common.cancel'), variant: 'secondary'},
        {
          label: t('common.status.capReached'),
          onPress: () => markLimitReached(match, 'month'),
        },
      ]}
      onClose={onClose}
    />
  );
}
