import {useTranslation} from 'react-i18next';

import {TextButton} from '../atoms/TextButton';

interface ShowMoreButtonProps {
  hiddenCount: number;
  onPress: () => void;
}

/** Follows a truncated list. Renders nothing when no row is hidden. */
export function ShowMoreButton({hiddenCount, onPress}: ShowMoreButtonProps) {
  const {t} = useTranslation();
  return hiddenCount > 0 ? (
    <TextButton
      label={t('mcc.merchants.showMore', {hiddenCount})}
      icon="chevron-down"
      onPress={onPress}
    />
  ) : null;
}
