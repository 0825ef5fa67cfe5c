import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Button, type ButtonProps} from '@components/atoms/Button';
import type {IconName} from '@components/atoms/Icon';
import {TextButton} from '@components/atoms/TextButton';
import {EmptyState} from '@components/molecules/EmptyState';
import type {Tone} from '@theme/colors';
import type {ImportFailure} from '../useScreenshotImportScreen';

const ARTWORK: Record<ImportFailure, {icon: IconName; tone: Tone}> = {
  permissionDenied: {icon: 'image-lock', tone: 'warning'},
  pickerFailed: {icon: 'image-off', tone: 'error'},
  unreadable: {icon: 'image-broken-variant', tone: 'error'},
  nothingFound: {icon: 'text-box-search-outline', tone: 'neutral'},
};

interface ImportFailureMessageProps {
  failure: ImportFailure;
  hasOtherText: boolean;
  onPickAgain: () => void;
  onAddCategory: () => void;
  onShowOtherText: () => void;
}

export function ImportFailureMessage({
  failure,
  hasOtherText,
  onPickAgain,
  onAddCategory,
  onShowOtherText,
}: ImportFailureMessageProps) {
  const {t} = useTranslation();
  const settingsButton = {
    label: t('common.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  const retryButton = {label: t('common.retry'), onPress: onPickAgain};
  const pickButton = {label: t('screenshot.tryAnother'), onPress: onPickAgain};
  const addButton = {label: t('common.addCategory'), onPress: onAddCategory};
  const buttonsByFailure: Record<ImportFailure, ButtonProps[]> = {
    permissionDenied: [settingsButton, retryButton],
    pickerFailed: [retryButton, addButton],
    unreadable: [pickButton, addButton],
    nothingFound: [addButton, pickButton],
  };

  return (
    <EmptyState
      title={t(`screenshot.failure.${failure}.title`)}
      message={t(`screenshot.failure.${failure}.message`)}
      {...ARTWORK[failure]}>
      {buttonsByFailure[failure].map((button, index) => (
        <Button
          key={button.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...button}
        />
      ))}
      {failure === 'nothingFound' && hasOtherText && (
        <TextButton
          label={t('screenshot.showOtherText')}
          onPress={onShowOtherText}
        />
      )}
    </EmptyState>
  );
}
