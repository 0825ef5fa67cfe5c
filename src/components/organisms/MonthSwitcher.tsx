import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  addMonths,
  listSelectableMonths,
  type MonthKey,
} from '@domain/month/month';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {radii, sizes} from '@theme/metrics';
import {IconButton} from '../atoms/IconButton';
import {Panel} from '../atoms/Panel';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {MonthPickerSheet} from './MonthPickerSheet';

interface MonthSwitcherProps {
  month: MonthKey;
  currentMonth: MonthKey;
  onChange: (month: MonthKey) => void;
}

export function MonthSwitcher({
  month,
  currentMonth,
  onChange,
}: MonthSwitcherProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const months = useMemo(
    () => listSelectableMonths(currentMonth),
    [currentMonth],
  );
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);
  const currentMonthShortcut = {
    label: t('common.month.backToCurrent', {month: currentMonth}),
    onPress: () => onChange(currentMonth),
  };

  return (
    <Panel style={styles.switcher}>
      <IconButton
        label={t('common.month.previous')}
        icon="chevron-left"
        size={22}
        isDisabled={!months.includes(previousMonth)}
        onPress={() => onChange(previousMonth)}
        style={styles.arrow}
      />
      <Touchable
        label={t('common.month.choose', {month})}
        onPress={() => setIsPickerOpen(true)}
        style={styles.month}>
        <Text variant="label" isCentered style={styles.monthText}>
          {formatMonthYear(month, language)}
        </Text>
      </Touchable>
      <IconButton
        label={t('common.month.next')}
        icon="chevron-right"
        size={22}
        isDisabled={!months.includes(nextMonth)}
        onPress={() => onChange(nextMonth)}
        style={styles.arrow}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          title={t('common.month.title')}
          months={months}
          selectedMonth={month}
          shortcut={month === currentMonth ? undefined : currentMonthShortcut}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  switcher: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  arrow: {zIndex: 1},
  month: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -8,
  },
  monthText: {fontSize: 15},
});
