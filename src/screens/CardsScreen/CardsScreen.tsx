import {useTranslation} from 'react-i18next';

import {DisplayModeControl} from '@components/molecules/DisplayModeControl';
import {MonthSwitcher} from '@components/organisms/MonthSwitcher';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {CardList} from './partials/CardList';
import {NoCards} from './partials/NoCards';
import {useCardsScreen} from './useCardsScreen';

export function CardsScreen() {
  const {t} = useTranslation();
  const {hasCards, monthSwitcher, displayMode, setDisplayMode} =
    useCardsScreen();
  return (
    <TabScreenLayout
      title={t('common.tabs.Cards')}
      accessory={<MonthSwitcher {...monthSwitcher} />}
      toolbar={
        hasCards && (
          <DisplayModeControl value={displayMode} onChange={setDisplayMode} />
        )
      }>
      {hasCards ? <CardList /> : <NoCards />}
    </TabScreenLayout>
  );
}
