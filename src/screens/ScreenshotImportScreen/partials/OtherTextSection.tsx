import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {isOfferRow, isRowEdited} from '@domain/screenshot/review/reviewRow';
import {sizes, spacing} from '@theme/metrics';
import type {ReviewForm} from '../useReviewForm';
import {ReviewRows} from './ReviewRows';

/** A longer list starts collapsed, unless it is all that was read. */
const MAX_EXPANDED_ROW_COUNT = 5;

export function OtherTextSection({form}: {form: ReviewForm}) {
  const {t} = useTranslation();
  const rows = form.review.rows.filter(row => !isOfferRow(row));
  const [isExpanded, setIsExpanded] = useState(
    rows.length <= MAX_EXPANDED_ROW_COUNT ||
      rows.length === form.review.rows.length,
  );
  if (rows.length === 0) {
    return null;
  }

  const title = t('screenshot.otherText', {count: rows.length});
  // Only an edited row can be saved, and it is never hidden.
  const visibleRows = isExpanded ? rows : rows.filter(isRowEdited);
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <Text variant="overline" color="textSecondary">
          {title}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
        />
      </Touchable>
      {visibleRows.length > 0 && <ReviewRows rows={visibleRows} form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the header.
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -4,
    marginBottom: -spacing.gap,
  },
});
