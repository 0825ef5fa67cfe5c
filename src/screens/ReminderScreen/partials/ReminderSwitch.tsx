import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/metrics';

interface ReminderSwitchProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
  /** Errors and their buttons, shown below the switch. */
  children: ReactNode;
}

export function ReminderSwitch({
  isEnabled,
  onChange,
  children,
}: ReminderSwitchProps) {
  const {t} = useTranslation();
  const label = t('settings.reminder.switch');
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.reminder.switchHint')}
          </Text>
        </View>
        <Switch
          accessibilityLabel={label}
          hitSlop={spacing.gap}
          value={isEnabled}
          onValueChange={onChange}
        />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.gap, padding: spacing.page},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1},
});
