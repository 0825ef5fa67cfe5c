import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '@theme/metrics';
import {Button} from '../atoms/Button';
import {IconBadge} from '../atoms/IconBadge';
import {Panel} from '../atoms/Panel';
import {Text} from '../atoms/Text';

interface EmptyMonthPanelProps {
  canCopyFromPrevious: boolean;
  isCopying: boolean;
  onCopyFromPrevious: () => void;
}

export function EmptyMonthPanel({
  canCopyFromPrevious,
  isCopying,
  onCopyFromPrevious,
}: EmptyMonthPanelProps) {
  const {t} = useTranslation();
  return (
    <Panel style={styles.panel}>
      <IconBadge icon="calendar-blank" />
      <Text variant="rowTitle" isCentered>
        {t('cards.emptyMonth.title')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('cards.emptyMonth.message')}
      </Text>
      {canCopyFromPrevious && (
        <Button
          label={t('common.copy.fromPrevious')}
          icon="content-copy"
          variant="secondary"
          isBusy={isCopying}
          onPress={onCopyFromPrevious}
          style={styles.button}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: 8, padding: spacing.page},
  button: {alignSelf: 'stretch', marginTop: 4},
});
