import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCategoryIconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {STATUS_ICONS} from '@components/atoms/statusIcons';
import {ListRow} from '@components/molecules/ListRow';
import {RowPanel} from '@components/molecules/RowPanel';
import {IconPickerSheet} from '@components/organisms/IconPickerSheet';
import {MonthPickerSheet} from '@components/organisms/MonthPickerSheet';
import {RepeatPickerSheet} from '@components/organisms/RepeatPickerSheet';
import {StatusPickerSheet} from '@components/organisms/StatusPickerSheet';
import {
  addMonths,
  FUTURE_MONTH_COUNT,
  listSelectableMonths,
  type MonthKey,
} from '@domain/month/month';
import {useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import type {CategoryFields} from '../categoryFields';

/** The fields that are set in a sheet: icon, month, repetition and status. */
export function PickerFields() {
  const {t} = useTranslation();
  const language = useLanguage();
  const currentMonth = useAppStore(state => state.currentMonth);
  const {overlay, openOverlay, closeOverlay} = useOverlay<
    'icon' | 'month' | 'repeat' | 'status'
  >();
  const {control} = useFormContext<CategoryFields>();
  const icon = useController({control, name: 'icon'}).field;
  const month = useController({control, name: 'month'}).field;
  const repeat = useController({control, name: 'repeatThroughMonth'}).field;
  const status = useController({control, name: 'status'}).field;
  const lastMonth = addMonths(currentMonth, FUTURE_MONTH_COUNT);

  function selectMonth(selectedMonth: MonthKey) {
    month.onChange(selectedMonth);
    if (repeat.value && repeat.value <= selectedMonth) {
      repeat.onChange(null);
    }
  }

  return (
    <>
      <RowPanel>
        <ListRow
          title={t('common.icon')}
          leading={<IconBadge icon={getCategoryIconName(icon.value)} />}
          onPress={() => openOverlay('icon')}
        />
        <ListRow
          title={t('common.month.title')}
          value={formatMonthYear(month.value, language)}
          leading={<IconBadge icon="calendar-month" />}
          onPress={() => openOverlay('month')}
        />
        <ListRow
          title={t('categoryEdit.repeatThrough')}
          value={
            repeat.value
              ? formatMonthYear(repeat.value, language)
              : t('categoryEdit.repeatOff')
          }
          leading={<IconBadge icon="repeat" />}
          disabled={month.value >= lastMonth}
          onPress={() => openOverlay('repeat')}
        />
        <ListRow
          title={t('common.status.title')}
          value={t(`common.status.${status.value}`)}
          leading={<IconBadge icon={STATUS_ICONS[status.value]} />}
          onPress={() => openOverlay('status')}
        />
      </RowPanel>
      {overlay === 'icon' && (
        <IconPickerSheet
          selectedIcon={icon.value}
          onSelect={icon.onChange}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'month' && (
        <MonthPickerSheet
          title={t('common.month.title')}
          months={listSelectableMonths(currentMonth)}
          selectedMonth={month.value}
          onSelect={selectMonth}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'repeat' && (
        <RepeatPickerSheet
          firstMonth={month.value}
          currentMonth={currentMonth}
          selectedMonth={repeat.value}
          onSelect={repeat.onChange}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'status' && (
        <StatusPickerSheet
          selectedStatus={status.value}
          onSelect={status.onChange}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
