import {type Control, useWatch} from 'react-hook-form';

import {getStandardCategory} from '@domain/category/standardCategories';
import {mccCodeSchema} from '@domain/mcc/mccCode';
import type {MerchantFormValues} from '@domain/merchant/parseMerchantForm';
import {resolveMerchantCategory} from '@domain/merchant/resolveMerchantCategory';

export interface MerchantFieldProps {
  control: Control<MerchantFormValues>;
}

/** Returns what the form would save as it is now. `code` is undefined until it is complete. */
export function useMerchantValues(control: MerchantFieldProps['control']) {
  const [name, mccCode, categoryKey] = useWatch({
    control,
    name: ['name', 'mccCode', 'categoryKey'],
  });
  const resolved = resolveMerchantCategory({name, mccCode, categoryKey});
  return {
    name: name.trim(),
    code: mccCodeSchema.safeParse(mccCode.trim()).data,
    category: resolved ? getStandardCategory(resolved.categoryKey) : undefined,
    categorySource: resolved?.source ?? 'selection',
  };
}
