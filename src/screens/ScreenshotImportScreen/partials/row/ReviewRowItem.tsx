import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Divider} from '@components/atoms/Divider';
import {FieldError} from '@components/atoms/FieldError';
import {Touchable} from '@components/atoms/Touchable';
import type {ExplainedOffer} from '@domain/ranking/offers/explainOffers';
import type {Offer} from '@domain/ranking/offers/spendingSegments';
import {listRowNotes} from '@domain/screenshot/review/listRowNotes';
import type {RowField} from '@domain/screenshot/review/prepareSave';
import {
  resolveRow,
  type ReviewContext,
} from '@domain/screenshot/review/resolveRow';
import {
  getRowName,
  isRowEdited,
  type ReviewRow,
  type RowEdits,
} from '@domain/screenshot/review/reviewRow';
import {useOverlay} from '@hooks/useOverlay';
import {formatDecimal} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import type {RowActions} from '../../useReviewForm';
import {CheckMark} from '../CheckMark';
import {describeRowErrors} from './describeRowErrors';
import {NameInput} from './NameInput';
import {PercentInput} from './PercentInput';
import {RowIconButton} from './RowIconButton';
import {RowLayout} from './RowLayout';
import {RowNoteText} from './RowNoteText';
import {type RowSheet, RowSheets} from './RowSheets';
import {StatusButton} from './StatusButton';

interface ReviewRowItemProps {
  row: ReviewRow;
  context: ReviewContext;
  explanation: ExplainedOffer<Offer> | undefined;
  fieldToFocus: RowField['field'] | null;
  isDuplicate: boolean;
  hasBlockedSave: boolean;
  hasDivider: boolean;
  actions: RowActions;
}

export const ReviewRowItem = memo(function ReviewRowItem({
  row,
  context,
  explanation,
  fieldToFocus,
  isDuplicate,
  hasBlockedSave,
  hasDivider,
  actions,
}: ReviewRowItemProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {overlay, openOverlay, closeOverlay} = useOverlay<RowSheet>();
  const {candidate} = row;
  const resolvedRow = resolveRow(row, context);
  const {icon, status, condition, isChecked} = resolvedRow;
  const name = getRowName(row).trim() || t('screenshot.row.unnamed');
  const percentText =
    row.edits.percentText ??
    (candidate.percent === null
      ? ''
      : formatDecimal(candidate.percent, language));
  const errors = hasBlockedSave && isChecked ? resolvedRow.errors : {};
  const notes = isDuplicate
    ? []
    : listRowNotes(resolvedRow, context, explanation);

  // Stable, so that checking many rows at once does not render their inputs again.
  const editRow = useCallback(
    (edits: RowEdits) => actions.editRow(row.id, edits),
    [actions, row.id],
  );

  function toggleRow() {
    editRow({isChecked: !isChecked});
    if (!isChecked && percentText === '') {
      actions.focusField({rowId: row.id, field: 'percent'});
    }
  }

  return (
    <>
      {hasDivider && <Divider />}
      <RowLayout
        isTextOnly={candidate.percent === null && !isRowEdited(row)}
        checkbox={
          <Touchable
            role="checkbox"
            label={name}
            aria-checked={isChecked}
            onPress={toggleRow}
            style={styles.checkbox}>
            <CheckMark isChecked={isChecked} />
          </Touchable>
        }
        iconButton={
          <RowIconButton
            name={name}
            icon={icon}
            status={status}
            onOpenSheet={openOverlay}
          />
        }
        nameInput={
          <NameInput
            name={candidate.name || t('screenshot.row.unnamed')}
            value={getRowName(row)}
            hasError={isDuplicate || errors.name !== undefined}
            isFocusRequested={fieldToFocus === 'name'}
            onEdit={editRow}
          />
        }
        notes={
          <>
            {describeRowErrors(errors, isDuplicate, t).map(message => (
              <FieldError key={message} message={message} />
            ))}
            {notes.map(note => (
              <RowNoteText key={note.type} note={note} />
            ))}
            <StatusButton
              name={name}
              status={status}
              condition={condition}
              onOpenSheet={openOverlay}
            />
          </>
        }
        percentInput={
          <PercentInput
            name={name}
            value={percentText}
            hasError={errors.percent !== undefined}
            isFocusRequested={fieldToFocus === 'percent'}
            onEdit={editRow}
          />
        }
      />
      {overlay && (
        <RowSheets
          sheet={overlay}
          name={name}
          icon={icon}
          status={status}
          onEdit={editRow}
          onOpen={openOverlay}
          onClose={closeOverlay}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  checkbox: {padding: 10},
});
