import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import {PurchaseKindRow} from '@components/molecules/PurchaseKindRow';
import {RowPanel} from '@components/molecules/RowPanel';
import {searchMccEntries} from '@domain/mcc/searchMccEntries';
import {createCodeKind} from '@domain/ranking/purchaseKind';
import type {Search} from '@hooks/useSearch';

const MAX_COMPLETION_COUNT = 5;

interface CodeCompletionsProps {
  query: string;
  onSelect: (search: Search) => void;
}

/** Offers the most common codes that start with the digits typed so far. */
export function CodeCompletions({query, onSelect}: CodeCompletionsProps) {
  const {t} = useTranslation();
  const entries = searchMccEntries(query).slice(0, MAX_COMPLETION_COUNT);
  return (
    <>
      <Notice message={t('bestCard.searchHint')} tone="neutral" />
      {entries.length > 0 && (
        <RowPanel>
          {entries.map(({code}) => (
            <PurchaseKindRow
              key={code}
              kind={createCodeKind(code)}
              onPress={() => onSelect({query: code})}
            />
          ))}
        </RowPanel>
      )}
    </>
  );
}
