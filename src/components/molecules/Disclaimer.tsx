import {useTranslation} from 'react-i18next';

import {Text} from '../atoms/Text';

export function Disclaimer() {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t('common.disclaimer')}
    </Text>
  );
}
