import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PercentText} from '@components/atoms/PercentText';
import {TextButton} from '@components/atoms/TextButton';
import {ListRow} from '@components/molecules/ListRow';
import {RowList} from '@components/molecules/RowList';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {confirmSelection} from '@domain/screenshot/review/review';
import {listRowsToSave, parseRow} from '@domain/screenshot/review/reviewRow';
import {spacing} from '@theme/metrics';
import type {ReviewForm} from '../useReviewForm';
import {CheckMark} from './CheckMark';
import {SaveButton} from './SaveButton';

/** Asks which of the checked rows were chosen, since recognition cannot see a bank's ticks. */
export function SelectionQuestionSheet({form}: {form: ReviewForm}) {
  const {t} = useTranslation();
  const {review} = form;
  const [chosenIds, setChosenIds] = useState<number[]>([]);
  const offers = listRowsToSave(review.rows).flatMap(row => {
    const result = parseRow(row);
    return result.isValid ? {id: row.id, ...result.draft} : [];
  });

  function toggleOffer(id: number) {
    setChosenIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  function submitRows(rowIds: number[]) {
    form.submitReview(confirmSelection(review, rowIds));
  }

  return (
    <BottomSheet
      title={t('screenshot.selectionQuestion.title')}
      subtitle={t('screenshot.selectionQuestion.message', {
        limit: review.selectionLimit,
      })}
      renderFooter={closeSheet => (
        <SaveButton
          rowCount={chosenIds.length}
          onPress={() => closeSheet(() => submitRows(chosenIds))}
        />
      )}
      onClose={form.closeQuestion}>
      {closeSheet => (
        <>
          <View style={styles.alternatives}>
            <TextButton
              label={t('screenshot.help.title')}
              icon="auto-fix"
              onPress={() => closeSheet(form.openHelp)}
            />
            <TextButton
              label={t('screenshot.selectionQuestion.saveAll', {
                total: offers.length,
              })}
              onPress={() =>
                closeSheet(() => submitRows(offers.map(({id}) => id)))
              }
            />
          </View>
          <RowList>
            {offers.map(({id, name, percent}) => (
              <ListRow
                key={id}
                role="checkbox"
                aria-checked={chosenIds.includes(id)}
                title={name}
                accessibilityLabel={t('common.categoryRate', {name, percent})}
                leading={<CheckMark isChecked={chosenIds.includes(id)} />}
                trailing={<PercentText percent={percent} />}
                onPress={() => toggleOffer(id)}
              />
            ))}
          </RowList>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.page,
  },
});
