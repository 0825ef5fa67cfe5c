import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CardSwatch} from '@components/atoms/CardSwatch';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {CardPickerSheet} from '@components/organisms/CardPickerSheet';
import {MonthPickerSheet} from '@components/organisms/MonthPickerSheet';
import {RepeatPickerSheet} from '@components/organisms/RepeatPickerSheet';
import {listSelectableMonths} from '@domain/month/month';
import {
  type ImportTarget,
  type Review,
  setRepeatThroughMonth,
  setTargetCard,
  setTargetMonth,
} from '@domain/screenshot/review/review';
import {useAppStore} from '@hooks/useAppStore';
import {useCard} from '@hooks/useCard';
import {useOverlay} from '@hooks/useOverlay';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {sizes, spacing} from '@theme/metrics';
import {useWindowClass} from '@theme/useWindowClass';
import {ScreenshotThumbnail} from './ScreenshotThumbnail';

const LEADING_WIDTH = 26;

interface TargetPanelProps {
  target: ImportTarget;
  imageUris: string[];
  onChange: (update: (review: Review) => Review) => void;
}

export const TargetPanel = memo(function TargetPanel({
  target: {cardId, month, repeatThroughMonth},
  imageUris,
  onChange,
}: TargetPanelProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {isVeryNarrow} = useWindowClass();
  const cards = useAppStore(state => state.cards);
  const currentMonth = useAppStore(state => state.currentMonth);
  const card = useCard(cardId);
  const {overlay, openOverlay, closeOverlay} = useOverlay<
    'card' | 'month' | 'repeat'
  >();
  const months = listSelectableMonths(currentMonth);
  const lastMonth =
    repeatThroughMonth && repeatThroughMonth > month
      ? repeatThroughMonth
      : null;

  return (
    <Panel style={[styles.panel, isVeryNarrow && styles.stackedPanel]}>
      <ScreenshotThumbnail uris={imageUris} />
      <View style={isVeryNarrow ? styles.fullWidth : styles.fill}>
        <Text variant="overline" color="textSecondary" style={styles.overline}>
          {t('screenshot.addingTo')}
        </Text>
        {card && (
          <TargetButton
            label={t('screenshot.changeCard', {name: card.name})}
            value={card.name}
            leading={<CardSwatch color={card.color} width={LEADING_WIDTH} />}
            onPress={() => openOverlay('card')}
          />
        )}
        <View style={styles.monthRow}>
          <View style={styles.fill}>
            <TargetButton
              label={t('common.month.choose', {month})}
              value={
                lastMonth
                  ? t('screenshot.monthRange', {month, lastMonth})
                  : formatMonthYear(month, language)
              }
              leading={<Icon name="calendar-month" size={22} />}
              onPress={() => openOverlay('month')}
            />
          </View>
          <IconButton
            label={t('categoryEdit.repeatThrough')}
            icon="repeat"
            size={22}
            color={lastMonth ? 'primary' : 'textSecondary'}
            isDisabled={month === months.at(-1)}
            onPress={() => openOverlay('repeat')}
          />
        </View>
      </View>
      {overlay === 'card' && (
        <CardPickerSheet
          cards={cards}
          selectedCardId={cardId}
          onSelect={id => onChange(review => setTargetCard(review, id))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'month' && (
        <MonthPickerSheet
          title={t('common.month.title')}
          months={months}
          selectedMonth={month}
          onSelect={key => onChange(review => setTargetMonth(review, key))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'repeat' && (
        <RepeatPickerSheet
          firstMonth={month}
          currentMonth={currentMonth}
          selectedMonth={lastMonth}
          onSelect={key =>
            onChange(review => setRepeatThroughMonth(review, key))
          }
          onClose={closeOverlay}
        />
      )}
    </Panel>
  );
});

interface TargetButtonProps {
  label: string;
  value: string;
  leading: ReactNode;
  onPress: () => void;
}

function TargetButton({label, value, leading, onPress}: TargetButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <View style={styles.leading}>{leading}</View>
      <Text variant="rowTitle" style={styles.fill}>
        {value}
      </Text>
      <Icon name="chevron-down" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.page,
    paddingHorizontal: spacing.page,
    paddingVertical: 8,
  },
  stackedPanel: {flexDirection: 'column', gap: 0},
  fill: {flex: 1},
  fullWidth: {alignSelf: 'stretch'},
  monthRow: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  overline: {marginTop: 8},
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
  },
  leading: {width: LEADING_WIDTH, alignItems: 'center'},
});
