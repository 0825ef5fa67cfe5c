import {useTranslation} from 'react-i18next';

import {listSelectableMonths, type MonthKey} from '@domain/month/month';
import {MonthPickerSheet} from './MonthPickerSheet';

interface RepeatPickerSheetProps {
  firstMonth: MonthKey;
  currentMonth: MonthKey;
  /** The last month of the series, or null for no repetition. */
  selectedMonth: MonthKey | null;
  onSelect: (month: MonthKey | null) => void;
  onClose: () => void;
}

export function RepeatPickerSheet({
  firstMonth,
  currentMonth,
  ...sheetProps
}: RepeatPickerSheetProps) {
  const {t} = useTranslation();
  const stopShortcut = {
    label: t('categoryEdit.stopRepeating'),
    onPress: () => sheetProps.onSelect(null),
  };
  return (
    <MonthPickerSheet
      title={t('categoryEdit.repeatThrough')}
      months={listSelectableMonths(currentMonth).filter(
        month => month > firstMonth,
      )}
      shortcut={sheetProps.selectedMonth ? stopShortcut : undefined}
      {...sheetProps}
    />
  );
}
