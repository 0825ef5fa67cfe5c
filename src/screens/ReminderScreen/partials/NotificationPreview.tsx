import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppIcon} from '@components/atoms/AppIcon';
import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';
import type {MonthKey} from '@domain/month/month';
import {radii, spacing} from '@theme/metrics';

export function NotificationPreview({month}: {month: MonthKey}) {
  const {t} = useTranslation();
  return (
    <HeroPanel overline={t('settings.reminder.example')}>
      <Panel accessible style={styles.notification}>
        <AppIcon size={36} />
        <View style={styles.texts}>
          <Text variant="label">
            {t('notifications.reminder.title', {month})}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('notifications.reminder.body')}
          </Text>
        </View>
      </Panel>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
  },
  texts: {flex: 1},
});
