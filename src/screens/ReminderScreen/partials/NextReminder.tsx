import {useTranslation} from 'react-i18next';

import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';
import {getMonthKey} from '@domain/month/month';
import type {PlannedReminder} from '@domain/routine/planReminders';

export function NextReminder({reminder}: {reminder?: PlannedReminder}) {
  const {t} = useTranslation();
  return (
    <HeroPanel overline={t('settings.reminder.next')}>
      <Text variant="title" color="onBrand">
        {reminder
          ? t('settings.reminder.nextDate', {
              day: reminder.date.getDate(),
              month: getMonthKey(reminder.date),
            })
          : t('settings.reminder.noneDue')}
      </Text>
      <Text color="onBrandSecondary">
        {reminder
          ? t('settings.reminder.nextPurpose', {
              hour: reminder.date.getHours(),
              month: reminder.targetMonth,
            })
          : t('settings.reminder.noneDueReason')}
      </Text>
    </HeroPanel>
  );
}
