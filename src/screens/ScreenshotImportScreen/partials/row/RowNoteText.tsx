import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Text} from '@components/atoms/Text';
import type {RowNote} from '@domain/screenshot/review/listRowNotes';
import {useCard} from '@hooks/useCard';
import type {ColorName} from '@theme/colors';

const NOTE_COLORS: Record<RowNote['type'], ColorName> = {
  bestRate: 'onAccentContainer',
  notCovered: 'onAccentContainer',
  higherRate: 'onAccentContainer',
  sameRate: 'textSecondary',
  lowerRate: 'textSecondary',
  betterCard: 'textSecondary',
  rarelyBought: 'textSecondary',
  coveredByOffer: 'textSecondary',
  existing: 'textSecondary',
  unchanged: 'textSecondary',
  updated: 'warning',
  rounded: 'warning',
};

export function RowNoteText({note}: {note: RowNote}) {
  const {t} = useTranslation();
  const card = useCard('category' in note ? note.category.cardId : undefined);
  return (
    <Text variant="caption" color={NOTE_COLORS[note.type]} style={styles.note}>
      {t(`screenshot.note.${note.type}`, {
        card: card?.name,
        ...getNoteValues(note),
      })}
    </Text>
  );
}

function getNoteValues(note: RowNote): {percent?: number; name?: string} {
  switch (note.type) {
    case 'higherRate':
      return {percent: note.percentGain};
    case 'coveredByOffer':
      return {name: note.offer.name};
    default:
      return 'category' in note ? {percent: note.category.percent} : {};
  }
}

const styles = StyleSheet.create({
  // The name's touch target extends under the first note.
  note: {pointerEvents: 'none'},
});
