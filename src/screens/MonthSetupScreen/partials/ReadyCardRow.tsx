import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CardSwatch} from '@components/atoms/CardSwatch';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import type {MonthKey} from '@domain/month/month';
import type {ReadyCard} from '@domain/routine/buildMonthChecklist';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useActions} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {useSave} from '@hooks/useSave';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useEntryActions} from '../useEntryActions';

export function ReadyCardRow({
  month,
  ...readyCard
}: ReadyCard & {month: MonthKey}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const {selectMonth, setMonthSkipped} = useActions();
  const {runSave} = useSave();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'actions'>();
  const {card, isSkipped} = readyCard;
  const {importAction, addAction} = useEntryActions(card.id, month);

  function openCard() {
    selectMonth(month);
    navigation.navigate('CardDetail', {cardId: card.id});
  }

  const actions: SheetAction[] = [
    importAction,
    addAction,
    {title: t('routine.openCard'), icon: 'credit-card', onPress: openCard},
  ];
  if (isSkipped) {
    actions.push({
      title: t('routine.markNotReady'),
      icon: 'undo',
      onPress: () => runSave(() => setMonthSkipped(card.id, month, false)),
    });
  }

  return (
    <>
      <ListRow
        title={card.name}
        subtitle={describeReadyCard(readyCard, t)}
        leading={<CardSwatch color={card.color} />}
        trailing={
          <View style={[styles.check, {backgroundColor: colors.accent}]}>
            <Icon name="check" color="onAccent" />
          </View>
        }
        onPress={() => openOverlay('actions')}
      />
      {overlay && (
        <ActionSheet
          title={card.name}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

function describeReadyCard(
  {categories, isSkipped}: ReadyCard,
  t: TFunction,
): string {
  const [firstCategory] = categories;
  if (!firstCategory) {
    return t(isSkipped ? 'routine.nothingThisMonth' : 'routine.noCategories');
  }
  const hasOneSource = categories.every(
    ({source}) => source === firstCategory.source,
  );
  return t(
    `routine.summary.${hasOneSource ? firstCategory.source : 'manual'}`,
    {count: categories.length},
  );
}

const styles = StyleSheet.create({
  check: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
