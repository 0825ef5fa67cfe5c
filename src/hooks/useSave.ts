import type {TFunction} from 'i18next';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import {
  MAX_CARD_COUNT,
  MAX_CATEGORY_COUNT_PER_CARD_MONTH,
  MAX_MERCHANT_COUNT,
  MAX_STORED_MEGABYTES,
} from '@domain/userData/limits';
import {ValidationError} from '@domain/userData/ValidationError';

interface SaveOptions {
  /** Shows a duplicate name beside its field instead of in a toast. */
  onDuplicateName?: (message: string) => void;
}

/** Runs one store change at a time, and shows its failure in a toast. */
export function useSave({onDuplicateName}: SaveOptions = {}) {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has rendered.
  const isRunning = useRef(false);

  /** `task` holds the change and whatever follows its success. Never rejects. */
  async function runSave(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSaving(true);
    try {
      await task();
    } catch (error) {
      const code = error instanceof ValidationError ? error.code : null;
      const showError =
        code === 'duplicateName' && onDuplicateName
          ? onDuplicateName
          : showToast;
      showError(describeSaveError(code, t));
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
  }

  return {isSaving, runSave};
}

function describeSaveError(
  code: ValidationError['code'] | null,
  t: TFunction,
): string {
  switch (code) {
    case 'duplicateName':
      return t('common.errors.duplicateName');
    case 'cardLimit':
      return t('common.errors.cardLimit', {limit: MAX_CARD_COUNT});
    case 'categoryLimit':
      return t('common.errors.categoryLimit', {
        limit: MAX_CATEGORY_COUNT_PER_CARD_MONTH,
      });
    case 'merchantLimit':
      return t('common.errors.merchantLimit', {limit: MAX_MERCHANT_COUNT});
    case 'storageLimit':
      return t('common.errors.storageLimit', {limit: MAX_STORED_MEGABYTES});
    default:
      return t('common.errors.saveFailed');
  }
}
