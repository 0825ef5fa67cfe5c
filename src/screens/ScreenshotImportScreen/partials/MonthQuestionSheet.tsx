import {useTranslation} from 'react-i18next';

import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import type {MonthKey} from '@domain/month/month';
import {listConflictingMonths} from '@domain/screenshot/review/prepareSave';
import {type Review, setTargetMonth} from '@domain/screenshot/review/review';
import {formatMonthYear} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';

interface MonthQuestionSheetProps {
  review: Review;
  onAnswer: (answeredReview: Review) => void;
  onClose: () => void;
}

export function MonthQuestionSheet({
  review,
  onAnswer,
  onClose,
}: MonthQuestionSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();

  function createAction(month: MonthKey): SheetAction {
    const isTarget = month === review.target.month;
    return {
      title: formatMonthYear(month, language),
      subtitle: t(
        `screenshot.monthQuestion.${isTarget ? 'targetHint' : 'headingHint'}`,
      ),
      icon: isTarget ? 'calendar-month' : 'image-search',
      tone: isTarget ? 'neutral' : 'accent',
      onPress: () => onAnswer(setTargetMonth(review, month)),
    };
  }

  return (
    <ActionSheet
      title={t('screenshot.monthQuestion.title')}
      subtitle={t('screenshot.monthQuestion.message')}
      actions={[...listConflictingMonths(review), review.target.month].map(
        createAction,
      )}
      onClose={onClose}
    />
  );
}
