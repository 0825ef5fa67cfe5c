import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Text} from '@components/atoms/Text';
import {CodeNotice} from '@components/molecules/CodeNotice';
import {spacing} from '@theme/metrics';
import {type MerchantFieldProps, useMerchantValues} from '../useMerchantValues';

/** Says where to find a code until one is typed, and then what it means. */
export function CodeHint({control}: MerchantFieldProps) {
  const {t} = useTranslation();
  const {code} = useMerchantValues(control);
  return code ? (
    <CodeNotice code={code} />
  ) : (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {t('mcc.merchantEdit.codeHint')}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {marginTop: -4, paddingHorizontal: spacing.page},
});
