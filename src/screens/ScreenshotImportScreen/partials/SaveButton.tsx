import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from '@components/atoms/Button';

interface SaveButtonProps extends Pick<ButtonProps, 'isBusy' | 'onPress'> {
  rowCount: number;
}

export function SaveButton({rowCount, ...buttonProps}: SaveButtonProps) {
  const {t} = useTranslation();
  return (
    <Button
      label={
        rowCount > 0
          ? t('screenshot.save', {count: rowCount})
          : t('screenshot.nothingChecked')
      }
      isDisabled={rowCount === 0}
      {...buttonProps}
    />
  );
}
