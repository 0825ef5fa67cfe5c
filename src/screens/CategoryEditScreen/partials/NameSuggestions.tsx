import {memo, useDeferredValue} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {Chip} from '@components/atoms/Chip';
import {getCategoryIconName} from '@components/atoms/Icon';
import {ChipScroller} from '@components/molecules/ChipScroller';
import {suggestCategoryNames} from '@domain/category/names/suggestCategoryNames';
import {useLanguage} from '@i18n/useLanguage';
import type {CategoryFields} from '../categoryFields';

/** The chips render after the keystroke. */
export function NameSuggestions() {
  const {control} = useFormContext<CategoryFields>();
  const typedName = useDeferredValue(useWatch({control, name: 'name'}));
  return <SuggestionChips typedName={typedName} />;
}

// Index keys let a keystroke reuse the chips, which are slow to mount.
const SuggestionChips = memo(function SuggestionChips({
  typedName,
}: {
  typedName: string;
}) {
  const {setValue} = useFormContext<CategoryFields>();
  const suggestions = suggestCategoryNames(typedName, useLanguage());

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {suggestions.map(({name, icon}, index) => (
        <Chip
          key={index}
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
});
