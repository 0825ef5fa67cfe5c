import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';
import {Notice} from '@components/molecules/Notice';
import {
  hasUnusedPicks,
  listSuggestibleRows,
} from '@domain/screenshot/review/suggestRows';
import {MAX_CATEGORY_COUNT_PER_CARD_MONTH} from '@domain/userData/limits';
import {useCardsNeedingMonth} from '@hooks/useCardsNeedingMonth';
import type {ReviewForm} from '../useReviewForm';
import {LimitPicker} from './LimitPicker';

/** "Help me choose": a strip until it is opened. */
export function HelpPanel({form}: {form: ReviewForm}) {
  const {t} = useTranslation();
  const {selectionLimit, suggestion, target} = form.review;
  const missingCards = useCardsNeedingMonth(target.month).filter(
    ({id}) => id !== target.cardId,
  );
  const offerCount = listSuggestibleRows(form.review).length;

  if (offerCount < 2) {
    return null;
  }
  if (!form.isHelpOpen) {
    const message =
      selectionLimit !== null && selectionLimit < offerCount
        ? t('screenshot.help.noticeWithLimit', {
            limit: selectionLimit,
            total: offerCount,
          })
        : t('screenshot.help.title');
    return <Notice message={message} icon="auto-fix" onPress={form.openHelp} />;
  }
  return (
    <HeroPanel overline={t('screenshot.help.title')}>
      <Text variant="rowTitle" color="onBrand">
        {t('screenshot.help.question')}
      </Text>
      <LimitPicker
        maxLimit={Math.min(
          Math.max(offerCount, selectionLimit ?? 0),
          MAX_CATEGORY_COUNT_PER_CARD_MONTH,
        )}
        selectedLimit={suggestion?.selectionLimit ?? null}
        onSelect={form.applySuggestion}
      />
      {suggestion && hasUnusedPicks(suggestion) && (
        <Text variant="caption" color="accent">
          {t('screenshot.help.fewerChosen')}
        </Text>
      )}
      <Text variant="caption" color="onBrandSecondary">
        {t('screenshot.help.assumption')}
      </Text>
      {missingCards.length > 0 && (
        <Text variant="caption" color="onBrandSecondary" numberOfLines={3}>
          {t('screenshot.help.missingCards', {
            month: target.month,
            names: missingCards.map(({name}) => name).join(', '),
          })}
        </Text>
      )}
      <IconButton
        label={t('screenshot.help.close')}
        icon="close"
        size={20}
        color="onBrandSecondary"
        onPress={form.closeHelp}
        style={styles.closeButton}
      />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  closeButton: {position: 'absolute', top: 6, right: 6},
});
