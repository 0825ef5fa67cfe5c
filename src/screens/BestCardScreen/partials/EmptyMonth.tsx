import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {CardPickerSheet} from '@components/organisms/CardPickerSheet';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {useMissingCards} from '../useMissingCards';

/** Leads to the checklist, or to the category form when no card is on the checklist. */
export function EmptyMonth() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cards = useAppStore(state => state.cards);
  const {month, missingCards, openChecklist} = useMissingCards();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'card'>();
  return (
    <EmptyState
      icon="calendar-blank"
      title={t('cards.emptyMonth.title')}
      message={t('bestCard.emptyMonth')}>
      {missingCards.length > 0 ? (
        <Button
          label={t('routine.title', {month})}
          icon="calendar-edit"
          onPress={openChecklist}
        />
      ) : (
        <Button
          label={t('common.addCategory')}
          icon="plus"
          onPress={() => openOverlay('card')}
        />
      )}
      {overlay === 'card' && (
        <CardPickerSheet
          cards={cards}
          onSelect={cardId =>
            navigation.navigate('CategoryEdit', {cardId, month})
          }
          onClose={closeOverlay}
        />
      )}
    </EmptyState>
  );
}
