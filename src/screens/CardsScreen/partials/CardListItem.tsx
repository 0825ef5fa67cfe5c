import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';

import {Panel} from '@components/atoms/Panel';
import type {Card} from '@domain/card/card';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {describeCard, joinDetails} from '@i18n/descriptions';
import {selectCardCategories} from '@store/selectors';
import {shadows, spacing} from '@theme/metrics';
import {CardCategories} from './CardCategories';
import {CardHeader} from './CardHeader';

interface CardListItemProps {
  card: Card;
  isLifted: boolean;
  onLongPress: () => void;
  onMove: (indexOffset: number) => void;
}

/** Selects its own categories, so that a change to one card re-renders no other. */
export function CardListItem({
  card,
  isLifted,
  onLongPress,
  onMove,
}: CardListItemProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const displayMode = useAppStore(state => state.settings.displayMode);
  const categories = useAppStore(state =>
    selectCardCategories(state, card.id, state.selectedMonth),
  );
  const categoryLabels = categories.flatMap(({name, percent, status}) => [
    t('common.categoryRate', {name, percent}),
    status !== 'active' && t(`common.status.${status}`),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(card.name, describeCard(card), ...categoryLabels)}
      accessibilityActions={[
        {name: 'moveUp', label: t('cards.list.moveUp')},
        {name: 'moveDown', label: t('cards.list.moveDown')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={() => navigation.navigate('CardDetail', {cardId: card.id})}
      onLongPress={onLongPress}
      style={({pressed}) => [
        styles.item,
        pressed && !isLifted && styles.pressed,
      ]}>
      <Panel style={isLifted && styles.lifted}>
        <CardHeader card={card} />
        <CardCategories categories={categories} displayMode={displayMode} />
      </Panel>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.gap},
  pressed: {transform: [{scale: 0.985}]},
  lifted: {boxShadow: shadows.raised},
});
