import {useTranslation} from 'react-i18next';

import {getMccEntry} from '@domain/mcc/mccEntries';
import {useLanguage} from '@i18n/useLanguage';
import {Notice} from './Notice';

interface CodeNoticeProps {
  code: string;
  onPress?: () => void;
}

/** Shows the description of `code`, or "Unknown code". */
export function CodeNotice({code, onPress}: CodeNoticeProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const description = getMccEntry(code)?.localizedDescription[language];
  return description ? (
    <Notice
      message={t('common.mccMeaning', {code, description})}
      onPress={onPress}
    />
  ) : (
    <Notice
      message={`${t('mcc.unknownCode')}. ${t('mcc.unknownCodeHint')}`}
      icon="help-circle"
      tone="warning"
      onPress={onPress}
    />
  );
}
