import {useTranslation} from 'react-i18next';

import {IconBadge} from '../atoms/IconBadge';
import {Panel} from '../atoms/Panel';
import {ListRow} from './ListRow';

interface AddMerchantPanelProps {
  title: string;
  onPress: () => void;
}

/** Replaces an empty list of saved merchants. */
export function AddMerchantPanel({title, onPress}: AddMerchantPanelProps) {
  const {t} = useTranslation();
  return (
    <Panel>
      <ListRow
        title={title}
        subtitle={t('mcc.merchants.saveHint')}
        leading={<IconBadge icon="store-plus" tone="accent" />}
        onPress={onPress}
      />
    </Panel>
  );
}
