import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@theme/metrics';
import {Button} from '../atoms/Button';
import {IconBadge} from '../atoms/IconBadge';
import {Panel} from '../atoms/Panel';
import {Text} from '../atoms/Text';

interface NothingFoundPanelProps {
  title: string;
  query: string;
  onSaveAsMerchant: () => void;
}

export function NothingFoundPanel({
  title,
  query,
  onSaveAsMerchant,
}: NothingFoundPanelProps) {
  const {t} = useTranslation();
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <IconBadge icon="store-search" />
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{t('bestCard.unrecognized', {query})}</Text>
      <Button
        label={t('mcc.merchants.saveQuery')}
        icon="store-plus"
        onPress={onSaveAsMerchant}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.gap, padding: spacing.page},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
});
