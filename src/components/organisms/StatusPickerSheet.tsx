import {useTranslation} from 'react-i18next';

import {
  CATEGORY_STATUSES,
  type CategoryStatus,
} from '@domain/category/category';
import {IconBadge} from '../atoms/IconBadge';
import {STATUS_ICONS} from '../atoms/statusIcons';
import {OptionSheet} from './OptionSheet';

interface StatusPickerSheetProps {
  selectedStatus: CategoryStatus;
  onSelect: (status: CategoryStatus) => void;
  onClose: () => void;
}

export function StatusPickerSheet({
  selectedStatus,
  ...sheetProps
}: StatusPickerSheetProps) {
  const {t} = useTranslation();
  return (
    <OptionSheet
      title={t('common.status.title')}
      options={CATEGORY_STATUSES.map(status => ({
        value: status,
        title: t(`common.status.${status}`),
        subtitle: t(`common.statusHint.${status}`),
        leading: <IconBadge icon={STATUS_ICONS[status]} />,
      }))}
      selectedValue={selectedStatus}
      {...sheetProps}
    />
  );
}
