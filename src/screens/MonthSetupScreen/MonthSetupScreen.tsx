import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {NoCardsState} from '@components/molecules/NoCardsState';
import {RowPanel} from '@components/molecules/RowPanel';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {StackScreenProps} from '@navigation/routes';
import {PendingCardPanel} from './partials/PendingCardPanel';
import {ReadyCardRow} from './partials/ReadyCardRow';
import {SetupProgress} from './partials/SetupProgress';
import {useMonthSetupScreen} from './useMonthSetupScreen';

export function MonthSetupScreen({
  navigation,
  route,
}: StackScreenProps<'MonthSetup'>) {
  const {t} = useTranslation();
  const {month} = route.params;
  const {pendingCards, readyCards, cardCount} = useMonthSetupScreen(month);
  const isComplete = cardCount > 0 && pendingCards.length === 0;

  return (
    <StackScreenLayout
      title={t('routine.title', {month})}
      footer={
        isComplete && (
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      onBack={() => navigation.goBack()}>
      {cardCount > 0 ? (
        <SetupProgress readyCount={readyCards.length} cardCount={cardCount} />
      ) : (
        <NoCardsState
          icon="credit-card-plus"
          message={t('cards.empty.message')}
          onAddCard={() => navigation.navigate('CardEdit', {})}
        />
      )}
      {pendingCards.map(pendingCard => (
        <PendingCardPanel
          key={pendingCard.card.id}
          month={month}
          {...pendingCard}
        />
      ))}
      {readyCards.length > 0 && (
        <>
          <SectionHeader title={t('routine.ready')} />
          <RowPanel>
            {readyCards.map(readyCard => (
              <ReadyCardRow
                key={readyCard.card.id}
                month={month}
                {...readyCard}
              />
            ))}
          </RowPanel>
        </>
      )}
    </StackScreenLayout>
  );
}
