import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Column} from '@components/atoms/Column';
import {EmptyMonthPanel} from '@components/molecules/EmptyMonthPanel';
import {Notice} from '@components/molecules/Notice';
import {findMonthToSetUp} from '@domain/routine/findMonthToSetUp';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useCopyMonth} from '@hooks/useCopyMonth';
import {useMonthSwitcher} from '@hooks/useMonthSwitcher';
import {spacing} from '@theme/metrics';

export function CardListHeader() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {month, currentMonth, onChange: selectMonth} = useMonthSwitcher();
  const {isMonthEmpty, canCopyFromPrevious, isCopying, copyFromPrevious} =
    useCopyMonth();
  const cards = useAppStore(state => state.cards);
  const categoriesByMonth = useAppStore(state => state.categoriesByMonth);
  const today = useAppStore(state => state.today);
  const monthToSetUp = useMemo(
    () => findMonthToSetUp({cards, categoriesByMonth, today}),
    [cards, categoriesByMonth, today],
  );

  if (month === currentMonth && !monthToSetUp && !isMonthEmpty) {
    return null;
  }
  return (
    <Column style={styles.header}>
      {month !== currentMonth && (
        <Notice
          message={t('common.month.backToCurrent', {month: currentMonth})}
          icon="calendar-today"
          tone="neutral"
          onPress={() => selectMonth(currentMonth)}
        />
      )}
      {monthToSetUp && (
        <Notice
          message={t('routine.strip', {
            count: monthToSetUp.cards.length,
            total: cards.length,
            month: monthToSetUp.month,
            context: cards.length === 1 ? 'onlyCard' : undefined,
          })}
          icon="calendar-edit"
          onPress={() =>
            navigation.navigate('MonthSetup', {month: monthToSetUp.month})
          }
        />
      )}
      {isMonthEmpty && (
        <EmptyMonthPanel
          canCopyFromPrevious={canCopyFromPrevious}
          isCopying={isCopying}
          onCopyFromPrevious={copyFromPrevious}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.gap},
});
