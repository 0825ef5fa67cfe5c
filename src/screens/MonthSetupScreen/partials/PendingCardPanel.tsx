import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/atoms/Button';
import {CardSwatch} from '@components/atoms/CardSwatch';
import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {MoreActionsButton} from '@components/molecules/MoreActionsButton';
import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import {addMonths, type MonthKey} from '@domain/month/month';
import type {PendingCard} from '@domain/routine/buildMonthChecklist';
import {useActions} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {useSave} from '@hooks/useSave';
import {joinDetails} from '@i18n/descriptions';
import {sizes, spacing} from '@theme/metrics';
import {useEntryActions} from '../useEntryActions';

export function PendingCardPanel({
  card,
  month,
  sourceMonth,
  sourceCategories,
}: PendingCard & {month: MonthKey}) {
  const {t} = useTranslation();
  const {copyMonth, setMonthSkipped} = useActions();
  const {runSave} = useSave();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'actions'>();
  const {importAction, addAction} = useEntryActions(card.id, month);

  async function copySourceMonth() {
    const {copiedCount} = await copyMonth({
      cardId: card.id,
      sourceMonth,
      targetMonth: month,
    });
    // Series already supply every name, so there is nothing left to enter.
    if (copiedCount === 0) {
      await setMonthSkipped(card.id, month, true);
    }
  }

  const copyAction: SheetAction = {
    title:
      sourceMonth === addMonths(month, -1)
        ? t('routine.sameAsLastMonth')
        : t('routine.sameAsMonth', {month: sourceMonth}),
    icon: 'content-copy',
    onPress: () => runSave(copySourceMonth),
  };
  const skipAction: SheetAction = {
    title: t('routine.nothingThisMonth'),
    icon: 'calendar-remove',
    onPress: () => runSave(() => setMonthSkipped(card.id, month, true)),
  };

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <CardSwatch color={card.color} />
        <View style={styles.titles}>
          <Text variant="rowTitle">{card.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {t('routine.sourceSummary', {
              month: sourceMonth,
              names: sourceCategories.map(({name}) => name).join(', '),
            })}
          </Text>
        </View>
        <MoreActionsButton
          name={card.name}
          onPress={() => openOverlay('actions')}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('routine.import')}
          accessibilityLabel={joinDetails(importAction.title, card.name)}
          icon={importAction.icon}
          onPress={importAction.onPress}
          style={styles.button}
        />
        <Button
          label={copyAction.title}
          accessibilityLabel={joinDetails(copyAction.title, card.name)}
          variant="secondary"
          onPress={copyAction.onPress}
          style={styles.button}
        />
      </View>
      {overlay && (
        <ActionSheet
          title={card.name}
          actions={[importAction, copyAction, addAction, skipAction]}
          onClose={closeOverlay}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 8, padding: spacing.page, paddingTop: spacing.gap},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginRight: -12,
  },
  titles: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget},
});
