import {useTranslation} from 'react-i18next';

import {Panel} from '@components/atoms/Panel';
import {MatchSection} from '@components/molecules/MatchSection';
import {PurchaseKindRow} from '@components/molecules/PurchaseKindRow';
import {listAllMatches} from '@domain/ranking/listAllMatches';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useResultNavigation} from '@hooks/useResultNavigation';
import {useKindRanking} from '../useKindRanking';

interface UnknownCodeProps {
  kind: PurchaseKind;
  onOpen: (kind: PurchaseKind) => void;
}

/** A code that is not in the reference, with the user's cards that list it. */
export function UnknownCode({kind, onOpen}: UnknownCodeProps) {
  const {t} = useTranslation();
  const {openMatch} = useResultNavigation();
  const matches = listAllMatches(useKindRanking(kind)).filter(
    ({matchReason}) => matchReason === 'listsCode',
  );
  return (
    <>
      <Panel>
        <PurchaseKindRow kind={kind} onPress={onOpen} />
      </Panel>
      <MatchSection
        title={t('mcc.listingCards')}
        matches={matches}
        onPress={openMatch}
      />
    </>
  );
}
