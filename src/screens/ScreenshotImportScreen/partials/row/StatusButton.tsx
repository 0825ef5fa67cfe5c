import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import type {ResolvedRow} from '@domain/screenshot/review/resolveRow';

/** Excludes the name's touch target above. `RowIconButton` is the full-size target for the status. */
const HIT_SLOP = {bottom: 12};

interface StatusButtonProps extends Pick<ResolvedRow, 'status' | 'condition'> {
  name: string;
  onOpenSheet: (sheet: 'status') => void;
}

/** Says why a rate may not apply. Renders nothing for a plain active rate. */
export const StatusButton = memo(function StatusButton({
  name,
  status,
  condition,
  onOpenSheet,
}: StatusButtonProps) {
  const {t} = useTranslation();
  if (status === 'active' && !condition) {
    return null;
  }
  const statusName = t(`common.status.${status}`);
  const text = condition
    ? t(`screenshot.row.${condition}`, {status: statusName})
    : statusName;
  return (
    <Touchable
      label={t('screenshot.row.changeStatus', {status: text, name})}
      hitSlop={HIT_SLOP}
      onPress={() => onOpenSheet('status')}
      style={styles.button}>
      <Text variant="caption" color="warning">
        {text}
      </Text>
      <Icon name="chevron-down" size={16} color="warning" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
