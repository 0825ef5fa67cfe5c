import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useShowToast} from '@components/organisms/ToastProvider';
import type {ImportCategoriesRequest} from '@domain/category/changes/importCategories';
import {addScreenshots} from '@domain/screenshot/review/addScreenshots';
import {
  createReview,
  type ImportTarget,
} from '@domain/screenshot/review/review';
import {isOfferRow, isRowEdited} from '@domain/screenshot/review/reviewRow';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useCard} from '@hooks/useCard';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useSave} from '@hooks/useSave';
import {
  type ReadFailure,
  type ReadSuccess,
  useScreenshotReader,
} from './useScreenshotReader';

export type ImportFailure = ReadFailure | 'nothingFound';

const RESULT_COUNTS = ['addedCount', 'updatedCount', 'skippedCount'] as const;

export function useScreenshotImportScreen(initialTarget: ImportTarget) {
  const {t} = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const currentMonth = useAppStore(state => state.currentMonth);
  const {progress, readScreenshots, cancelRead} = useScreenshotReader();
  const {isSaving, runSave} = useSave();
  const [stage, setStage] = useState<'start' | 'review' | ImportFailure>(
    'start',
  );
  const [review, setReview] = useState(() => createReview(initialTarget));
  const [unreadableCount, setUnreadableCount] = useState(0);
  const card = useCard(review.target.cardId);
  const {discardDialog, closeScreen} = useDiscardGuard(
    review.rows.some(isRowEdited) || review.target !== initialTarget,
  );

  function startReview(result: ReadSuccess) {
    const nextReview = addScreenshots(
      createReview(initialTarget),
      result.screenshots,
      currentMonth,
    );
    setReview(nextReview);
    setStage(nextReview.rows.some(isOfferRow) ? 'review' : 'nothingFound');
  }

  function extendReview(result: ReadSuccess) {
    const nextReview = addScreenshots(review, result.screenshots, currentMonth);
    const count =
      nextReview.rows.filter(isOfferRow).length -
      review.rows.filter(isOfferRow).length;
    setReview(nextReview);
    showToast(
      count > 0 ? t('screenshot.newRows', {count}) : t('screenshot.noNewRows'),
    );
  }

  /** A failure never replaces a review in progress. */
  function showFailure(failure: ReadFailure) {
    if (stage !== 'review') {
      setStage(failure);
      return;
    }
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => Linking.openSettings(),
    };
    showToast(
      t(`screenshot.failure.${failure}.title`),
      failure === 'permissionDenied' ? settingsAction : undefined,
    );
  }

  async function pickScreenshots() {
    const result = await readScreenshots();
    switch (result.status) {
      case 'read':
        setUnreadableCount(result.unreadableCount);
        return stage === 'review' ? extendReview(result) : startReview(result);
      case 'cancelled':
        return stage === 'start' ? closeScreen() : undefined;
      default:
        return showFailure(result.status);
    }
  }

  async function saveCategories(request: ImportCategoriesRequest) {
    const result = await actions.importCategories(request);
    const counts = RESULT_COUNTS.filter(key => result[key] > 0)
      .map(key => t(`screenshot.result.${key}`, {total: result[key]}))
      .join(', ');
    if (request.month !== initialTarget.month) {
      actions.selectMonth(request.month);
    }
    showToast(t('screenshot.result.summary', {name: card?.name, counts}));
    closeScreen();
  }

  const pickFirstScreenshots = useEffectEvent(pickScreenshots);
  useEffect(() => {
    void pickFirstScreenshots();
  }, []);

  return {
    stage,
    progress,
    review,
    setReview,
    unreadableCount,
    isSaving,
    discardDialog,
    pickScreenshots,
    cancelRead,
    showReview: () => setStage('review'),
    saveCategories: (request: ImportCategoriesRequest) =>
      runSave(() => saveCategories(request)),
  };
}
