import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import {getStandardCategory} from '@domain/category/standardCategories';
import type {MccRange} from '@domain/mcc/mccCode';
import {listMccEntries} from '@domain/mcc/mccEntries';
import {formatMccRange} from '@domain/mcc/mccList';
import {useLanguage} from '@i18n/useLanguage';

/** Shows the description of a single code, or the categories that a range covers. */
export function MccMeaning({range}: {range: MccRange}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isSingleCode = range.start === range.end;
  const code = isSingleCode ? range.start : formatMccRange(range);
  const meanings = listMccEntries()
    .filter(entry => range.start <= entry.code && entry.code <= range.end)
    .map(entry =>
      isSingleCode
        ? entry.localizedDescription[language]
        : getStandardCategory(entry.categoryKey)?.name[language],
    );

  return meanings.length > 0 ? (
    <Notice
      message={t('common.mccMeaning', {
        code,
        description: [...new Set(meanings)].join(', '),
      })}
    />
  ) : (
    <Notice
      message={t('categoryEdit.mcc.unknown', {code})}
      icon="help-circle"
      tone="warning"
    />
  );
}
