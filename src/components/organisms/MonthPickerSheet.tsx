import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {listMonths, type MonthKey} from '@domain/month/month';
import {formatMonthTitle, formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {spacing} from '@theme/metrics';
import {Button} from '../atoms/Button';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {OptionGrid} from '../molecules/OptionGrid';
import {BottomSheet} from './BottomSheet';

interface MonthPickerSheetProps {
  title: string;
  /** The months that can be picked, oldest first. */
  months: MonthKey[];
  selectedMonth: MonthKey | null;
  /** A button below the grid. */
  shortcut?: {label: string; onPress: () => void};
  onSelect: (month: MonthKey) => void;
  onClose: () => void;
}

export function MonthPickerSheet({
  title,
  months,
  selectedMonth,
  shortcut,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [year, setYear] = useState(dayjs(selectedMonth ?? months[0]).year());

  return (
    <BottomSheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <View style={styles.yearRow}>
            <IconButton
              label={t('common.month.previousYear')}
              icon="chevron-left"
              isDisabled={year <= dayjs(months[0]).year()}
              onPress={() => setYear(year - 1)}
            />
            <Text variant="heading">{year}</Text>
            <IconButton
              label={t('common.month.nextYear')}
              icon="chevron-right"
              isDisabled={year >= dayjs(months.at(-1)).year()}
              onPress={() => setYear(year + 1)}
            />
          </View>
          <OptionGrid
            values={listMonths(`${year}-01`, `${year}-12`)}
            selectedValue={selectedMonth}
            columnCount={3}
            getLabel={month => formatMonthYear(month, language)}
            isDisabled={month => !months.includes(month)}
            renderContent={(month, color) => (
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}>
                {formatMonthTitle(month, language)}
              </Text>
            )}
            onSelect={month => closeSheet(() => onSelect(month))}
          />
          {shortcut && (
            <Button
              label={shortcut.label}
              onPress={() => closeSheet(shortcut.onPress)}
              style={styles.shortcut}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    paddingBottom: 4,
  },
  shortcut: {marginTop: spacing.gap, marginHorizontal: spacing.page},
});
