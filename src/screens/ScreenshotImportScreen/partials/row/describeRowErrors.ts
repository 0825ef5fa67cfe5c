import type {TFunction} from 'i18next';

import type {RowErrors} from '@domain/screenshot/review/reviewRow';
import {MAX_NAME_LENGTH} from '@domain/userData/limits';

export function describeRowErrors(
  {name, percent}: RowErrors,
  isDuplicate: boolean,
  t: TFunction,
): string[] {
  return [
    name && t(`common.textErrors.${name}`, {limit: MAX_NAME_LENGTH}),
    isDuplicate && t('screenshot.row.duplicate'),
    percent && t(`common.percentErrors.${percent}`),
  ].filter(message => typeof message === 'string');
}
