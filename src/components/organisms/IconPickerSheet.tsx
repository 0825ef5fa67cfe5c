import {useTranslation} from 'react-i18next';

import {CATEGORY_ICONS} from '@domain/category/categoryIcons';
import {STANDARD_CATEGORIES} from '@domain/category/standardCategories';
import {useLanguage} from '@i18n/useLanguage';
import {getCategoryIconName, Icon} from '../atoms/Icon';
import {OptionGrid} from '../molecules/OptionGrid';
import {BottomSheet} from './BottomSheet';

interface IconPickerSheetProps {
  selectedIcon: string;
  onSelect: (icon: string) => void;
  onClose: () => void;
}

export function IconPickerSheet({
  selectedIcon,
  onSelect,
  onClose,
}: IconPickerSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();

  function getIconLabel(icon: string) {
    const standardCategory = STANDARD_CATEGORIES.find(
      category => category.icon === icon,
    );
    return standardCategory?.name[language] ?? icon.replaceAll('-', ' ');
  }

  return (
    <BottomSheet title={t('common.icon')} onClose={onClose}>
      {closeSheet => (
        <OptionGrid
          values={CATEGORY_ICONS}
          selectedValue={selectedIcon}
          columnCount={6}
          getLabel={getIconLabel}
          renderContent={(icon, color) => (
            <Icon name={getCategoryIconName(icon)} size={24} color={color} />
          )}
          onSelect={icon => closeSheet(() => onSelect(icon))}
        />
      )}
    </BottomSheet>
  );
}
