import {useTranslation} from 'react-i18next';

import type {Card} from '@domain/card/card';
import {describeCard} from '@i18n/descriptions';
import {CardSwatch} from '../atoms/CardSwatch';
import {OptionSheet} from './OptionSheet';

interface CardPickerSheetProps {
  cards: readonly Card[];
  selectedCardId?: string;
  onSelect: (cardId: string) => void;
  onClose: () => void;
}

export function CardPickerSheet({
  cards,
  selectedCardId,
  ...sheetProps
}: CardPickerSheetProps) {
  const {t} = useTranslation();
  return (
    <OptionSheet
      title={t('common.chooseCard')}
      options={cards.map(card => ({
        value: card.id,
        title: card.name,
        subtitle: describeCard(card),
        leading: <CardSwatch color={card.color} />,
      }))}
      selectedValue={selectedCardId}
      {...sheetProps}
    />
  );
}
