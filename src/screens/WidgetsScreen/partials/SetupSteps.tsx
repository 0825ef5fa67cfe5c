import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const STEPS = ['hold', 'open', 'find', 'add'] as const;

export function SetupSteps() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <Panel style={styles.panel}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, {backgroundColor: colors.accent}]}>
            <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </View>
          <Text>{t(`widgets.steps.${platform}.${step}`)}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.page, padding: spacing.page},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
