import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '@theme/metrics';
import {Icon} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {InlineInput} from '../atoms/InlineInput';
import {Panel} from '../atoms/Panel';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <Panel style={styles.field}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <InlineInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: 4,
    borderRadius: radii.control,
  },
  input: {flex: 1, minHeight: sizes.button, marginLeft: 8, fontSize: 16},
});
