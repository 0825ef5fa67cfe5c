import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  /** Runs after the dialog has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteDialog({
  title,
  message,
  onConfirm,
  onClose,
}: DeleteDialogProps) {
  const {t} = useTranslation();

  return (
    <Dialog
      title={title}
      message={message}
      icon="trash-can-outline"
      tone="error"
      buttons={[
        {label: t('common.cancel'), variant: 'secondary'},
        {
          label: t('common.delete'),
          variant: 'destructive',
          onPress: onConfirm,
        },
      ]}
      onClose={onClose}
    />
  );
}
