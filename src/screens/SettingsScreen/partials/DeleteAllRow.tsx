import {useTranslation} from 'react-i18next';

import {IconBadge} from '@components/atoms/IconBadge';
import {Spinner} from '@components/atoms/Spinner';
import {ListRow} from '@components/molecules/ListRow';
import {DeleteDialog} from '@components/organisms/DeleteDialog';
import {useOverlay} from '@hooks/useOverlay';

interface DeleteAllRowProps {
  isDeleting: boolean;
  onConfirm: () => void;
}

export function DeleteAllRow({isDeleting, onConfirm}: DeleteAllRowProps) {
  const {t} = useTranslation();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'confirmation'>();
  return (
    <>
      <ListRow
        title={t('settings.deleteAll.action')}
        titleColor="error"
        leading={<IconBadge icon="trash-can-outline" tone="error" />}
        trailing={isDeleting && <Spinner />}
        aria-busy={isDeleting}
        onPress={() => openOverlay('confirmation')}
      />
      {overlay && (
        <DeleteDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          onConfirm={onConfirm}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
