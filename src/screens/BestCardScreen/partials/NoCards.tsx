import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {useAppNavigation} from '@hooks/useAppNavigation';

export function NoCards() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="trophy"
      title={t('cards.empty.title')}
      message={t('bestCard.noCards')}>
      <Button
        label={t('common.addCard')}
        icon="plus"
        onPress={() => navigation.navigate('CardEdit', {})}
      />
    </EmptyState>
  );
}
