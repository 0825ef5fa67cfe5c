import {useTranslation} from 'react-i18next';

import {Button} from '../atoms/Button';
import {EmptyState, type EmptyStateProps} from './EmptyState';

interface NoCardsStateProps extends Omit<EmptyStateProps, 'title'> {
  onAddCard: () => void;
}

export function NoCardsState({
  onAddCard,
  children,
  ...props
}: NoCardsStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState title={t('cards.empty.title')} {...props}>
      <Button label={t('common.addCard')} icon="plus" onPress={onAddCard} />
      {children}
    </EmptyState>
  );
}
