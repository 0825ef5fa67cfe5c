import {useEffect, useMemo, useRef} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {suggestCategoryIcon} from '@domain/category/categoryIcons';
import {indexLatestCategoriesByName} from '@domain/category/indexLatestCategoriesByName';
import {isPortalLimitedName} from '@domain/category/names/isPortalLimitedName';
import {normalizeText} from '@domain/text/normalizeText';
import {useAppStore} from '@hooks/useAppStore';
import {
  type CategoryFields,
  EMPTY_CATEGORY_FIELDS,
  getMccList,
} from './categoryFields';

const NAME_DEPENDENT_FIELDS = ['icon', 'mccList', 'status'] as const;

/** Matches nothing, so resolving it builds every name index. */
const WARM_UP_NAME = 'zzz';

type NameDefaults = Pick<
  CategoryFields,
  (typeof NAME_DEPENDENT_FIELDS)[number]
>;

/**
 * Makes a new category's icon, codes and status follow its name until the user
 * sets them. Icon and codes come from the card's latest category of that name.
 */
export function useNameDefaults(
  {subscribe, setValue}: UseFormReturn<CategoryFields>,
  {cardId, isEnabled}: {cardId: string; isEnabled: boolean},
) {
  const categories = useAppStore(state => state.categories);
  const latestByName = useMemo(
    () => indexLatestCategoriesByName(categories, cardId),
    [categories, cardId],
  );
  const appliedDefaults = useRef<NameDefaults>(EMPTY_CATEGORY_FIELDS);

  // Builds the name indexes after the form's first frame and before the first keystroke.
  useEffect(() => {
    const timeout = setTimeout(() => suggestCategoryIcon(WARM_UP_NAME), 0);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    function applyDefaults({values}: {values: CategoryFields}) {
      const latest = latestByName.get(normalizeText(values.name));
      const previousDefaults = appliedDefaults.current;
      const defaults: NameDefaults = {
        icon: latest?.icon ?? suggestCategoryIcon(values.name),
        mccList: getMccList(latest),
        status: isPortalLimitedName(values.name) ? 'conditional' : 'active',
      };
      appliedDefaults.current = defaults;
      for (const field of NAME_DEPENDENT_FIELDS) {
        const isUntouched = isEqual(values[field], previousDefaults[field]);
        if (isUntouched && !isEqual(values[field], defaults[field])) {
          setValue(field, defaults[field]);
        }
      }
    }

    return isEnabled
      ? subscribe({
          name: 'name',
          exact: true,
          formState: {values: true},
          callback: applyDefaults,
        })
      : undefined;
  }, [isEnabled, latestByName, setValue, subscribe]);
}

function isEqual(firstValue: unknown, secondValue: unknown): boolean {
  return JSON.stringify(firstValue) === JSON.stringify(secondValue);
}
