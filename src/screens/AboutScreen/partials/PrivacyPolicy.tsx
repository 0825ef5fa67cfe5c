import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconBadge} from '@components/atoms/IconBadge';
import {Text} from '@components/atoms/Text';
import {RowPanel} from '@components/molecules/RowPanel';
import {spacing} from '@theme/metrics';

const SECTIONS = [
  {topic: 'collection', icon: 'cloud-off-outline'},
  {topic: 'storage', icon: 'cellphone-lock'},
  {topic: 'screenshots', icon: 'image-outline'},
  {topic: 'widgets', icon: 'widgets-outline'},
  {topic: 'backups', icon: 'export-variant'},
] as const;

/** A short form of docs/privacy.md. */
export function PrivacyPolicy() {
  const {t} = useTranslation();
  return (
    <RowPanel>
      {SECTIONS.map(({topic, icon}) => (
        <View key={topic} accessible tabIndex={0} style={styles.section}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <Text variant="rowTitle">
              {t(`settings.privacy.${topic}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`settings.privacy.${topic}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  section: {flexDirection: 'row', gap: spacing.gap, padding: spacing.page},
  texts: {flex: 1, gap: 2},
});
