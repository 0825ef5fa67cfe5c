import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

export interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({onDiscard, onClose}: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      icon="pencil-off-outline"
      tone="warning"
      buttons={[
        {
          label: t('common.discard.keepEditing'),
          variant: 'secondary',
        },
        {
          label: t('common.discard.confirm'),
          variant: 'destructive',
          onPress: onDiscard,
        },
      ]}
      onClose={onClose}
    />
  );
}
