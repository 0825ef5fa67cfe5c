import {useTranslation} from 'react-i18next';

import {TextButton} from '@components/atoms/TextButton';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {setCheckedRows} from '@domain/screenshot/review/review';
import {isOfferRow, isRowChecked} from '@domain/screenshot/review/reviewRow';
import type {ReviewForm} from '../useReviewForm';
import {ReviewRows} from './ReviewRows';

export function OfferSection({form}: {form: ReviewForm}) {
  const {t} = useTranslation();
  const {review} = form;
  const rows = review.rows.filter(isOfferRow);
  const hasCheckedRows = review.rows.some(isRowChecked);
  if (rows.length === 0) {
    return null;
  }

  function toggleAllRows() {
    const rowIds = hasCheckedRows ? [] : rows.map(({id}) => id);
    form.setReview(setCheckedRows(review, rowIds));
  }

  return (
    <>
      <SectionHeader
        title={t('screenshot.offers', {count: rows.length})}
        accessory={
          <TextButton
            label={t(`screenshot.${hasCheckedRows ? 'clearAll' : 'selectAll'}`)}
            onPress={toggleAllRows}
          />
        }
      />
      <ReviewRows rows={rows} form={form} />
    </>
  );
}
