import {useTranslation} from 'react-i18next';

import {NoCardsState} from '@components/molecules/NoCardsState';
import {useAppNavigation} from '@hooks/useAppNavigation';

export function NoCards() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NoCardsState
      icon="trophy"
      message={t('bestCard.noCards')}
      onAddCard={() => navigation.navigate('CardEdit', {})}
    />
  );
}
