import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FieldError} from '@components/atoms/FieldError';
import {TextButton} from '@components/atoms/TextButton';
import {Notice} from '@components/molecules/Notice';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {listConflictingMonths} from '@domain/screenshot/review/prepareSave';
import {listRowsToSave} from '@domain/screenshot/review/reviewRow';
import {type ReviewFormOptions, useReviewForm} from '../useReviewForm';
import {HelpPanel} from './HelpPanel';
import {MonthQuestionSheet} from './MonthQuestionSheet';
import {OfferSection} from './OfferSection';
import {OtherTextSection} from './OtherTextSection';
import {SaveButton} from './SaveButton';
import {SelectionQuestionSheet} from './SelectionQuestionSheet';
import {TargetPanel} from './TargetPanel';

interface ReviewEditorProps extends ReviewFormOptions {
  unreadableCount: number;
  isSaving: boolean;
  onAddScreenshot: () => void;
  onBack: () => void;
}

export function ReviewEditor({
  unreadableCount,
  isSaving,
  onAddScreenshot,
  onBack,
  ...formOptions
}: ReviewEditorProps) {
  const {t} = useTranslation();
  const form = useReviewForm(formOptions);
  const {review, question, invalidRowCount} = form;
  const [headingMonth] = listConflictingMonths(review);

  return (
    <StackScreenLayout
      title={t('screenshot.title')}
      footer={
        <>
          {invalidRowCount > 0 && (
            <View style={styles.error}>
              <FieldError
                message={t('screenshot.invalidRows', {count: invalidRowCount})}
              />
            </View>
          )}
          <SaveButton
            rowCount={listRowsToSave(review.rows).length}
            isBusy={isSaving}
            onPress={() => form.submitReview(review)}
          />
        </>
      }
      onBack={onBack}>
      <TargetPanel
        target={review.target}
        imageUris={review.imageUris}
        onChange={form.setReview}
      />
      {unreadableCount > 0 && (
        <Notice
          message={t('screenshot.someUnreadable', {count: unreadableCount})}
          icon="image-broken-variant"
          tone="warning"
        />
      )}
      {headingMonth !== undefined && (
        <Notice
          message={t('screenshot.monthQuestion.notice', {month: headingMonth})}
          icon="calendar-alert"
          tone="warning"
          onPress={form.askMonth}
        />
      )}
      <HelpPanel form={form} />
      <OfferSection form={form} />
      <OtherTextSection form={form} />
      <View style={styles.addButtons}>
        <TextButton
          label={t('screenshot.addRow')}
          icon="plus"
          onPress={form.addRow}
        />
        <TextButton
          label={t('screenshot.addScreenshot')}
          icon="image-plus"
          onPress={onAddScreenshot}
        />
      </View>
      {question?.type === 'month' && (
        <MonthQuestionSheet
          review={review}
          onAnswer={question.onAnswer}
          onClose={form.closeQuestion}
        />
      )}
      {question?.type === 'selection' && <SelectionQuestionSheet form={form} />}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  error: {alignItems: 'center'},
  addButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 28,
  },
});
