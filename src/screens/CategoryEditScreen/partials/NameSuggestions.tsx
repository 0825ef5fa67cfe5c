import {useFormContext, useWatch} from 'react-hook-form';

import {Chip} from '@components/atoms/Chip';
import {getCategoryIconName} from '@components/atoms/Icon';
import {ChipScroller} from '@components/molecules/ChipScroller';
import {suggestCategoryNames} from '@domain/category/suggestCategoryNames';
import {useLanguage} from '@i18n/useLanguage';
import type {CategoryFields} from '../categoryFields';

export function NameSuggestions() {
  const {control, setValue} = useFormContext<CategoryFields>();
  const typedName = useWatch({control, name: 'name'});
  const suggestions = suggestCategoryNames(typedName, useLanguage());

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {suggestions.map(({name, icon}) => (
        <Chip
          key={name}
          label={name}
          icon={getCategoryIconName(icon)}
          isSelected={name === typedName}
          onPress={() =>
            setValue('name', name, {shouldDirty: true, shouldValidate: true})
          }
        />
      ))}
    </ChipScroller>
  );
}
