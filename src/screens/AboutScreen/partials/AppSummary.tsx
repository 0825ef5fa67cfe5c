import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppIcon} from '@components/atoms/AppIcon';
import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/metrics';
import {displayName} from '../../../../app.json';
import {version} from '../../../../package.json';

export function AppSummary() {
  const {t} = useTranslation();
  return (
    <Panel style={styles.panel}>
      <AppIcon size={88} />
      <View accessible>
        <Text variant="headline" isCentered>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('settings.about.version', {version})}
        </Text>
      </View>
      <Text isCentered>{t('settings.about.statement')}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: spacing.gap, padding: 24},
});
