import {useTranslation} from 'react-i18next';

import {IconButton} from '../atoms/IconButton';

interface MoreActionsButtonProps {
  /** Identifies the row to a screen reader. */
  name: string;
  onPress: () => void;
}

export function MoreActionsButton({name, onPress}: MoreActionsButtonProps) {
  const {t} = useTranslation();
  return (
    <IconButton
      label={t('common.moreActions', {name})}
      icon="dots-vertical"
      size={22}
      color="textSecondary"
      onPress={onPress}
    />
  );
}
