import {useTranslation} from 'react-i18next';

import type {CashbackCategory} from '@domain/category/category';
import {describeCategory, joinDetails} from '@i18n/descriptions';
import {useWindowClass} from '@theme/useWindowClass';
import {getCategoryIconName} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {PercentText} from '../atoms/PercentText';
import {ListRow} from './ListRow';

interface CategoryRowProps {
  category: CashbackCategory;
  /** Precedes the category's status, code count and note. */
  detail?: string | null;
  onPress?: () => void;
}

export function CategoryRow({category, detail, onPress}: CategoryRowProps) {
  const {t} = useTranslation();
  const {isNarrow, isVeryNarrow} = useWindowClass();
  // A pressable row shares its width with a menu button.
  const hasBadge = onPress ? !isNarrow : !isVeryNarrow;
  const {name, percent} = category;
  const isActive = category.status === 'active';
  const description = joinDetails(detail, describeCategory(category, t));
  return (
    <ListRow
      title={name}
      subtitle={description}
      subtitleColor={isActive ? 'textSecondary' : 'warning'}
      accessibilityLabel={
        onPress &&
        joinDetails(t('common.categoryRate', {name, percent}), description)
      }
      leading={
        hasBadge && (
          <IconBadge
            icon={getCategoryIconName(category.icon)}
            tone={isActive ? 'neutral' : 'warning'}
          />
        )
      }
      trailing={
        <PercentText
          percent={percent}
          color={isActive ? 'text' : 'textSecondary'}
        />
      }
      onPress={onPress}
    />
  );
}
