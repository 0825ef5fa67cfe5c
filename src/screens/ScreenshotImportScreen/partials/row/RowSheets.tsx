import {useTranslation} from 'react-i18next';

import {getCategoryIconName} from '@components/atoms/Icon';
import {STATUS_ICONS} from '@components/atoms/statusIcons';
import {ActionSheet} from '@components/organisms/ActionSheet';
import {IconPickerSheet} from '@components/organisms/IconPickerSheet';
import {StatusPickerSheet} from '@components/organisms/StatusPickerSheet';
import type {ResolvedRow} from '@domain/screenshot/review/resolveRow';
import type {RowEdits} from '@domain/screenshot/review/reviewRow';

export type RowSheet = 'menu' | 'icon' | 'status';

interface RowSheetsProps extends Pick<ResolvedRow, 'icon' | 'status'> {
  sheet: RowSheet;
  name: string;
  onEdit: (edits: RowEdits) => void;
  onOpen: (sheet: RowSheet) => void;
  onClose: () => void;
}

export function RowSheets({
  sheet,
  name,
  icon,
  status,
  onEdit,
  onOpen,
  onClose,
}: RowSheetsProps) {
  const {t} = useTranslation();
  switch (sheet) {
    case 'menu':
      return (
        <ActionSheet
          title={name}
          actions={[
            {
              title: t('common.icon'),
              subtitle: t('screenshot.row.iconHint'),
              icon: getCategoryIconName(icon),
              onPress: () => onOpen('icon'),
            },
            {
              title: t('common.status.title'),
              subtitle: t(`common.status.${status}`),
              icon: STATUS_ICONS[status],
              onPress: () => onOpen('status'),
            },
          ]}
          onClose={onClose}
        />
      );
    case 'icon':
      return (
        <IconPickerSheet
          selectedIcon={icon}
          onSelect={selectedIcon => onEdit({icon: selectedIcon})}
          onClose={onClose}
        />
      );
    case 'status':
      return (
        <StatusPickerSheet
          selectedStatus={status}
          onSelect={selectedStatus => onEdit({status: selectedStatus})}
          onClose={onClose}
        />
      );
  }
}
