import {NameSet} from '../text/NameSet';
import {MAX_MERCHANT_COUNT} from '../userData/limits';
import {getRecord, replaceRecords, validateRecord} from '../userData/records';
import type {Change, ChangeContext, UserData} from '../userData/userData';
import {ValidationError} from '../userData/ValidationError';
import {type Merchant, type MerchantDraft, merchantSchema} from './merchant';

export function addMerchant(
  data: UserData,
  draft: MerchantDraft,
  context: ChangeContext,
): Change<Merchant> {
  if (data.merchants.length >= MAX_MERCHANT_COUNT) {
    throw new ValidationError('merchantLimit');
  }
  const id = context.createId();
  const merchant = validateRecord(merchantSchema, {...draft, id});
  assertUniqueName(data.merchants, merchant);
  return {
    data: {...data, merchants: [...data.merchants, merchant]},
    result: merchant,
  };
}

export function updateMerchant(
  data: UserData,
  {id, draft}: {id: string; draft: MerchantDraft},
): UserData {
  const original = getRecord(data.merchants, id);
  const merchant = validateRecord(merchantSchema, {...draft, id: original.id});
  assertUniqueName(data.merchants, merchant);
  return {...data, merchants: replaceRecords(data.merchants, [merchant])};
}

export function deleteMerchant(data: UserData, id: string): UserData {
  const deletedMerchant = getRecord(data.merchants, id);
  return {
    ...data,
    merchants: data.merchants.filter(merchant => merchant !== deletedMerchant),
  };
}

function assertUniqueName(merchants: Merchant[], merchant: Merchant): void {
  const otherNames = new NameSet(
    merchants.filter(({id}) => id !== merchant.id),
  );
  if (otherNames.has(merchant.name)) {
    throw new ValidationError('duplicateName');
  }
}
