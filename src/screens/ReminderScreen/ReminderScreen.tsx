import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {StackScreenProps} from '@navigation/routes';
import {DayGrid} from './partials/DayGrid';
import {NextReminder} from './partials/NextReminder';
import {NotificationPreview} from './partials/NotificationPreview';
import {ReminderSwitch} from './partials/ReminderSwitch';
import {useNextReminder} from './useNextReminder';
import {useReminderScreen} from './useReminderScreen';

export function ReminderScreen({navigation}: StackScreenProps<'Reminder'>) {
  const {t} = useTranslation();
  const {
    reminder,
    isScheduled,
    isPermissionDenied,
    hasScheduleError,
    isRetrying,
    updateReminder,
    retrySchedule,
  } = useReminderScreen();
  const nextReminder = useNextReminder(reminder.dayOfMonth);

  return (
    <StackScreenLayout
      title={t('settings.reminder.title')}
      onBack={() => navigation.goBack()}>
      <ReminderSwitch
        isEnabled={reminder.isEnabled}
        onChange={isEnabled => updateReminder({isEnabled})}>
        {isPermissionDenied && (
          <>
            <Notice
              icon="bell-off"
              tone="warning"
              message={t('settings.reminder.denied')}
            />
            <Button
              label={t('common.openSettings')}
              icon="cog"
              onPress={() => Linking.openSettings()}
            />
          </>
        )}
        {hasScheduleError && (
          <>
            <Notice
              icon="alert-circle"
              tone="error"
              message={t('settings.reminder.failed')}
            />
            <Button
              label={t('common.retry')}
              icon="refresh"
              isBusy={isRetrying}
              onPress={retrySchedule}
            />
          </>
        )}
      </ReminderSwitch>
      {isScheduled ? (
        <NextReminder reminder={nextReminder} />
      ) : (
        nextReminder && <NotificationPreview month={nextReminder.targetMonth} />
      )}
      <SectionHeader title={t('settings.reminder.dayOfMonth')} />
      <DayGrid
        selectedDay={reminder.dayOfMonth}
        onSelect={dayOfMonth => updateReminder({dayOfMonth})}
      />
    </StackScreenLayout>
  );
}
