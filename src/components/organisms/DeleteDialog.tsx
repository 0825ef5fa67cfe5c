import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  /** Runs after `onClose`, so that an error toast is not covered by the dialog. */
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

  function confirmDeletion() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      icon="trash-can-outline"
      tone="error"
      buttons={[
        {label: t('common.cancel'), variant: 'secondary', onPress: onClose},
        {
          label: t('common.delete'),
          variant: 'destructive',
          onPress: confirmDeletion,
        },
      ]}
      onClose={onClose}
    />
  );
}
