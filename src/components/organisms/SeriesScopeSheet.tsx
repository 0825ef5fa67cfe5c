import {useTranslation} from 'react-i18next';

import type {SeriesScope} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';
import type {Tone} from '@theme/colors';
import {ActionSheet} from './ActionSheet';

interface SeriesScopeSheetProps {
  title: string;
  month: MonthKey;
  /** The last month of the series. */
  lastMonth: MonthKey;
  tone?: Tone;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

/** Asks whether a change applies to one month of a series or to the rest of it. */
export function SeriesScopeSheet({
  month,
  lastMonth,
  tone,
  onSelect,
  ...sheetProps
}: SeriesScopeSheetProps) {
  const {t} = useTranslation();
  return (
    <ActionSheet
      actions={[
        {
          title: t('common.series.month'),
          subtitle: t('common.series.monthHint', {month}),
          icon: 'calendar-today',
          tone,
          onPress: () => onSelect('month'),
        },
        {
          title: t('common.series.laterMonths'),
          subtitle: t('common.series.laterMonthsHint', {month, lastMonth}),
          icon: 'calendar-multiple',
          tone,
          onPress: () => onSelect('series'),
        },
      ]}
      {...sheetProps}
    />
  );
}
